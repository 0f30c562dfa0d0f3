import re
from collections import Counter
from collections.abc import Iterable
from datetime import date, time
from functools import cache
from typing import Literal, TypeAlias

from babel.dates import get_month_names

from rowpress.tables.values import AmbiguousDateError, InvalidValueError

DateOrder: TypeAlias = Literal["dmy", "mdy"]

DATE_RULE = "must be a date such as 2027-03-21"
TIME_RULE = "must have a time such as 19:30"
MAX_DATE_TIME_LENGTH = 80
MONTH_NAME_LANGUAGES = ("en", "en_GB", "de", "es", "fr", "it", "nl", "pt")
# Two-digit years stand for 1950 to 2049, as in spreadsheets.
TWO_DIGIT_YEAR_PIVOT = 50

_DAY = r"(?P<day>[0-9]{1,2})(?:st|nd|rd|th)?"
_MONTH_NAME = r"(?P<month>[^\W\d_]+)"
_YEAR = r"(?P<year>[0-9]{4}|[0-9]{2})"
_WEEKDAY = r"(?:(?:mon|tues?|wed(?:nes)?|thu(?:rs)?|fri|sat(?:ur)?|sun)(?:day)?,? )?"

YEAR_FIRST_PATTERN = re.compile(r"([0-9]{4})[-/.]([0-9]{1,2})[-/.]([0-9]{1,2})")
YEAR_LAST_PATTERN = re.compile(
    rf"(?P<first>[0-9]{{1,2}})(?P<separator>[-/.])(?P<second>[0-9]{{1,2}})(?P=separator){_YEAR}"
)
DAY_FIRST_PATTERN = re.compile(rf"{_WEEKDAY}{_DAY}[-. /]+{_MONTH_NAME}[-., /]+{_YEAR}", re.I)
MONTH_FIRST_PATTERN = re.compile(rf"{_WEEKDAY}{_MONTH_NAME}[-. /]+{_DAY}[-, /]+{_YEAR}", re.I)
TIME_PATTERN = re.compile(
    r"""
    (?:T|,?\s+)
    (?P<hour>[0-9]{1,2}):(?P<minute>[0-9]{2})(?::(?P<second>[0-9]{2}(?:\.[0-9]+)?))?
    (?:\s?(?P<period>[ap])\.?m\.?)?
    (?:\s?(?:(?P<utc>Z|UTC|GMT)|(?P<offset>[+-][0-9]{2}(?::?[0-9]{2})?)))?
    $
    """,
    re.VERBOSE | re.IGNORECASE,
)


def parse_date_and_time(text: str, date_order: DateOrder | None) -> tuple[date, time | None]:
    """Return the date in text and its time, if any. The time is aware if text has an offset."""
    if len(text) > MAX_DATE_TIME_LENGTH:
        raise InvalidValueError(DATE_RULE)
    time_match = TIME_PATTERN.search(text)
    if time_match is None:
        return _parse_date(text, date_order), None
    return _parse_date(text[: time_match.start()], date_order), _build_time(time_match)


def detect_date_order(texts: Iterable[str]) -> DateOrder | None:
    """Return the order that more of texts require by having a day above 12, or None for a tie."""
    order_counts: Counter[DateOrder] = Counter()
    for text in set(texts):
        if match := YEAR_LAST_PATTERN.match(text.strip()):
            order_counts["dmy"] += int(match["first"]) > 12
            order_counts["mdy"] += int(match["second"]) > 12
    if order_counts["dmy"] == order_counts["mdy"]:
        return None
    return order_counts.most_common(1)[0][0]


def _parse_date(text: str, date_order: DateOrder | None) -> date:
    if match := YEAR_FIRST_PATTERN.fullmatch(text):
        return _build_date(match[1], int(match[2]), int(match[3]))
    if match := YEAR_LAST_PATTERN.fullmatch(text):
        first, second = int(match["first"]), int(match["second"])
        if (date_order or _deduce_date_order(first, second, match["separator"])) == "dmy":
            return _build_date(match["year"], month=second, day=first)
        return _build_date(match["year"], month=first, day=second)
    match = DAY_FIRST_PATTERN.fullmatch(text) or MONTH_FIRST_PATTERN.fullmatch(text)
    if match and (month := _get_month_numbers().get(match["month"].lower())):
        return _build_date(match["year"], month, int(match["day"]))
    raise InvalidValueError(DATE_RULE)


def _deduce_date_order(first: int, second: int, separator: str) -> DateOrder:
    if second > 12:
        return "mdy"
    # Every locale that separates with dots puts the day before the month.
    if first > 12 or first == second or separator == ".":
        return "dmy"
    raise AmbiguousDateError("has a date whose day and month could be either way round")


def _build_date(year_text: str, month: int, day: int) -> date:
    year = int(year_text)
    if len(year_text) == 2:
        year += 2000 if year < TWO_DIGIT_YEAR_PIVOT else 1900
    try:
        return date(year, month, day)
    except ValueError:
        raise InvalidValueError("must be a date that exists") from None


def _build_time(match: re.Match[str]) -> time:
    hour = int(match["hour"])
    if match["period"]:
        if not 1 <= hour <= 12:
            raise InvalidValueError(TIME_RULE)
        hour = hour % 12 + (12 if match["period"].lower() == "p" else 0)
    offset = "Z" if match["utc"] else match["offset"] or ""
    try:
        return time.fromisoformat(f"{hour:02}:{match['minute']}:{match['second'] or '00'}{offset}")
    except ValueError:
        raise InvalidValueError(TIME_RULE) from None


@cache
def _get_month_numbers() -> dict[str, int]:
    return {
        name.lower().rstrip("."): month
        for language in MONTH_NAME_LANGUAGES
        for names in (
            get_month_names("wide", locale=language),
            get_month_names("abbreviated", locale=language),
            get_month_names("abbreviated", "stand-alone", locale=language),
        )
        for month, name in names.items()
    }
