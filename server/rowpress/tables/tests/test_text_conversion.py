from contextlib import suppress
from zoneinfo import ZoneInfo

import pytest
from hypothesis import given, settings, strategies

from rowpress.tables.column_types import COLUMN_TYPES, AmbiguousDateError, InvalidValueError
from rowpress.tables.tests.every_type import VALID_VALUES, build_column
from rowpress.tables.text_format import (
    TextFormat,
    detect_date_order,
    detect_decimal_separator,
    get_locale_decimal_separator,
)

NEUTRAL = TextFormat()
AMERICAN = TextFormat(".", "mdy", ZoneInfo("America/New_York"))
GERMAN = TextFormat(",", "dmy", ZoneInfo("Europe/Berlin"))


@pytest.mark.parametrize(
    ("type_name", "text", "text_format", "expected"),
    [
        ("varchar", "", NEUTRAL, None),
        ("varchar", " a ", NEUTRAL, " a "),
        ("int", "  ", NEUTRAL, None),
        ("int", " 1,234 ", NEUTRAL, 1234),
        ("int", "12,34,567", NEUTRAL, 1234567),
        ("int", "3.00", NEUTRAL, 3),
        ("number", "1.234,5", GERMAN, 1234.5),
        ("number", "1\N{NARROW NO-BREAK SPACE}234,5", GERMAN, 1234.5),
        ("number", "\N{MINUS SIGN}.5", NEUTRAL, -0.5),
        ("number", "1.5E+3", NEUTRAL, 1500),
        ("currency", "19.99", NEUTRAL, 1999),
        ("currency", "4,5", GERMAN, 450),
        ("currency", "4,50 €", GERMAN, 450),
        ("currency", "-$1,200.00", NEUTRAL, -120000),
        ("currency", "(£3.10)", NEUTRAL, -310),
        ("bool", "Yes", NEUTRAL, True),
        ("bool", "0", NEUTRAL, False),
        ("set", "hot,  vegan", NEUTRAL, ["hot", "vegan"]),
        ("set", '["hot"]', NEUTRAL, ["hot"]),
        ("date", "2027/3/1", NEUTRAL, "2027-03-01"),
        ("date", "03/04/2027", AMERICAN, "2027-03-04"),
        ("date", "03/04/27", GERMAN, "2027-04-03"),
        ("date", "13/04/65", NEUTRAL, "1965-04-13"),
        ("date", "3.4.2027", NEUTRAL, "2027-04-03"),
        ("date", "1-Mar-27", NEUTRAL, "2027-03-01"),
        ("date", "1. März 2027", NEUTRAL, "2027-03-01"),
        ("date", "Monday, March 1st, 2027", NEUTRAL, "2027-03-01"),
        ("date", "2027-03-01 00:00:00", GERMAN, "2027-03-01"),
        ("datetime", "2027-06-10T19:30", GERMAN, "2027-06-10T17:30:00Z"),
        ("datetime", "2027-06-10 19:30:00+02:00", AMERICAN, "2027-06-10T17:30:00Z"),
        ("datetime", "6/10/2027, 1:30 PM", AMERICAN, "2027-06-10T17:30:00Z"),
        ("datetime", "10 June 2027 12:05 am", NEUTRAL, "2027-06-10T00:05:00Z"),
        ("datetime", "2027-06-10", GERMAN, "2027-06-09T22:00:00Z"),
    ],
)
def test_text_is_parsed(type_name, text, text_format, expected):
    assert build_column(type_name).parse_text(text, text_format) == expected


