"""Determines how each column spells numbers and dates, and reports what the file leaves open."""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import tzinfo
from typing import Literal, TypeVar, get_args

from rowpress.csv_transfer.documents import CsvDocument, SourceColumn
from rowpress.csv_transfer.options import ImportOptions
from rowpress.tables.column_types import NUMERIC_TYPE_NAMES, AmbiguousDateError, InvalidValueError
from rowpress.tables.text_format import (
    DateOrder,
    DecimalSeparator,
    TextFormat,
    detect_date_order,
    detect_decimal_separator,
)
from rowpress.tables.text_format.dates import parse_date_and_time
from rowpress.tables.text_format.numbers import parse_decimal, strip_currency_notation

AmbiguousOption = Literal["dateOrder", "decimalSeparator"]
EvidenceT = TypeVar("EvidenceT")

_SEPARATOR_BEFORE_DIGIT = re.compile(r"[.,]\d")


@dataclass(frozen=True)
class DetectedFormat:
    """None means that the file has no evidence, or contradictory evidence."""

    decimal_separator: DecimalSeparator | None
    date_order: DateOrder | None

    def complete_with(self, options: ImportOptions, time_zone: tzinfo) -> TextFormat:
        """The defaults never decide a value, since an unanswered Ambiguity blocks the import."""
        return TextFormat(
            decimal_separator=self.decimal_separator or options.decimal_separator or ".",
            date_order=self.date_order or options.date_order or "dmy",
            time_zone=time_zone,
        )


@dataclass(frozen=True)
class Reading:
    answer: str
    value: str


@dataclass(frozen=True)
class Ambiguity:
    option: AmbiguousOption
    line: int
    text: str
    readings: list[Reading]

    def __str__(self) -> str:
        values = " or ".join(reading.value for reading in self.readings)
        return f'Line {self.line}: "{self.text}" can mean {values}.'

    def is_answered_by(self, options: ImportOptions) -> bool:
        return bool(options.date_order if self.option == "dateOrder" else options.decimal_separator)


def detect_formats(sources: list[SourceColumn]) -> dict[int, DetectedFormat]:
    """Return formats by index. A column without evidence follows the others if they agree."""
    separators = [detect_decimal_separator(_select_separated_texts(source)) for source in sources]
    date_orders = [detect_date_order(source.distinct_texts) for source in sources]
    return {
        source.index: DetectedFormat(
            decimal_separator=separator or _get_unanimous_evidence(separators),
            date_order=date_order or _get_unanimous_evidence(date_orders),
        )
        for source, separator, date_order in zip(sources, separators, date_orders, strict=True)
    }


def find_ambiguity(
    document: CsvDocument, source: SourceColumn, type_name: str, detected_format: DetectedFormat
) -> Ambiguity | None:
    """Return the first text of `source` that has two readings as a value of `type_name`."""
    option: AmbiguousOption
    if type_name in NUMERIC_TYPE_NAMES and detected_format.decimal_separator is None:
        option, texts, get_readings = (
            "decimalSeparator",
            _select_separated_texts(source),
            _get_number_readings,
        )
    elif type_name in {"date", "datetime"} and detected_format.date_order is None:
        option, texts, get_readings = "dateOrder", source.distinct_texts, _get_date_readings
    else:
        return None

    for text in texts:
        if len(readings := get_readings(text)) > 1:
            return Ambiguity(option, document.find_line(source, text), text, readings)
    return None


def _select_separated_texts(source: SourceColumn) -> list[str]:
    return [text for text in source.distinct_texts if _SEPARATOR_BEFORE_DIGIT.search(text)]


def _get_unanimous_evidence(evidence: Iterable[EvidenceT | None]) -> EvidenceT | None:
    distinct_evidence = set(evidence) - {None}
    return distinct_evidence.pop() if len(distinct_evidence) == 1 else None


def _get_number_readings(text: str) -> list[Reading]:
    return [
        Reading(separator, f"{number.normalize():f}")
        for separator in get_args(DecimalSeparator)
        if (number := parse_decimal(strip_currency_notation(text), separator)) is not None
    ]


def _get_date_readings(text: str) -> list[Reading]:
    """Return both readings of an ambiguous date, and none for any other text."""
    try:
        parse_date_and_time(text, date_order=None)
    except AmbiguousDateError:
        return [reading for order in get_args(DateOrder) if (reading := _read_date(text, order))]
    except InvalidValueError:
        pass
    return []


def _read_date(text: str, date_order: DateOrder) -> Reading | None:
    try:
        parsed_date, _ = parse_date_and_time(text, date_order)
    except InvalidValueError:
        return None
    return Reading(date_order, f"{parsed_date.day} {parsed_date:%B %Y}")
