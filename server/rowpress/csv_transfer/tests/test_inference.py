import pytest

from rowpress.csv_transfer.errors import LineProblem
from rowpress.csv_transfer.tests.support import get_column_values, plan_column


@pytest.mark.parametrize(
    ("texts", "expected_type", "expected_values"),
    [
        (["1", "", "-3", "0"], "int", [1, None, -3, 0]),
        (["4,5", "1.234,75"], "number", [4.5, 1234.75]),
        (["$4.50", "$1,200"], "currency", [450, 120_000]),
        (["4,50 €"], "currency", [450]),
        (["TRUE", "no"], "bool", [True, False]),
        (
            ["2027-03-01", "31 Jan 2027", "1.2.2027"],
            "date",
            ["2027-03-01", "2027-01-31", "2027-02-01"],
        ),
        (["2027-06-10 19:30+02:00"], "datetime", ["2027-06-10T17:30:00Z"]),
        (["2027-06-10T00:00:00Z"], "datetime", ["2027-06-10T00:00:00Z"]),
        (["owner@example.com"], "email", ["owner@example.com"]),
        (["https://example.com"], "url", ["https://example.com"]),
        (['"first\nsecond"'], "text", ["first\nsecond"]),
        (["x" * 256], "text", ["x" * 256]),
        ([""], "varchar", [None]),
    ],
)
def test_type_is_inferred_from_the_texts(texts, expected_type, expected_values):
    plan = plan_column(texts)

    assert (plan.targets[0].type, get_column_values(plan)) == (expected_type, expected_values)


@pytest.mark.parametrize(
    "texts",
    [
        ["10115", "01234"],
        ["+493012345"],
        ["12345678901234567891"],
        ["F"],
        ["13/01/2027", "01/13/2027"],
        ["4,5", "3.2"],
    ],
)
def test_texts_that_a_conversion_would_alter_stay_text(texts):
    assert get_column_values(plan_column(texts)) == texts


@pytest.mark.parametrize(
    ("header", "text", "expected_type"),
    [
        ("Unit price", "4.5", "currency"),
        ("price", "0.125", "number"),
        ("Phone", "555 123 456", "tel"),
        ("zip", "10115", "varchar"),
    ],
)
def test_header_decides_between_types_that_fit(header, text, expected_type):
    assert plan_column([text], header).targets[0].type == expected_type


def test_warning_names_the_text_that_prevents_a_numeric_type():
    plan = plan_column(["4", "n/a", "12"])

    assert plan.warnings == [LineProblem(3, 'Column "value" is imported as text because of "n/a".')]