@pytest.mark.parametrize(
    ("type_name", "text", "text_format", "expected_rule"),
    [
        ("int", "3.5", NEUTRAL, "must be an integer"),
        ("int", "12 apples", NEUTRAL, "must be an integer"),
        ("int", "1e999", NEUTRAL, "must be between"),
        ("number", "4,5", NEUTRAL, "must be a number"),
        ("number", "0,123", NEUTRAL, "must be a number"),
        ("number", "3.80", GERMAN, "must be a number"),
        ("number", "$3", NEUTRAL, "must be a number"),
        ("number", "1e999", NEUTRAL, "more digits"),
        ("number", "12345678901234567890", NEUTRAL, "more digits"),
        ("currency", "1.005", NEUTRAL, "at most 2 decimals"),
        ("currency", "50%", NEUTRAL, "must be an amount"),
        ("bool", "2", NEUTRAL, "true or false"),
        ("date", "13/04/2027", AMERICAN, "a date that exists"),
        ("date", "2027-03-01 19:30", NEUTRAL, "without a time"),
        ("datetime", "2027-06-10T17:30:00.5Z", NEUTRAL, "whole seconds"),
        ("datetime", "2027-06-10 13:00 PM", NEUTRAL, "a time such as"),
        ("datetime", "2027-03-28 02:30", GERMAN, "does not exist"),
    ],
)
def test_text_is_refused_rather_than_altered(type_name, text, text_format, expected_rule):
    with pytest.raises(InvalidValueError, match=expected_rule):
        build_column(type_name).parse_text(text, text_format)


def test_date_with_interchangeable_day_and_month_needs_a_date_order():
    with pytest.raises(AmbiguousDateError):
        build_column("date").parse_text("03/04/2027", NEUTRAL)


@pytest.mark.parametrize("text_format", [AMERICAN, GERMAN])
@pytest.mark.parametrize("type_name", COLUMN_TYPES)
def test_formatted_value_parses_back(type_name, text_format):
    column, value = build_column(type_name), VALID_VALUES[type_name]

    assert column.parse_text(column.format_text(value, text_format), text_format) == value


@pytest.mark.parametrize("value", [[], ["a, b"], ["a", "b"], ["1"]])
def test_set_whose_choices_contain_commas_parses_back(value):
    column = build_column("set", options={"values": ["a", "b", "a, b", "1"]})

    assert column.parse_text(column.format_text(value, NEUTRAL), NEUTRAL) == value


@settings(derandomize=True, deadline=None)
@given(strategies.floats(allow_nan=False, allow_infinity=False))
def test_every_formatted_number_parses_back(number):
    column = build_column("number")

    assert float(column.parse_text(column.format_text(number, GERMAN), GERMAN)) == number


@settings(derandomize=True, deadline=None)
@given(strategies.text('0123456789-+.,/:()[]"eTZ$ \n\0') | strategies.text())
def test_any_text_is_refused_or_gives_a_valid_value(text):
    for column in map(build_column, COLUMN_TYPES):
        value = None
        with suppress(InvalidValueError):
            value = column.parse_text(text, GERMAN)
        assert column.validate(value) == value


@pytest.mark.parametrize(
    ("texts", "expected"),
    [
        (["3,80", "1.234"], ","),
        (["$3.80", "1,234", "n/a"], "."),
        (["1,234", "12"], None),
        (["1.234e-05"], "."),
    ],
)
def test_decimal_separator_is_detected_from_unambiguous_numbers(texts, expected):
    assert detect_decimal_separator(texts) == expected


@pytest.mark.parametrize(
    ("texts", "expected"),
    [
        (["3/4/2027", "13/4/2027"], "dmy"),
        (["4/13/2027 9:00"], "mdy"),
        (["3/4/2027", "2027-04-13"], None),
    ],
)
def test_date_order_is_detected_from_days_above_12(texts, expected):
    assert detect_date_order(texts) == expected


@pytest.mark.parametrize(
    ("locale", "expected"),
    [("de-DE", ","), ("de-CH", "."), ("de-DE-u-hc-h12", ","), ("zz-ZZ", ".")],
)
def test_decimal_separator_follows_the_locale(locale, expected):
    assert get_locale_decimal_separator(locale) == expected


@pytest.mark.parametrize("type_name", ["varchar", "enum"])
def test_empty_set_converts_to_null(type_name):
    assert build_column(type_name).convert_value([], build_column("set"), NEUTRAL) is None
