"""The one write path. Every insert, update and delete of a row goes through `write_rows`."""

from rowpress.tables.writes.batches import find_batch_result
from rowpress.tables.writes.changes import Change, WriteResult
from rowpress.tables.writes.transaction import write_rows

__all__ = ["Change", "WriteResult", "find_batch_result", "write_rows"]
