import pytest
from hypothesis import given, settings, strategies

from rowpress.tables.column_types import COLUMN_TYPES, InvalidValueError
from rowpress.tables.column_types.numeric import MAX_MINOR_UNITS
from rowpress.tables.errors import InvalidRowsError
from rowpress.tables.tests.every_type import (
    VALID_VALUES,
    build_column,
    create_table_with_every_type,
)
from rowpress.tables.tests.factories import create_table, insert_rows, read_column, read_values


def test_a_value_of_every_type_is_stored_unchanged(database):
    table = create_table_with_every_type(database)

    insert_rows(table, [VALID_VALUES])

    assert VALID_VALUES.keys() == COLUMN_TYPES.keys()
    assert read_values(table) == [VALID_VALUES]


@pytest.mark.parametrize("number", [1e300, 5e-324, 1.2345678901234568e18, -1.5e19])
def test_extreme_number_is_still_valid_after_storage(database, number):
    table = create_table(database, "samples", amount="number")

    insert_rows(table, [{"amount": number}])

    assert float(build_column("number").validate(read_column(table, "amount")[0])) == number


def test_unique_column_refuses_a_duplicate_number_above_the_safe_integers(database):
    table = create_table(database, "samples", amount={"type": "number", "unique": True})

    with pytest.raises(InvalidRowsError, match="must be unique"):
        insert_rows(table, [{"amount": 1.2345678901234567e19}] * 2)


@pytest.mark.parametrize(
    ("type_name", "value", "expected_rule"),
    [
        ("varchar", 12, "must be text"),
        ("varchar", "a\0b", "NUL character"),
        ("varchar", "\ud800", "unpaired surrogate"),
        ("int", 1.5, "must be an integer"),
        ("int", True, "must be an integer"),
        ("int", "1", "must be an integer"),
        ("int", 2**53, "must be between"),
        ("number", float("nan"), "must be a number"),
        ("number", float("inf"), "must be a number"),
        ("number", 2**53 + 1, "more digits"),
        ("currency", 19.99, "minor units"),
        ("currency", 10**15, "at most 13 digits"),
        ("date", "1 March 2027", "YYYY-MM-DD"),
        ("date", "20270301", "YYYY-MM-DD"),
        ("date", "2027-02-29", "a date that exists"),
        ("datetime", "2027-06-10T17:30:00", "ISO 8601"),
        ("datetime", "2027-06-10", "ISO 8601"),
        ("datetime", "0001-01-01T00:00:00+01:00", "years 1 to 9999"),
        ("bool", 1, "true or false"),
        ("enum", "pending", "must be one of: open, closed"),
        ("enum", ["open"], "must be one of"),
        ("set", ["hot", "cold"], "values from: hot, iced, vegan"),
        ("set", "hot", "must be a list"),
        ("url", "javascript:alert(1)", "http://"),
        ("url", "example.com", "http://"),
        ("image", "data:image/png;base64,AAAA", "http://"),
        ("fsimage", "https://example.com/tea.jpg", "path of an uploaded file"),
        ("file", "menu.pdf", "path of an uploaded file"),
        ("range", 5.1, "between 1 and 5"),
        ("range", 1.25, "steps of 0.1"),
        ("email", "owner@", "e-mail address"),
        ("tel", "call me", "phone number"),
        ("tel", "12", "phone number"),
    ],
    ids=ascii,
)
def test_invalid_value_is_refused_with_its_rule(type_name, value, expected_rule):
    with pytest.raises(InvalidValueError, match=expected_rule):
        build_column(type_name).validate(value)


@pytest.mark.parametrize(
    ("type_name", "character", "max_length", "expected_rule"),
    [("varchar", "é", 255, "255 characters"), ("text", "é", 32 * 1024, "64 KB")],
)
def test_text_is_accepted_up_to_its_limit(type_name, character, max_length, expected_rule):
    column = build_column(type_name)

    assert len(column.validate(character * max_length)) == max_length
    with pytest.raises(InvalidValueError, match=expected_rule):
        column.validate(character * (max_length + 1))


@pytest.mark.parametrize(
    ("type_name", "value", "expected"),
    [
        ("int", 3.0, 3),
        ("number", 3.0, 3),
        ("datetime", "2027-06-10T19:30:00+02:00", "2027-06-10T17:30:00Z"),
        ("datetime", "2027-06-10T17:30:00.000Z", "2027-06-10T17:30:00Z"),
        ("set", ["hot", "hot"], ["hot"]),
        ("file", "/cafe\N{COMBINING ACUTE ACCENT}.pdf", "/café.pdf"),
    ],
)
def test_value_is_normalized(type_name, value, expected):
    assert repr(build_column(type_name).validate(value)) == repr(expected)


@pytest.mark.parametrize(
    ("amount", "minor_units"), [(19.99, 1999), (1.1, 110), (-0.07, -7), (5, 500)]
)
def test_currency_converts_between_major_and_minor_units(amount, minor_units):
    column = build_column("currency")

    assert column.from_user_value(amount) == minor_units
    assert column.to_user_value(minor_units) == amount


def test_amount_with_three_decimals_is_not_rounded():
    with pytest.raises(InvalidValueError, match="at most 2 decimals"):
        build_column("currency").from_user_value(1.005)


@settings(derandomize=True, deadline=None)
@given(strategies.integers(-MAX_MINOR_UNITS, MAX_MINOR_UNITS))
def test_every_amount_survives_conversion_to_major_units(minor_units):
    column = build_column("currency")

    assert column.from_user_value(column.to_user_value(minor_units)) == minor_units


def test_phone_number_copied_from_an_address_book_is_stored_as_ascii():
    copied_text = "\u202d+49\N{NO-BREAK SPACE}30\N{NON-BREAKING HYPHEN}1234\u202c"

    assert build_column("tel").validate(copied_text) == "+49 30-1234"
