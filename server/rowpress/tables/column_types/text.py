import re
from collections.abc import Callable

from django.core.exceptions import ValidationError
from django.core.validators import URLValidator, validate_email

from rowpress.tables.column_types.base import ColumnType
from rowpress.tables.text_format import TextFormat
from rowpress.tables.values import InvalidValueError

MAX_VARCHAR_LENGTH = 255
MAX_TEXT_BYTES = 64 * 1024
MAX_TEL_LENGTH = 40

# PostgreSQL cannot store NUL or an unpaired surrogate in JSONB.
UNSTORABLE_CHARACTER_PATTERN = re.compile(r"[\x00\ud800-\udfff]")
TEL_PATTERN = re.compile(r"\(?\+?(?:[ ()./-]*[0-9]){3,20}(?: ?(?:x|ext\.?) ?[0-9]+)?", re.I)

# Address books copy a number with invisible direction marks, and typographic spaces and hyphens.
TEL_TRANSLATION = str.maketrans(
    "\N{NO-BREAK SPACE}\N{NARROW NO-BREAK SPACE}\N{NON-BREAKING HYPHEN}\N{EN DASH}",
    "  --",
    "\u200e\u200f\u202a\u202c\u202d\u2066\u2069",
)

validate_http_url = URLValidator(schemes=["http", "https"])


def validate_string(value: object) -> str:
    if not isinstance(value, str):
        raise InvalidValueError("must be text")
    if UNSTORABLE_CHARACTER_PATTERN.search(value):
        raise InvalidValueError("must not contain a NUL character or an unpaired surrogate")
    return value


def run_django_validator(validator: Callable[[str], None], value: object, rule: str) -> str:
    """Return value if validator accepts it, or raise InvalidValueError with rule."""
    text = validate_string(value)
    try:
        validator(text)
    except ValidationError:
        raise InvalidValueError(rule) from None
    return text


class FreeTextType(ColumnType[str]):
    def parse_text(self, text: str, text_format: TextFormat) -> str | None:
        """Keep surrounding whitespace, which is content in free text."""
        return self.validate(text) if text else None


class VarcharType(FreeTextType):
    name = "varchar"

    def validate(self, value: object) -> str:
        text = validate_string(value)
        if len(text) > MAX_VARCHAR_LENGTH:
            raise InvalidValueError(f"must have at most {MAX_VARCHAR_LENGTH} characters")
        return text


class TextType(FreeTextType):
    name = "text"

    def validate(self, value: object) -> str:
        text = validate_string(value)
        if len(text.encode()) > MAX_TEXT_BYTES:
            raise InvalidValueError(f"must be at most {MAX_TEXT_BYTES // 1024} KB")
        return text


class UrlType(ColumnType[str]):
    name = "url"

    def validate(self, value: object) -> str:
        rule = "must be a URL that starts with http:// or https://"
        return run_django_validator(validate_http_url, value, rule)


class EmailType(ColumnType[str]):
    name = "email"

    def validate(self, value: object) -> str:
        rule = "must be an e-mail address such as name@example.com"
        return run_django_validator(validate_email, value, rule)


class TelType(ColumnType[str]):
    name = "tel"

    def validate(self, value: object) -> str:
        text = validate_string(value).translate(TEL_TRANSLATION)
        if len(text) > MAX_TEL_LENGTH or not TEL_PATTERN.fullmatch(text):
            raise InvalidValueError("must be a phone number such as +1 555 0100")
        return text
