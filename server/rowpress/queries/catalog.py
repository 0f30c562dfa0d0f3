from typing import Any

from rowpress.databases.models import Database


def build_catalog(database: Database) -> dict[str, Any]:
    """Return the engine's Catalog of `database` as it is now."""
    return {
        "tables": [table.to_schema() for table in database.tables.all()],
        "functions": list(database.custom_functions.values("name", "params", "body")),
        "timeZone": database.time_zone,
        "locale": database.locale,
    }
