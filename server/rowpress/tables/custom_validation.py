"""Defers custom type validators, so that the sandbox never runs while a lock is held."""

from collections import defaultdict
from collections.abc import Hashable
from typing import NamedTuple

from rowpress.databases.models import Database
from rowpress.sandbox.errors import JobError
from rowpress.sandbox.validation import find_invalid_values
from rowpress.tables.models import CustomType
from rowpress.tables.values import CellValue


class PendingValidationError(Exception):
    """Rolls back a transaction that involves values whose validator has not run yet."""


class Validator(NamedTuple):
    type_name: str
    base_type: str
    source: str


class CustomValidation:
    """Caches the result of each validator for each distinct value."""

    def __init__(self) -> None:
        self._errors: dict[tuple[Validator, Hashable], str | None] = {}
        self._pending_values: dict[Validator, dict[Hashable, CellValue]] = defaultdict(dict)

    def get_error(self, custom_type: CustomType, value: CellValue) -> str | None:
        """Return the rule that `value` breaks. An unknown value passes and becomes pending."""
        if value is None:
            return None
        validator = Validator(custom_type.name, custom_type.base_type, custom_type.validator)
        value_key = tuple(value) if isinstance(value, list) else value
        if (validator, value_key) not in self._errors:
            self._pending_values[validator][value_key] = value
        return self._errors.get((validator, value_key))

    def raise_if_pending(self) -> None:
        if self._pending_values:
            raise PendingValidationError

    def run_pending(self, database: Database) -> None:
        for validator, values in self._pending_values.items():
            errors_by_index = _run_validator(database, validator, list(values.values()))
            for index, value_key in enumerate(values):
                self._errors[validator, value_key] = errors_by_index.get(index)
        self._pending_values.clear()


def _run_validator(
    database: Database, validator: Validator, values: list[CellValue]
) -> dict[int, str]:
    try:
        failures = find_invalid_values(
            database, validator=validator.source, base_type=validator.base_type, values=values
        )
    except JobError as error:
        rule = f"could not be checked as {validator.type_name} ({error.message})"
        return dict.fromkeys(range(len(values)), rule)
    rule = f"must be a valid {validator.type_name}"
    return {
        failure.index: f"{rule} ({failure.error_message})" if failure.error_message else rule
        for failure in failures
    }
