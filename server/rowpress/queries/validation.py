from rowpress.core.errors import InvalidRequestError, PlanLimitError
from rowpress.databases.limits import MEGABYTE
from rowpress.databases.models import Database
from rowpress.sandbox.errors import JobError
from rowpress.sandbox.jobs import run_sandbox_job

MAX_SQL_BYTES = MEGABYTE
MAX_FUNCTION_BODY_BYTES = 256 * 1024
MAX_QUERY_COUNT = 500
MAX_FUNCTION_COUNT = 200


def validate_query_limit(locked_database: Database) -> None:
    """Raise PlanLimitError if `locked_database` has no room for another saved query."""
    if locked_database.saved_queries.count() >= MAX_QUERY_COUNT:
        raise PlanLimitError(
            f"Limit reached: a database can have {MAX_QUERY_COUNT} saved queries.",
            limit="queries",
            maximum=MAX_QUERY_COUNT,
        )


def validate_function_limit(locked_database: Database) -> None:
    """Raise PlanLimitError if `locked_database` has no room for another custom function."""
    if locked_database.custom_functions.count() >= MAX_FUNCTION_COUNT:
        raise PlanLimitError(
            f"Limit reached: a database can have {MAX_FUNCTION_COUNT} functions.",
            limit="functions",
            maximum=MAX_FUNCTION_COUNT,
        )


def validate_sql_size(sql: str) -> None:
    if len(sql.encode()) > MAX_SQL_BYTES:
        raise InvalidRequestError(
            "The SQL exceeds the limit of 1 MB.", code="limit_exceeded", field="sql"
        )


def validate_function(database: Database, *, name: str, params: list[str], body: str) -> None:
    """Raise InvalidRequestError, naming the field, unless the engine can compile the function."""
    if len(body.encode()) > MAX_FUNCTION_BODY_BYTES:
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
