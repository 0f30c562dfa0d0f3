"""One class per column type. All value rules and conversions are here."""

from typing import Any

from rowpress.tables.column_types.base import ColumnOptions, ColumnType, InvalidOptionsError
from rowpress.tables.column_types.choices import BoolType, EnumType, SetType
from rowpress.tables.column_types.files import FileType, FsImageType, ImageType
from rowpress.tables.column_types.numeric import CurrencyType, IntType, NumberType, RangeType
from rowpress.tables.column_types.temporal import DateTimeType, DateType
from rowpress.tables.column_types.text import EmailType, TelType, TextType, UrlType, VarcharType
from rowpress.tables.values import AmbiguousDateError, InvalidValueError

__all__ = [
    "COLUMN_TYPES",
    "FILE_TYPE_NAMES",
    "FREE_TEXT_TYPE_NAMES",
    "NUMERIC_TYPE_NAMES",
    "AmbiguousDateError",
    "ColumnOptions",
    "ColumnType",
    "InvalidOptionsError",
    "InvalidValueError",
]

_COLUMN_TYPE_CLASSES: list[type[ColumnType[Any]]] = [
    VarcharType,
    TextType,
    IntType,
    NumberType,
    DateType,
    DateTimeType,
    BoolType,
    CurrencyType,
    SetType,
    EnumType,
    UrlType,
    ImageType,
    FsImageType,
    RangeType,
    EmailType,
    TelType,
    FileType,
]

COLUMN_TYPES = {column_type.name: column_type for column_type in _COLUMN_TYPE_CLASSES}

FILE_TYPE_NAMES = frozenset({"file", "fsimage", "image"})
FREE_TEXT_TYPE_NAMES = frozenset({"varchar", "text"})
NUMERIC_TYPE_NAMES = frozenset({"int", "number", "currency", "range"})
