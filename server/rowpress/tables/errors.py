from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from rowpress.core.errors import ConflictError, InvalidRequestError, NotFoundError

MAX_REPORTED_CELL_ERRORS = 100


@dataclass(frozen=True)
class CellError:
    change_index: int
    column_name: str
    message: str
    # For a broken reference, the table at its other end, which `message` names.
    related_table_id: UUID | None = None


class InvalidRowsError(InvalidRequestError):
    code = "invalid_rows"

    def __init__(self, cell_errors: Sequence[CellError]) -> None:
        """`details.fields` describes the first failing change, and `details.errors` all."""
        sorted_errors = sorted(cell_errors, key=lambda error: error.change_index)
        self.cell_errors = sorted_errors[:MAX_REPORTED_CELL_ERRORS]
        first_error = self.cell_errors[0]
        fields = {
            error.column_name: [error.message]
            for error in self.cell_errors
            if error.change_index == first_error.change_index
        }
        errors = [
            {
                "changeIndex": error.change_index,
                "columnName": error.column_name,
                "message": error.message,
            }
            for error in self.cell_errors
        ]
        super().__init__(first_error.message, details={"fields": fields, "errors": errors})


@dataclass(frozen=True)
class DefinitionProblem:
    # A dotted path into the request, such as "columns.2.name".
    field_path: str
    message: str
    column_name: str | None = None


class InvalidTableError(InvalidRequestError):
    code = "invalid_table"

    def __init__(self, problems: Sequence[DefinitionProblem]) -> None:
        column_name, message = problems[0].column_name, problems[0].message
        super().__init__(
            f'Column "{column_name}": {message}' if column_name else message,
            details={"fields": {problem.field_path: [problem.message] for problem in problems}},
        )


class InvalidFilterError(InvalidRequestError):
    code = "invalid_filter"


class TableNotFoundError(NotFoundError):
    code = "table_not_found"
    message = "This table does not exist. It may have been deleted."


class RowNotFoundError(NotFoundError):
    code = "row_not_found"
    message = "This row does not exist. It may have been deleted."


class RowConflictError(ConflictError):
    code = "row_conflict"
    message = "Row changed by someone else"


class RowExistsError(ConflictError):
    code = "row_exists"
    message = "A row with this id already exists."


class StaleVersionError(ConflictError):
    code = "stale_version"
    message = "The design of this table was changed by someone else. Check it and try again."


class TableReferencedError(ConflictError):
    code = "table_referenced"
