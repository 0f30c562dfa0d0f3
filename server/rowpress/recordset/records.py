"""A record is a row as the Recordset API shows it: user values by column name."""

from collections.abc import Mapping, Sequence
from typing import Any, TypeAlias
from uuid import UUID

from rowpress.tables.cell_expressions import ROW_ID_COLUMN
from rowpress.tables.columns import Column
from rowpress.tables.errors import CellError, InvalidRowsError
from rowpress.tables.models import Table
from rowpress.tables.rows import RowData
from rowpress.tables.values import Cells, InvalidValueError

Record: TypeAlias = dict[str, Any]


def get_record_columns(table: Table) -> list[Column]:
    return _add_row_id_column(table.get_columns())


def build_record(columns: Sequence[Column], row_id: str, cells_by_id: Cells) -> Record:
    cells = {**cells_by_id, ROW_ID_COLUMN.id: row_id}
    return {column.name: column.to_user_value(cells.get(column.id)) for column in columns}


def convert_written_rows(declared_columns: list[Column], rows: Sequence[RowData]) -> list[Record]:
    columns = _add_row_id_column(declared_columns)
    return [
        build_record(
            columns, row["id"], {column.id: row["values"].get(column.name) for column in columns}
        )
        for row in rows
    ]


def convert_to_stored_values(table: Table, records: Sequence[Record]) -> list[Record]:
    """Unknown column names pass through, for the write path to report."""
    columns_by_name = {column.name.lower(): column for column in table.get_columns()}

    def convert_value(index: int, name: str, value: object) -> object:
        column = columns_by_name.get(name.lower())
        if column is None:
            return value
        try:
            return column.from_user_value(value)
        except InvalidValueError as error:
            cell_error = CellError(index, column.name, column.describe_error(error))
            raise InvalidRowsError([cell_error]) from error

    return [
        {name: convert_value(index, name, value) for name, value in record.items()}
        for index, record in enumerate(records)
    ]


def omit_row_id(table: Table, record: Record, row_id: UUID) -> Record:
    """Remove the UUID that a read added to `record`, so that the record can be written back."""
    if record.get("id") != str(row_id) or table.find_column("id"):
        return record
    return {name: value for name, value in record.items() if name != "id"}


def convert_result_set(result_set: Mapping[str, Any]) -> list[Record]:
    """Repeated column names become `id`, `id_2` and so on, so that no value is lost."""
    names = [column["name"] for column in result_set["columns"]]
    keys: list[str] = []
    for name in names:
        key, suffix = name, 1
        while key in keys or (suffix > 1 and key in names):
            suffix += 1
            key = f"{name}_{suffix}"
        keys.append(key)
    return [dict(zip(keys, row, strict=True)) for row in result_set["rows"]]


def _add_row_id_column(columns: list[Column]) -> list[Column]:
    """Return `columns`, after the row's UUID if none is named "id"."""
    has_id_column = any(column.name.lower() == ROW_ID_COLUMN.name for column in columns)
    return columns if has_id_column else [ROW_ID_COLUMN, *columns]
