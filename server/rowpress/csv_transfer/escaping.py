"""Reversible escapes that keep exported text inert in a spreadsheet and exact on import."""

import re
from unicodedata import normalize

# The first cell of a row of NULLs, which would otherwise be skipped as an empty row.
NULL_ROW_MARKER = "'"

# In many locales, a spreadsheet splits at semicolons. It then ignores a quotation mark that
# follows a comma, so a line break inside a cell also starts a new one.
_CELL_START = r"(?:^|(?<=[;\r\n]))"
# Matching after any apostrophes makes the escape reversible for text that already has them.
_FORMULA = "['\"]*[-=+@\uff0d\uff1d\uff0b\uff20]"
_FORMULA_POSITION = re.compile(f"{_CELL_START}(?={_FORMULA})")
_FORMULA_ESCAPE = re.compile(f"{_CELL_START}'(?={_FORMULA})")


def escape_cell(text: str) -> str:
    escaped_text = _FORMULA_POSITION.sub("'", text)
    return f"'{escaped_text}'" if _requires_quoting(escaped_text) else escaped_text


def unescape_cell(cell: str) -> str | None:
    """Invert `escape_cell`. An unquoted cell is trimmed and normalized, and None if blank."""
    text = _normalize_text(cell)
    if "'" not in cell:
        return text or None
    is_quoted = cell.startswith("'") and cell[1:].endswith("'") and _requires_quoting(cell)
    return _FORMULA_ESCAPE.sub("", cell[1:-1] if is_quoted else text)


def _requires_quoting(text: str) -> bool:
    """Return whether `text`, without its outer apostrophes, is empty or not normalized."""
    inner_text = text.strip("'")
    return not inner_text or inner_text != _normalize_text(inner_text)


def _normalize_text(text: str) -> str:
    return normalize("NFC", text.strip())
