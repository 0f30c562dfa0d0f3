import json
from datetime import UTC
from pathlib import Path
from typing import Any, get_args

import inflection
from django.core.management.base import BaseCommand, CommandError, CommandParser

from rowpress.core.errors import ApiError
from rowpress.csv_transfer.options import CODE_PAGES, DEFAULT_CODE_PAGE, ImportOptions
from rowpress.csv_transfer.planning import ImportPlan, plan_import
from rowpress.files.uploads import validate_file_size
from rowpress.tables.text_format import DateOrder, DecimalSeparator


class Command(BaseCommand):
    help = "Print the inferred columns and the converted rows of a CSV file as JSON."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("file", type=Path)
        parser.add_argument("--date-order", choices=get_args(DateOrder))
        parser.add_argument("--decimal-separator", choices=get_args(DecimalSeparator))
        parser.add_argument("--header-line", type=int, help="0 for a file without a header.")
        parser.add_argument(
            "--code-page",
            choices=CODE_PAGES,
            default=DEFAULT_CODE_PAGE,
            help="The encoding of a file that is not Unicode.",
        )

    def handle(self, *args: Any, file: Path, **arguments: Any) -> str:
        options = ImportOptions(
            code_page=arguments["code_page"],
            header_line=arguments["header_line"],
            date_order=arguments["date_order"],
            decimal_separator=arguments["decimal_separator"],
        )
        try:
            validate_file_size(file.stat().st_size)
            plan = plan_import(file.read_bytes(), options, UTC)
        except (ApiError, OSError) as error:
            raise CommandError(str(error)) from error

        if ambiguity := plan.find_unanswered_ambiguity(options):
            flag = inflection.dasherize(inflection.underscore(ambiguity.option))
            answers = " or ".join(f'"{reading.answer}"' for reading in ambiguity.readings)
            raise CommandError(f"Ambiguous value. {ambiguity} Pass --{flag} with {answers}.")
        if plan.errors:
            raise CommandError("\n".join(str(error) for error in plan.errors))
        return json.dumps(_describe_plan(plan), ensure_ascii=False, indent=2)


def _describe_plan(plan: ImportPlan) -> dict[str, Any]:
    columns = plan.targets.values()
    return {
        "columns": [{"name": column.name, "type": column.type} for column in columns],
        "rows": [
            {column.name: column.to_user_value(row[column.name]) for column in columns}
            for row in plan.rows
        ],
        "warnings": [str(warning) for warning in sorted(plan.warnings)],
    }
