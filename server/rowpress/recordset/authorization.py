"""What a key may read and write."""

from typing import Any
from uuid import UUID

from rowpress.core.compiled_lookup import CompiledLookup
from rowpress.core.errors import ForbiddenError, ReadOnlyError
from rowpress.queries.catalog import build_catalog
from rowpress.recordset.models import ApiKey, KeyScope
from rowpress.tables.errors import CellError, TableNotFoundError
from rowpress.tables.models import Table

TABLE_LOOKUP = CompiledLookup(Table.objects.all(), lookups=["database_id", "name__iexact"])


class TableNotAuthorizedError(ForbiddenError):
    code = "table_not_authorized"
    message = "This API key has no access to a table with that name."


def validate_write_scope(api_key: ApiKey) -> None:
    if api_key.scope != KeyScope.READ_WRITE:
        raise ReadOnlyError


def is_table_authorized(api_key: ApiKey, table_id: UUID) -> bool:
    return api_key.table_ids is None or table_id in api_key.table_ids


def get_authorized_table(api_key: ApiKey, table_name: str) -> Table:
    """A key limited to some tables cannot tell an unauthorized table from a missing one."""
    table = TABLE_LOOKUP.find_object(database_id=api_key.database_id, name__iexact=table_name)
    if table and is_table_authorized(api_key, table.id):
        return table
    if api_key.table_ids is None:
        raise TableNotFoundError(f'There is no table named "{table_name}".')
    raise TableNotAuthorizedError


def build_authorized_catalog(api_key: ApiKey) -> dict[str, Any]:
    """Omit the other tables, so that not even an error's suggestion can name one."""
    catalog = build_catalog(api_key.database)
    tables = [
        table for table in catalog["tables"] if is_table_authorized(api_key, UUID(table["id"]))
    ]
    return {**catalog, "tables": tables}


def redact_cell_error(api_key: ApiKey, error: CellError) -> CellError:
    """Replace the message of `error` if it names a table that `api_key` does not authorize."""
    if error.related_table_id is None or is_table_authorized(api_key, error.related_table_id):
        return error
    message = f'The change to column "{error.column_name}" would break a reference between tables.'
    return CellError(error.change_index, error.column_name, message)
