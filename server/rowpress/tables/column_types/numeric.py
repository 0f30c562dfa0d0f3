import math
from decimal import Decimal
from fractions import Fraction

from rowpress.tables.column_types.base import ColumnOptions, ColumnType, InvalidOptionsError
from rowpress.tables.text_format import TextFormat
from rowpress.tables.text_format.numbers import parse_decimal, strip_currency_notation
from rowpress.tables.values import InvalidValueError

# The largest integer that JavaScript, and so the SQL engine, holds exactly.
MAX_SAFE_INTEGER = 2**53 - 1
# orjson parses any other integer as a float.
ORJSON_INTEGER_RANGE = range(-(2**63), 2**64)
# 15 digits, so that an amount in major units is also exact to the cent as a double.
MAX_MINOR_UNITS = 10**15 - 1
MINOR_UNITS_PER_MAJOR_UNIT = 100
DEFAULT_RANGE_OPTIONS: ColumnOptions = {"min": 0, "max": 100, "step": 1}


def _to_decimal(value: object, rule: str) -> Decimal:
    """Return a finite number as the decimal that its shortest spelling denotes."""
    if isinstance(value, bool) or not isinstance(value, int | float | Decimal):
        raise InvalidValueError(rule)
    number = Decimal(repr(value)) if isinstance(value, float) else Decimal(value)
    if not number.is_finite():
        raise InvalidValueError(rule)
    return number


def _normalize_number(number: float) -> float:
    """Return a whole number as an int, which has no fraction and equals its stored form."""
    if number % 1 != 0:
        return number
    if abs(number) <= MAX_SAFE_INTEGER:
        return int(number)
    # JSONB stores the shortest spelling of a double, which is not its exact value.
    stored_integer = int(Decimal(repr(number)))
    return stored_integer if stored_integer in ORJSON_INTEGER_RANGE else number


class IntType(ColumnType[int]):
    name = "int"

    def validate(self, value: object) -> int:
        number = _to_decimal(value, "must be an integer")
        if number != number.to_integral_value():
            raise InvalidValueError("must be an integer")
        if abs(number) > MAX_SAFE_INTEGER:
            raise InvalidValueError(f"must be between -{MAX_SAFE_INTEGER} and {MAX_SAFE_INTEGER}")
        return int(number)

    def parse_stripped_text(self, text: str, text_format: TextFormat) -> int:
        return self.validate(parse_decimal(text, text_format.decimal_separator))


class NumberType(ColumnType[float]):
    name = "number"

    def validate(self, value: object) -> float:
        number = _to_decimal(value, "must be a number")
        nearest_double = float(number)
        if Decimal(repr(nearest_double)) != number:
            raise InvalidValueError("has more digits than a number can hold exactly")
        return _normalize_number(nearest_double)

    def parse_stripped_text(self, text: str, text_format: TextFormat) -> float:
        return self.validate(parse_decimal(text, text_format.decimal_separator))

    def format_text(self, value: float, text_format: TextFormat) -> str:
        return repr(value).replace(".", text_format.decimal_separator)


class RangeType(NumberType):
    name = "range"

    def __init__(self, options: ColumnOptions) -> None:
        super().__init__(DEFAULT_RANGE_OPTIONS | options)
        self.minimum = _normalize_number(self.options["min"])
        self.maximum = _normalize_number(self.options["max"])
        self.step = _normalize_number(self.options["step"])

    def validate_options(self) -> ColumnOptions:
        if not all(map(math.isfinite, (self.minimum, self.maximum, self.step))):
            raise InvalidOptionsError("The minimum, maximum and step must be numbers.")
        if self.minimum >= self.maximum:
            raise InvalidOptionsError("The minimum must be less than the maximum.")
        if self.step <= 0:
            raise InvalidOptionsError("The step must be greater than 0.")
        return {"min": self.minimum, "max": self.maximum, "step": self.step}

    def validate(self, value: object) -> float:
        number = super().validate(value)
        if not self.minimum <= number <= self.maximum:
            raise InvalidValueError(f"must be between {self.minimum} and {self.maximum}")
        # Fractions of the decimal spellings make 0.3 an exact multiple of 0.1.
        if (Fraction(repr(number)) - Fraction(repr(self.minimum))) % Fraction(repr(self.step)):
            raise InvalidValueError(f"must go in steps of {self.step} from {self.minimum}")
        return number


class CurrencyType(ColumnType[int]):
    name = "currency"

    def validate(self, value: object) -> int:
        rule = "must be an integer in minor units, such as 1999 for 19.99"
        minor_units = _to_decimal(value, rule)
        if minor_units != minor_units.to_integral_value():
            raise InvalidValueError(rule)
        if abs(minor_units) > MAX_MINOR_UNITS:
            raise InvalidValueError("must have at most 13 digits before the decimal separator")
        return int(minor_units)

    def from_user_value(self, value: object) -> int:
        amount = _to_decimal(value, "must be an amount such as 19.99")
        numerator, denominator = amount.as_integer_ratio()
        minor_units, remainder = divmod(numerator * MINOR_UNITS_PER_MAJOR_UNIT, denominator)
        if remainder:
            raise InvalidValueError("must have at most 2 decimals")
        return self.validate(minor_units)

    def to_user_value(self, value: int) -> float:
        return _normalize_number(value / MINOR_UNITS_PER_MAJOR_UNIT)

    def parse_stripped_text(self, text: str, text_format: TextFormat) -> int:
        number_text = strip_currency_notation(text)
        return self.from_user_value(parse_decimal(number_text, text_format.decimal_separator))

    def format_text(self, value: int, text_format: TextFormat) -> str:
        major_units, minor_units = divmod(abs(value), MINOR_UNITS_PER_MAJOR_UNIT)
        sign = "-" if value < 0 else ""
        return f"{sign}{major_units}{text_format.decimal_separator}{minor_units:02}"
