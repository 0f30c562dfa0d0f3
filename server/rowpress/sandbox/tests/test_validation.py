import pytest

from rowpress.sandbox import validation
from rowpress.sandbox.errors import JobError
from rowpress.sandbox.validation import ValidationFailure, find_invalid_values


@pytest.mark.parametrize(
    ("validator", "base_type", "values", "expected_indexes"),
    [
        ("value.length === 5", "varchar", ["12345", "1", "54321"], [1]),
        ("value <= 19.99", "currency", [1999, 2000], [1]),
        ("value.includes('a');", "set", [["a"], ["b"]], [1]),
        ("value // truthy is not true", "int", [1], [0]),
    ],
)
def test_lists_values_for_which_validator_is_not_true(
    unsaved_database, validator, base_type, values, expected_indexes
):
    failures = find_invalid_values(
        unsaved_database, validator=validator, base_type=base_type, values=values
    )

    assert failures == [ValidationFailure(index, None) for index in expected_indexes]


def test_exception_fails_value_with_its_message(unsaved_database):
    failures = find_invalid_values(
        unsaved_database, validator="valeu > 0", base_type="int", values=[1]
    )

    assert failures == [ValidationFailure(0, "valeu is not defined")]


def test_syntax_error_is_reported_without_values(unsaved_database):
    with pytest.raises(JobError, match="not a JavaScript expression") as raised:
        find_invalid_values(unsaved_database, validator="value >", base_type="int", values=[])

    assert raised.value.code == "syntax_error"


@pytest.mark.parametrize(
    "result", [None, [1], [{"index": 1, "errorMessage": None}], [{"index": 0, "errorMessage": 1}]]
)
def test_malformed_result_is_refused(unsaved_database, monkeypatch, result):
    monkeypatch.setattr(validation, "run_sandbox_job", lambda *args: result)

    with pytest.raises(JobError, match="invalid result"):
        find_invalid_values(unsaved_database, validator="true", base_type="int", values=[1])
