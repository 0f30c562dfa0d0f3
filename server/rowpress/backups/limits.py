from rowpress.core.errors import TooLargeError
from rowpress.databases.limits import MEGABYTE

MAX_BACKUP_BYTES = 128 * MEGABYTE
# The manifest, one source text or one row.
MAX_DOCUMENT_BYTES = 16 * MEGABYTE
# Above the limit of each kind of object, so that it never refuses a genuine backup.
MAX_LIST_LENGTH = 1000


def validate_backup_size(size_bytes: int) -> None:
    """The limit applies to the zip file and to the sum of its unpacked entries."""
    if size_bytes > MAX_BACKUP_BYTES:
        raise TooLargeError(
            f"The backup exceeds {MAX_BACKUP_BYTES // MEGABYTE} MB.", code="backup_too_large"
        )
