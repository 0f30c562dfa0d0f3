"""Resolves a column's reference to the table and columns that it names."""

from collections.abc import Sequence
from typing import NamedTuple

from rowpress.tables.columns import Column
from rowpress.tables.models import Table
from rowpress.tables.values import Cells

LABEL_TYPE_NAMES = ("varchar", "text", "email")


class ReferenceTarget(NamedTuple):
    table: Table
    key_column: Column
    label_column: Column

    def get_label(self, cells: Cells) -> str:
        """Return the label of the referenced row with `cells`, or its key if that is empty."""
        label = self.label_column.summarize_value(cells.get(self.label_column.id))
        return label or self.key_column.summarize_value(cells.get(self.key_column.id))


def choose_label_column(columns: Sequence[Column]) -> Column:
    """Return the column that is most likely to name a row."""
    candidates = (
        column for type_name in LABEL_TYPE_NAMES for column in columns if column.type == type_name
    )
    return next(candidates, columns[0])


def load_reference_targets(columns: Sequence[Column]) -> dict[str, ReferenceTarget]:
    """Return the target of each of `columns` that has a reference, by column id."""
    references = {column.id: column.reference for column in columns if column.reference}
    tables = Table.objects.in_bulk([reference.table_id for reference in references.values()])
    targets = {}
    for column_id, reference in references.items():
        table = tables.get(reference.table_id)
        target_columns = table.get_columns_by_id() if table else {}
        # Reads take no lock, so the reference and then its target can be removed meanwhile.
        if table and reference.column_id in target_columns:
            label_column = target_columns.get(reference.label_column_id or "")
            targets[column_id] = ReferenceTarget(
                table=table,
                key_column=target_columns[reference.column_id],
                label_column=label_column or choose_label_column(list(target_columns.values())),
            )
    return targets
