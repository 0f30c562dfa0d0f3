import pytest

from rowpress.csv_transfer.tests.support import get_column_values, plan_column, plan_csv


@pytest.mark.parametrize(
    ("text", "option", "expected_message"),
    [
        ("03/04/2027", "dateOrder", 'Line 2: "03/04/2027" can mean 3 April 2027 or 4 March 2027.'),
        ("1.200", "decimalSeparator", 'Line 2: "1.200" can mean 1.2 or 1200.'),
        ("1,234", "decimalSeparator", 'Line 2: "1,234" can mean 1234 or 1.234.'),
    ],
)
def test_ambiguous_text_is_reported_with_both_readings(text, option, expected_message):
    assert str(plan_column([text]).ambiguities[option]) == expected_message


@pytest.mark.parametrize(
    ("text", "options", "expected_value"),
    [
        ("03/04/2027", {"date_order": "dmy"}, "2027-04-03"),
        ("03/04/2027", {"date_order": "mdy"}, "2027-03-04"),
        ("1.234", {"decimal_separator": "."}, 1.234),
        ("1.234", {"decimal_separator": ","}, 1234),
    ],
)
def test_option_selects_the_reading(text, options, expected_value):
    assert get_column_values(plan_column([text], **options)) == [expected_value]


@pytest.mark.parametrize(
    ("content", "expected_value"),
    [
        ("value\n03/04/2027\n03/25/2027", "2027-03-04"),
        ("value;other\n03/04/2027;03/25/2027", "2027-03-04"),
        ("value;other\n1.234;x\n2,5;x", 1234),
        ("value;other\n1.234;2,5", 1234),
    ],
)
def test_other_values_in_the_file_select_the_reading(content, expected_value):
    plan = plan_csv(content)

    assert (plan.ambiguities, plan.rows[0]["value"]) == ({}, expected_value)


def test_columns_that_disagree_leave_the_text_ambiguous():
    assert list(plan_csv("value;a;b\n1.234;2,5;2.5").ambiguities) == ["decimalSeparator"]


def test_text_column_has_no_ambiguity():
    assert plan_column(["1.234", "03/04/2027", "Tea"]).ambiguities == {}
