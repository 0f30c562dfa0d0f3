from uuid import UUID

import pytest

from rowpress.databases.models import Database
from rowpress.sandbox import limits
from rowpress.sandbox.validation import find_invalid_values


@pytest.fixture
def unsaved_database():
    """Has the same id in every test, so that the tests share one sandbox process."""
    return Database(id=UUID(int=1), locale="en-US")


@pytest.fixture
def is_true(unsaved_database):
    """Returns whether a JavaScript function body returns true in the sandbox."""

    def run_function_body(body, database=unsaved_database):
        validator = f"(() => {{ {body} }})()"
        return not find_invalid_values(database, validator=validator, base_type="int", values=[1])

    return run_function_body


@pytest.fixture
def _short_function_timeout(monkeypatch):
    monkeypatch.setattr(limits, "FUNCTION_TIMEOUT_SECONDS", 0.5)
