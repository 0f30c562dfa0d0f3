from dataclasses import dataclass
from pathlib import PurePosixPath
from uuid import UUID, uuid5
from zoneinfo import ZoneInfo

from rowpress.accounts.models import User
from rowpress.core.errors import InvalidRequestError
from rowpress.csv_transfer.errors import FailingLinesError, InvalidMappingError, LineProblem
from rowpress.csv_transfer.models import CsvImport
from rowpress.csv_transfer.naming import derive_name
from rowpress.csv_transfer.options import ImportOptions
from rowpress.csv_transfer.planning import ImportPlan, plan_import
from rowpress.databases.limits import validate_row_limit
from rowpress.databases.models import Database
from rowpress.files.uploads import validate_file_size
from rowpress.tables.definitions import build_table
from rowpress.tables.errors import InvalidRowsError
from rowpress.tables.models import ChangeSource, Table
from rowpress.tables.writes import Change, WriteResult, find_batch_result, write_rows

MAX_KEPT_UPLOAD_COUNT = 10


@dataclass(frozen=True)
class ImportRequest:
    csv_import: CsvImport
    options: ImportOptions
    # None imports into a new table.
    table: Table | None


@dataclass(frozen=True)
class ImportResult:
    table_id: UUID
    operation_id: UUID
    row_count: int


def create_import(database: Database, content: bytes) -> CsvImport:
    """Store `content`, and delete the uploads of `database` beyond MAX_KEPT_UPLOAD_COUNT."""
    validate_file_size(len(content))
    csv_import = CsvImport.objects.create(database=database, content=content)
    uploads = CsvImport.objects.filter(database=database).order_by("-created_at")
    CsvImport.objects.filter(id__in=uploads.values("id")[MAX_KEPT_UPLOAD_COUNT:]).delete()
    return csv_import


def suggest_table_name(database: Database, file_name: str) -> str:
    used_names = list(database.tables.values_list("name", flat=True))
    # A name without spaces needs no quoting in SQL.
    return derive_name(
        PurePosixPath(file_name).stem.lower().replace(" ", "_"), "imported", used_names
    )


def prepare_import(request: ImportRequest) -> ImportPlan:
    database = request.csv_import.database
    content = bytes(request.csv_import.content)
    plan = plan_import(content, request.options, ZoneInfo(database.time_zone), request.table)
    validate_row_limit(database, len(plan.rows))
    return plan


def commit_import(request: ImportRequest, author: User, new_table_name: str) -> ImportResult:
    """Write all rows or none. A repeated call returns the first result and writes nothing."""
    csv_import = request.csv_import
    result = find_batch_result(csv_import.database, csv_import.id)
    if result is None:
        plan = prepare_import(request)
        _validate_plan(plan, request.options)
        result = _write_plan(request, plan, author, new_table_name)
        CsvImport.objects.filter(id=csv_import.id).update(content=b"")

    # A write of no rows lists no table.
    table_id = UUID(result.tables[0]["tableId"]) if result.tables else _get_table_id(request)
    return ImportResult(table_id, result.operation_id, result.affected_row_count)


def _get_table_id(request: ImportRequest) -> UUID:
    return request.table.id if request.table else uuid5(request.csv_import.id, "table")


def _validate_plan(plan: ImportPlan, options: ImportOptions) -> None:
    if plan.mapping_errors:
        raise InvalidMappingError(plan.mapping_errors[0])
    if ambiguity := plan.find_unanswered_ambiguity(options):
        raise InvalidRequestError(str(ambiguity), code="ambiguous_format", field=ambiguity.option)
    if plan.errors:
        raise FailingLinesError(plan.errors)


def _write_plan(
    request: ImportRequest, plan: ImportPlan, author: User, new_table_name: str
) -> WriteResult:
    csv_import = request.csv_import
    table = request.table or build_table(
        csv_import.database,
        id=_get_table_id(request),
        name=new_table_name,
        columns=list(plan.targets.values()),
    )
    changes = [
        Change("insert", table.id, values=row, table_version=table.version) for row in plan.rows
    ]
    try:
        return write_rows(
            csv_import.database,
            changes,
            author=author,
            source=ChangeSource.CSV,
            batch_id=csv_import.id,
            operation_id=csv_import.id,
            new_tables=[] if request.table else [table],
            return_rows=False,
        )
    except InvalidRowsError as error:
        lines = plan.document.lines
        raise FailingLinesError(
            [LineProblem(lines[cell.change_index], cell.message) for cell in error.cell_errors]
        ) from error
