"""Summarizes an ImportPlan in a response whose size does not depend on the row count."""

from itertools import islice
from typing import Any

from rowpress.csv_transfer.documents import SourceColumn
from rowpress.csv_transfer.errors import MAX_REPORTED_PROBLEM_COUNT
from rowpress.csv_transfer.options import ImportOptions
from rowpress.csv_transfer.planning import ImportPlan, truncate_text
from rowpress.tables.text_format import TextFormat

SAMPLE_VALUE_COUNT = 5


def build_preview(plan: ImportPlan, options: ImportOptions) -> dict[str, Any]:
    """Return the instance that CsvPreviewSerializer serializes."""
    document = plan.document
    is_settled = not plan.mapping_errors and plan.find_unanswered_ambiguity(options) is None
    return {
        "is_unicode": document.encoding != options.code_page,
        "header_line": document.header_line,
        "leading_lines": [
            {"line": record.line, "text": truncate_text(", ".join(filter(None, record.cells)))}
            for record in document.leading_records
        ],
        "columns": [_describe_column(plan, source, is_settled) for source in document.columns],
        "row_count": len(plan.rows),
        "ambiguities": list(plan.ambiguities.values()),
        "mapping_errors": plan.mapping_errors,
        "line_errors": plan.errors[:MAX_REPORTED_PROBLEM_COUNT],
        "failing_line_count": len({error.line for error in plan.errors}),
        "warnings": sorted(plan.warnings)[:MAX_REPORTED_PROBLEM_COUNT],
        "can_import": is_settled and not plan.errors,
    }


def _describe_column(plan: ImportPlan, source: SourceColumn, is_settled: bool) -> dict[str, Any]:
    """A sample is the converted value, or the file's text while no conversion is settled."""
    target = plan.targets.get(source.index)
    samples = (
        target.format_text(row[target.name], TextFormat())
        if target and target.name in row and is_settled
        else text
        for row, text in zip(plan.rows, source.texts, strict=True)
        if text
    )
    return {
        "index": source.index,
        "header": truncate_text(source.header),
        "name": target.name if target else None,
        "type": target.type if target else None,
        "samples": [truncate_text(sample) for sample in islice(samples, SAMPLE_VALUE_COUNT)],
    }
