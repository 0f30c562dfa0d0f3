from collections.abc import Iterator
from contextlib import contextmanager

from rest_framework.exceptions import ValidationError

from rowpress.core.errors import ConflictError, InvalidRequestError
from rowpress.core.exception_handler import convert_validation_error
from rowpress.files.images import ImageTooLargeError
from rowpress.files.uploads import FileTooLargeError


class InvalidBackupError(InvalidRequestError):
    code = "invalid_backup"


@contextmanager
def attribute_errors_to(subject: str) -> Iterator[None]:
    """Report a validation error in the block as an InvalidBackupError that names `subject`."""
    try:
        yield
    except ValidationError as error:
        raise InvalidBackupError(f"{subject}: {_describe_validation_error(error)}") from error
    except (ConflictError, InvalidRequestError, FileTooLargeError, ImageTooLargeError) as error:
        raise InvalidBackupError(f"{subject}: {error.message}") from error


def _describe_validation_error(error: ValidationError) -> str:
    """A nested field is named by its whole path, as a manifest has many with the same name."""
    converted_error = convert_validation_error(error)
    for path, messages in converted_error.details["fields"].items():
        if "." in path:
            return f"{path}: {messages[0]}"
    return converted_error.message
