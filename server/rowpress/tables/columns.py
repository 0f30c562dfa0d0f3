from collections.abc import Mapping
from dataclasses import dataclass, field
from functools import cached_property
from typing import Any, Literal, Self, TypeAlias
from uuid import UUID, uuid4

from django.utils.text import Truncator

from rowpress.tables.column_types import (
    COLUMN_TYPES,
    FREE_TEXT_TYPE_NAMES,
    NUMERIC_TYPE_NAMES,
    ColumnOptions,
    ColumnType,
)
from rowpress.tables.text_format import TextFormat
from rowpress.tables.values import CellValue, InvalidValueError

DefaultGenerator: TypeAlias = Literal["autoIncrement", "currentTime"]

MAX_SUMMARY_LENGTH = 80


@dataclass(frozen=True)
class ColumnReference:
    table_id: UUID
    column_id: str
    label_column_id: str | None = None

    @classmethod
    def from_json(cls, data: Mapping[str, Any]) -> Self:
        return cls(UUID(data["tableId"]), data["columnId"], data.get("labelColumnId"))

    def to_json(self) -> dict[str, Any]:
        return {
            "tableId": str(self.table_id),
            "columnId": self.column_id,
            "labelColumnId": self.label_column_id,
        }


@dataclass(frozen=True)
class Column:
    """One entry of Table.columns. Its methods extend those of its ColumnType to NULL."""

    name: str
    # The base type when custom_type_id is set.
    type: str
    # A UUID. It is a string because it is the cell's key in Row.values.
    id: str = field(default_factory=lambda: str(uuid4()))
    required: bool = False
    unique: bool = False
    default_value: CellValue = None
    default_generator: DefaultGenerator | None = None
    options: ColumnOptions = field(default_factory=lambda: ColumnOptions())
    reference: ColumnReference | None = None
    custom_type_id: UUID | None = None

    @classmethod
    def from_json(cls, data: Mapping[str, Any]) -> Self:
        """Build a column from a trusted ColumnDefinition of the engine protocol."""
        reference, custom_type_id = data.get("reference"), data.get("customTypeId")
        return cls(
            id=data.get("id") or str(uuid4()),
            name=data["name"],
            type=data["type"],
            required=data.get("required", False),
            unique=data.get("unique", False),
            default_value=data.get("defaultValue"),
            default_generator=data.get("defaultGenerator"),
            options=data.get("options", {}),
            reference=ColumnReference.from_json(reference) if reference else None,
            custom_type_id=UUID(custom_type_id) if custom_type_id else None,
        )

    def to_json(self) -> dict[str, Any]:
        return {
            "id": self.id,
            "name": self.name,
            "type": self.type,
            "required": self.required,
            "unique": self.unique,
            "defaultValue": self.default_value,
            "defaultGenerator": self.default_generator,
            "options": self.options,
            "reference": self.reference.to_json() if self.reference else None,
            "customTypeId": str(self.custom_type_id) if self.custom_type_id else None,
        }

    @cached_property
    def column_type(self) -> ColumnType[CellValue]:
        return COLUMN_TYPES[self.type](self.options)

    @property
    def requires_value(self) -> bool:
        """Whether an insert must supply a value, as the column is required and has no default."""
        return self.required and self.default_value is None and self.default_generator is None

    def validate(self, value: object) -> CellValue:
        """Return the normalized form of a stored value. Only this method checks `required`."""
        if value is not None:
            return self.column_type.validate(value)
        if self.required:
            raise InvalidValueError("is required")
        return None

    def from_user_value(self, value: object) -> CellValue:
        return None if value is None else self.column_type.from_user_value(value)

    def to_user_value(self, value: CellValue) -> CellValue:
        return None if value is None else self.column_type.to_user_value(value)

    def parse_text(self, text: str | None, text_format: TextFormat) -> CellValue:
        return None if text is None else self.column_type.parse_text(text, text_format)

    def format_text(self, value: CellValue, text_format: TextFormat) -> str:
        return "" if value is None else self.column_type.format_text(value, text_format)

    def convert_value(self, value: CellValue, source: Self, text_format: TextFormat) -> CellValue:
        """Return a stored value of the source column as a stored value of this column."""
        if value is None:
            return None
        if source.type == self.type or {source.type, self.type} == FREE_TEXT_TYPE_NAMES:
            return self.column_type.validate(value)
        if value == []:
            return None
        if isinstance(value, bool) and self.type in NUMERIC_TYPE_NAMES:
            return self.column_type.from_user_value(int(value))
        return self.parse_text(source.format_text(value, text_format), text_format)

    def describe_error(self, error: InvalidValueError | str) -> str:
        return f'Column "{self.name}" {error}.'

    def summarize_value(self, value: CellValue) -> str:
        """Return a stored value as text of bounded length, for a message or a label."""
        text = self.format_text(value, TextFormat())
        return Truncator(text).chars(MAX_SUMMARY_LENGTH)
