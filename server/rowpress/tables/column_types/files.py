"""Types whose cells hold a file's path. `constraints` checks that the file exists."""

from typing import ClassVar
from unicodedata import normalize

from rowpress.tables.column_types.base import ColumnType
from rowpress.tables.column_types.text import (
    run_django_validator,
    validate_http_url,
    validate_string,
)
from rowpress.tables.values import InvalidValueError


def is_file_path(value: object) -> bool:
    return isinstance(value, str) and value.startswith("/")


class FileType(ColumnType[str]):
    name = "file"
    requires_image: ClassVar[bool] = False

    def validate(self, value: object) -> str:
        if not is_file_path(value):
            raise InvalidValueError("must be the path of an uploaded file, such as /img/logo.png")
        return normalize("NFC", validate_string(value))


class FsImageType(FileType):
    name = "fsimage"
    requires_image = True


class ImageType(FsImageType):
    name = "image"

    def validate(self, value: object) -> str:
        if is_file_path(value):
            return super().validate(value)
        rule = "must be an uploaded image, or a URL that starts with http:// or https://"
        return run_django_validator(validate_http_url, value, rule)
