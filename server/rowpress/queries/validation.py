from rowpress.core.errors import InvalidRequestError
from rowpress.databases.limits import MAX_SOURCE_BYTES, MEGABYTE, validate_object_limit
from rowpress.databases.models import Database
from rowpress.sandbox.errors import JobError
from rowpress.sandbox.jobs import run_sandbox_job

MAX_SQL_BYTES = MEGABYTE
MAX_QUERY_COUNT = 500
MAX_FUNCTION_COUNT = 200


def validate_query_limit(locked_database: Database) -> None:
    """Raise PlanLimitError if `locked_database` has no room for another saved query."""
    validate_object_limit(
        locked_database.saved_queries.count() + 1,
        maximum=MAX_QUERY_COUNT,
        limit="queries",
        plural_noun="saved queries",
    )


def validate_function_limit(locked_database: Database) -> None:
    """Raise PlanLimitError if `locked_database` has no room for another custom function."""
    validate_object_limit(
        locked_database.custom_functions.count() + 1,
        maximum=MAX_FUNCTION_COUNT,
        limit="functions",
        plural_noun="functions",
    )


def validate_sql_size(sql: str) -> None:
    if len(sql.encode()) > MAX_SQL_BYTES:
        raise InvalidRequestError(
            "The SQL exceeds the limit of 1 MB.", code="limit_exceeded", field="sql"
        )


def validate_function(database: Database, *, name: str, params: list[str], body: str) -> None:
    """Raise InvalidRequestError, naming the field, unless the engine can compile the function."""
    if len(body.encode()) > MAX_SOURCE_BYTES:
        raise InvalidRequestError(
            "The function exceeds the limit of 256 KB.", code="limit_exceeded", field="body"
        )
    definition = {"name": name, "params": params, "body": body}
    match run_sandbox_job(database.id, "checkFunction", definition):
        case None:
            return
        case {"field": "name" | "params" | "body" as field, "message": str(message)}:
            raise InvalidRequestError(message, code="invalid_function", field=field)
    raise JobError
