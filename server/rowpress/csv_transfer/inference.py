"""Infers the type of a new column by trying each type's own text conversion."""

import re
from itertools import islice

from rowpress.csv_transfer.documents import SourceColumn
from rowpress.tables.column_types import COLUMN_TYPES, NUMERIC_TYPE_NAMES, InvalidValueError
from rowpress.tables.column_types.text import MAX_VARCHAR_LENGTH
from rowpress.tables.text_format import TextFormat

_CANDIDATE_TYPES = ["int", "number", "currency", "bool", "date", "datetime", "email", "url"]
_CANDIDATE_TYPES_BY_HEADER = {
    r"(price|cost|preis|prix|precio|prezzo)$": ["currency", *_CANDIDATE_TYPES],
    r"(^|[ _])(tel|telephone|phone|mobile|fax)([ _]number)?$": ["tel", "bool"],
    r"(^|[ _])(zip|(zip|post|postal)[ _]?code)$": [],
}
# As a number, a postal code or a phone number would lose its leading zero or plus sign.
_IDENTIFIER_PATTERN = re.compile(r"0\d|\+[\d ]{7}")
_OUTLIER_SAMPLE_SIZE = 100


def infer_type(source: SourceColumn, text_format: TextFormat) -> str:
    """Return the first type that holds every text of `source` without loss."""
    texts = source.distinct_texts
    for type_name in _get_candidate_types(source):
        if texts and all(_is_spelled_as(type_name, text, text_format) for text in texts):
            return type_name
    is_long = any(len(text) > MAX_VARCHAR_LENGTH or "\n" in text for text in texts)
    return "text" if is_long else "varchar"


def find_outlier(source: SourceColumn, text_format: TextFormat) -> str | None:
    """Return the first text that does not convert to the type of most texts, if there is one."""
    sample = list(islice(filter(None, source.texts), _OUTLIER_SAMPLE_SIZE))
    for type_name in _get_candidate_types(source):
        match_count = sum(_is_spelled_as(type_name, text, text_format) for text in sample)
        if match_count >= len(sample) / 2:
            texts = source.distinct_texts
            return next(
                (text for text in texts if not _is_convertible(type_name, text, text_format)), None
            )
    return None


def _get_candidate_types(source: SourceColumn) -> list[str]:
    for header_pattern, type_names in _CANDIDATE_TYPES_BY_HEADER.items():
        if re.search(header_pattern, source.header_without_unit, re.IGNORECASE):
            return type_names
    return _CANDIDATE_TYPES


def _is_spelled_as(type_name: str, text: str, text_format: TextFormat) -> bool:
    """Conversion accepts more spellings than are evidence of a type, such as "F" for false."""
    if type_name in NUMERIC_TYPE_NAMES and _IDENTIFIER_PATTERN.match(text):
        return False
    if (type_name == "bool" and len(text) == 1) or (type_name == "date" and ":" in text):
        return False
    return _is_convertible(type_name, text, text_format)


def _is_convertible(type_name: str, text: str, text_format: TextFormat) -> bool:
    try:
        COLUMN_TYPES[type_name]({}).parse_text(text, text_format)
    except InvalidValueError:
        return False
    return True
