from typing import Any

from rowpress.databases.models import Database
from rowpress.tables.signals import SchemaChange


def build_catalog(database: Database) -> dict[str, Any]:
    """Return the engine's Catalog of `database` as it is now."""
    return {
        "tables": [table.to_schema() for table in database.tables.all()],
        "functions": list(database.custom_functions.values("name", "params", "body")),
        "timeZone": database.time_zone,
        "locale": database.locale,
    }


def apply_schema_change(catalog: dict[str, Any], change: SchemaChange) -> dict[str, Any]:
    """Return a copy of `catalog` as it would be after `change`."""
    tables = [table for table in catalog["tables"] if table["id"] != str(change.table.id)]
    if change.new_schema is not None:
        tables.append(change.new_schema)
    return {**catalog, "tables": tables}
