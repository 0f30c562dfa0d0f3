"""The free plan's limits. They hold under concurrency only if the caller has locked the row."""

from rowpress.core.errors import PlanLimitError
from rowpress.databases.models import Database

KILOBYTE = 1024
MEGABYTE = 1024 * KILOBYTE

MAX_DATABASE_COUNT = 3
MAX_TABLE_COUNT = 20
MAX_ROW_COUNT = 10_000
MAX_STORAGE_BYTES = 50 * MEGABYTE
MAX_FILE_BYTES = 5 * MEGABYTE
# One HTML, CSS or JavaScript source.
MAX_SOURCE_BYTES = 256 * KILOBYTE


def validate_database_limit(database_count: int) -> None:
    """Raise PlanLimitError if `database_count`, including the new database, exceeds the limit."""
    if database_count > MAX_DATABASE_COUNT:
        raise PlanLimitError(
            f"Limit reached: the free plan allows {MAX_DATABASE_COUNT} databases per user.",
            limit="databases",
            maximum=MAX_DATABASE_COUNT,
        )


def validate_table_limit(table_count: int) -> None:
    """Raise PlanLimitError if `table_count`, including the new tables, exceeds the limit."""
    if table_count > MAX_TABLE_COUNT:
        raise PlanLimitError(
            f"Limit reached: the free plan allows {MAX_TABLE_COUNT} tables per database.",
            limit="tables",
            maximum=MAX_TABLE_COUNT,
        )


def validate_row_limit(database: Database, added_row_count: int) -> None:
    """Raise PlanLimitError if `added_row_count` takes `database.row_count` above the limit."""
    if added_row_count > 0 and database.row_count + added_row_count > MAX_ROW_COUNT:
        raise PlanLimitError(
            f"Limit reached: the free plan allows {MAX_ROW_COUNT:,} rows per database.",
            limit="rows",
            maximum=MAX_ROW_COUNT,
        )


def validate_storage_limit(database: Database, added_bytes: int) -> None:
    """Raise PlanLimitError if `added_bytes` takes `database.storage_bytes` above the limit."""
    if added_bytes > 0 and database.storage_bytes + added_bytes > MAX_STORAGE_BYTES:
        raise PlanLimitError(
            f"Limit reached: the free plan allows {MAX_STORAGE_BYTES // MEGABYTE} MB of files "
            "per database.",
            limit="storage",
            maximum=MAX_STORAGE_BYTES,
        )


def validate_object_limit(object_count: int, *, maximum: int, limit: str, plural_noun: str) -> None:
    """Raise PlanLimitError if `object_count`, including the new object, exceeds `maximum`."""
    if object_count > maximum:
        raise PlanLimitError(
            f"Limit reached: a database can have {maximum:,} {plural_noun}.",
            limit=limit,
            maximum=maximum,
        )
