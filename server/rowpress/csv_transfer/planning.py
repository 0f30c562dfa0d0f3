"""Converts a CSV file to row values without writing them. Preview and import share the result."""

from dataclasses import dataclass, field
from datetime import tzinfo

from django.utils.text import Truncator

from rowpress.csv_transfer.documents import CsvDocument, SourceColumn, read_document
from rowpress.csv_transfer.errors import LineProblem
from rowpress.csv_transfer.formats import Ambiguity, detect_formats, find_ambiguity
from rowpress.csv_transfer.inference import find_outlier
from rowpress.csv_transfer.mapping import (
    build_new_columns,
    find_mapping_errors,
    match_existing_columns,
)
from rowpress.csv_transfer.options import ImportOptions
from rowpress.tables.column_types import FREE_TEXT_TYPE_NAMES, InvalidValueError
from rowpress.tables.columns import Column
from rowpress.tables.models import Table
from rowpress.tables.text_format import TextFormat
from rowpress.tables.values import CellValue

_MAX_QUOTED_TEXT_LENGTH = 60


@dataclass
class ImportPlan:
    document: CsvDocument
    # The table's columns by source index. A skipped source column has no entry.
    targets: dict[int, Column]
    # Stored values by column name, parallel to `document.lines`.
    rows: list[dict[str, CellValue]]
    mapping_errors: list[str]
    errors: list[LineProblem]
    warnings: list[LineProblem]
    # The first ambiguous text for each option.
    ambiguities: dict[str, Ambiguity] = field(default_factory=dict)

    def find_unanswered_ambiguity(self, options: ImportOptions) -> Ambiguity | None:
        return next(
            (item for item in self.ambiguities.values() if not item.is_answered_by(options)), None
        )


def plan_import(
    content: bytes, options: ImportOptions, time_zone: tzinfo, table: Table | None = None
) -> ImportPlan:
    """Plan an import into `table`, or into a new table if it is None."""
    document = read_document(content, options)
    detected_formats = detect_formats(document.columns)
    text_formats = {
        index: detected_format.complete_with(options, time_zone)
        for index, detected_format in detected_formats.items()
    }
    if table:
        targets = match_existing_columns(document.columns, options.overrides_by_index, table)
    else:
        targets = build_new_columns(document.columns, options.overrides_by_index, text_formats)

    plan = ImportPlan(
        document=document,
        targets=targets,
        rows=[{} for _ in document.lines],
        mapping_errors=find_mapping_errors(list(targets.values()), table),
        errors=list(document.errors),
        warnings=list(document.warnings),
    )
    for source in document.columns:
        if target := targets.get(source.index):
            _convert_column(plan, source, text_formats[source.index])
            if ambiguity := find_ambiguity(
                document, source, target.type, detected_formats[source.index]
            ):
                plan.ambiguities.setdefault(ambiguity.option, ambiguity)
            if table is None and target.type in FREE_TEXT_TYPE_NAMES:
                _warn_of_outlier(plan, source, text_formats[source.index])
    plan.errors.sort()
    return plan


def truncate_text(text: str) -> str:
    return Truncator(text).chars(_MAX_QUOTED_TEXT_LENGTH)


def _convert_column(plan: ImportPlan, source: SourceColumn, text_format: TextFormat) -> None:
    target = plan.targets[source.index]
    # The write path gives an omitted column its default.
    omits_blank_cells = target.required and not target.requires_value
    # parse_text reads "" as NULL, but here it is an escaped empty string: a blank cell is None.
    values_by_text: dict[str | None, CellValue] = (
        {"": ""} if target.type in FREE_TEXT_TYPE_NAMES else {}
    )
    for row, line, text in zip(plan.rows, plan.document.lines, source.texts, strict=True):
        if text is None and omits_blank_cells:
            continue
        try:
            if text not in values_by_text:
                values_by_text[text] = _convert_text(target, text, text_format)
            row[target.name] = values_by_text[text]
        except InvalidValueError as error:
            found_text = f' Found "{truncate_text(text)}".' if text else ""
            plan.errors.append(LineProblem(line, target.describe_error(error) + found_text))


def _convert_text(target: Column, text: str | None, text_format: TextFormat) -> CellValue:
    value = target.parse_text(text, text_format)
    # parse_text applies every rule except `required`.
    return target.validate(None) if value is None else value


def _warn_of_outlier(plan: ImportPlan, source: SourceColumn, text_format: TextFormat) -> None:
    if text := find_outlier(source, text_format):
        name = plan.targets[source.index].name
        message = f'Column "{name}" is imported as text because of "{truncate_text(text)}".'
        plan.warnings.append(LineProblem(plan.document.find_line(source, text), message))
