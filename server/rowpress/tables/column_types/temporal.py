import re
from datetime import UTC, date, datetime, time, tzinfo

from rowpress.tables.column_types.base import ColumnType
from rowpress.tables.text_format import TextFormat
from rowpress.tables.text_format.dates import parse_date_and_time
from rowpress.tables.values import InvalidValueError

ISO_DATE_PATTERN = re.compile(r"[0-9]{4}-[0-9]{2}-[0-9]{2}")
DATETIME_RULE = "must be a date and time in ISO 8601 with a zone, such as 2027-06-10T17:30:00Z"


def _convert_time_zone(instant: datetime, time_zone: tzinfo) -> datetime:
    try:
        return instant.astimezone(time_zone)
    except OverflowError:
        raise InvalidValueError("must be in the years 1 to 9999") from None


def format_instant(instant: datetime) -> str:
    """Return an aware datetime as a stored value, which is in UTC and in whole seconds."""
    return _convert_time_zone(instant, UTC).isoformat(timespec="seconds").replace("+00:00", "Z")


class DateType(ColumnType[str]):
    name = "date"

    def validate(self, value: object) -> str:
        if not isinstance(value, str) or not ISO_DATE_PATTERN.fullmatch(value):
            raise InvalidValueError("must be a date in the form YYYY-MM-DD")
        try:
            date.fromisoformat(value)
        except ValueError:
            raise InvalidValueError("must be a date that exists") from None
        return value

    def parse_stripped_text(self, text: str, text_format: TextFormat) -> str:
        parsed_date, parsed_time = parse_date_and_time(text, text_format.date_order)
        local_datetime = datetime.combine(parsed_date, parsed_time or time.min)
        if local_datetime.tzinfo:
            local_datetime = _convert_time_zone(local_datetime, text_format.time_zone)
        if local_datetime.time() != time.min:
            raise InvalidValueError("must be a date without a time of day")
        return local_datetime.date().isoformat()


class DateTimeType(ColumnType[str]):
    name = "datetime"

    def validate(self, value: object) -> str:
        if not isinstance(value, str):
            raise InvalidValueError(DATETIME_RULE)
        try:
            instant = datetime.fromisoformat(value)
        except ValueError:
            raise InvalidValueError(DATETIME_RULE) from None
        if instant.tzinfo is None:
            raise InvalidValueError(DATETIME_RULE)
        return format_instant(instant)

    def parse_stripped_text(self, text: str, text_format: TextFormat) -> str:
        parsed_date, parsed_time = parse_date_and_time(text, text_format.date_order)
        if parsed_time is None:
            return format_instant(datetime.combine(parsed_date, time.min, text_format.time_zone))
        if parsed_time.microsecond:
            raise InvalidValueError("must have a time in whole seconds")
        time_zone = parsed_time.tzinfo or text_format.time_zone
        instant = datetime.combine(parsed_date, parsed_time, time_zone)
        # A time that a change to daylight saving skips does not survive the round trip.
        if _convert_time_zone(instant, UTC).astimezone(time_zone).time() != instant.time():
            raise InvalidValueError("has a time that does not exist, as the clocks go forward then")
        return format_instant(instant)
