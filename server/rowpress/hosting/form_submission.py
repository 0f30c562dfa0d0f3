"""Inserts one row from a public form. A visitor can fill only the form's declared columns."""

from collections.abc import Mapping

from django.http import HttpRequest

from rowpress.core.errors import ApiError, PlanLimitError
from rowpress.core.throttling import RateLimit, enforce_rate_limit, get_client_address
from rowpress.hosting.form_notification import notify_owner
from rowpress.hosting.form_values import SubmissionRefusedError, parse_form_values
from rowpress.hosting.submission_ids import derive_batch_id
from rowpress.publishing.models import Release
from rowpress.publishing.protocol import FormDeclaration, ReleaseContent
from rowpress.tables.column_types import FILE_TYPE_NAMES
from rowpress.tables.columns import Column
from rowpress.tables.errors import InvalidRowsError
from rowpress.tables.models import ChangeSource, Table
from rowpress.tables.writes import Change, WriteResult, write_rows

CLIENT_RATE_LIMITS = [
    RateLimit("form submissions", 10, "minute"),
    RateLimit("form submissions", 60, "hour"),
]
DATABASE_RATE_LIMIT = RateLimit("form submissions", 600, "hour")


def submit_form(request: HttpRequest, release: Release, form: FormDeclaration) -> WriteResult:
    """Insert the row, unless this repeats a submission, or raise SubmissionRefusedError."""
    database = release.database
    for limit in CLIENT_RATE_LIMITS:
        enforce_rate_limit(limit, f"{database.id}:{get_client_address(request)}")
    enforce_rate_limit(DATABASE_RATE_LIMIT, str(database.id))

    table = database.tables.filter(id=form["tableId"]).first()
    if table is None:
        raise SubmissionRefusedError
    columns = _get_columns_by_field_name(release, table, form)
    values = parse_form_values(request.POST, columns, database)
    change = Change(
        operation="insert", table_id=table.id, values=values, table_version=table.version
    )
    try:
        result = write_rows(
            database,
            [change],
            author=None,
            source=ChangeSource.FORM,
            batch_id=derive_batch_id(database.id, request.POST),
            return_rows=False,
        )
    except InvalidRowsError as error:
        raise _convert_row_error(error, columns) from error
    except PlanLimitError as error:
        raise SubmissionRefusedError(f"{SubmissionRefusedError.message} {error.message}") from error
    except ApiError as error:
        raise SubmissionRefusedError from error
    if form["notifyOwner"] and not result.is_replay:
        notify_owner(table, values)
    return result


def _get_columns_by_field_name(
    release: Release, table: Table, form: FormDeclaration
) -> dict[str, Column]:
    """A field has the name that its column had at the release."""
    content: ReleaseContent = release.content
    released_names = dict(content["tables"][form["tableId"]]["columns"])
    columns = [column for column in table.get_columns() if column.id in form["columnIds"]]
    # A column can become a file column after the release.
    if any(column.type in FILE_TYPE_NAMES for column in columns):
        raise SubmissionRefusedError
    return {released_names[column.id]: column for column in columns}


def _convert_row_error(
    error: InvalidRowsError, columns_by_field_name: Mapping[str, Column]
) -> SubmissionRefusedError:
    """Keep the errors of the form's own columns. Any other column's name stays private."""
    messages = {cell_error.column_name: cell_error.message for cell_error in error.cell_errors}
    rules = {
        # The message of a reference error names the referenced table.
        field_name: "is not an accepted value"
        if column.reference
        else _extract_rule(messages[column.name], column)
        for field_name, column in columns_by_field_name.items()
        if column.name in messages
    }
    return SubmissionRefusedError.from_rules(rules) if rules else SubmissionRefusedError()


def _extract_rule(message: str, column: Column) -> str:
    return message.removeprefix(f'Column "{column.name}" ').removesuffix(".")
