from collections.abc import Collection, Mapping
from dataclasses import dataclass, field

from rowpress.tables.text_format import DateOrder, DecimalSeparator

DEFAULT_CODE_PAGE = "cp1252"
CODE_PAGES = [
    DEFAULT_CODE_PAGE,
    "cp1250",
    "cp1251",
    "cp1253",
    "cp1254",
    "cp1255",
    "cp1256",
    "cp1257",
    "cp932",
    "gbk",
    "cp949",
    "cp950",
]
# The other types need options or uploaded files, which a CSV file does not supply.
NEW_COLUMN_TYPES = [
    "varchar",
    "text",
    "int",
    "number",
    "currency",
    "bool",
    "date",
    "datetime",
    "email",
    "tel",
    "url",
    "image",
]


@dataclass(frozen=True)
class ColumnOverride:
    """The user's choices for one column of the file. `name` is that of the table's column."""

    name: str | None = None
    type: str | None = None
    is_skipped: bool = False


@dataclass(frozen=True)
class ImportOptions:
    # The encoding of a file that is not Unicode.
    code_page: str = DEFAULT_CODE_PAGE
    # None detects the header, and 0 means that the file has none.
    header_line: int | None = None
    skipped_lines: Collection[int] = ()
    # These two apply only to values that the file itself leaves ambiguous.
    date_order: DateOrder | None = None
    decimal_separator: DecimalSeparator | None = None
    overrides_by_index: Mapping[int, ColumnOverride] = field(default_factory=dict)
