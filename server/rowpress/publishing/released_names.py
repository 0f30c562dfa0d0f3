"""A release refers to tables, columns and files by id, so that a rename does not break it."""

import re
from collections.abc import Iterable, Mapping
from typing import Any

from rowpress.databases.models import Database
from rowpress.files.models import FileEntry
from rowpress.files.style_sheets import CSS_MIME_TYPE, rewrite_style_sheet
from rowpress.publishing.errors import ReleaseRefusedError
from rowpress.publishing.models import Release
from rowpress.publishing.protocol import ReleaseContent, ReleasedComponent, ReleasedTable
from rowpress.tables.models import Table

SQL_PATH_LITERAL_PATTERN = re.compile(r"'(/(?:[^'\n]|'')+)'")


def capture_table_names(catalog: Mapping[str, Any]) -> dict[str, ReleasedTable]:
    return {
        table["id"]: {
            "name": table["name"],
            "columns": [(column["id"], column["name"]) for column in table["columns"]],
        }
        for table in catalog["tables"]
    }


def find_query_file_paths(components: Iterable[ReleasedComponent]) -> set[str]:
    """Return the literals that may name a file, as in `COALESCE(photo, '/img/none.png')`."""
    return {
        literal.replace("''", "'")
        for component in components
        for literal in SQL_PATH_LITERAL_PATTERN.findall(component["source"]["sql"] or "")
    }


def capture_file_ids(database: Database, paths: set[str]) -> dict[str, str | None]:
    """Return the ids of the files at `paths`, and of the files that their style sheets name."""
    file_ids: dict[str, str | None] = {}
    # A URL in CSS can spell NUL as %00, which no path has and PostgreSQL refuses.
    while new_paths := {path for path in paths - file_ids.keys() if "\0" not in path}:
        entries = list(database.files.filter(path__in=new_paths))
        file_ids |= dict.fromkeys(new_paths) | {entry.path: str(entry.id) for entry in entries}
        style_sheets = [entry for entry in entries if entry.mime_type == CSS_MIME_TYPE]
        paths = {path for entry in style_sheets for path in _find_named_paths(entry)}
    return file_ids


def link_files_to_releases(database: Database, entries: Iterable[FileEntry]) -> None:
    """Record each entry in the live releases that name its path and have no file for that path."""
    ids_by_path = {entry.path: str(entry.id) for entry in entries}
    for release in database.releases.filter(content__fileIds__has_any_keys=list(ids_by_path)):
        file_ids = release.content["fileIds"]
        new_file_ids = {
            path: ids_by_path[path]
            for path in file_ids.keys() & ids_by_path.keys()
            if not database.files.filter(id=file_ids[path]).exists()
        }
        if new_file_ids:
            file_ids.update(new_file_ids)
            release.save(update_fields=["content"])


def _find_named_paths(style_sheet: FileEntry) -> list[str]:
    result = rewrite_style_sheet(style_sheet, scope="", urls_by_path={})
    match dict(result):
        case {"syntaxError": {"message": message, "line": line}}:
            raise ReleaseRefusedError(f"In the file {style_sheet.path}, line {line}: {message}")
    return result["filePaths"]


def build_release_catalog(release: Release) -> dict[str, Any]:
    """Return the engine's Catalog with the current column types under their released names."""
    content: ReleaseContent = release.content
    database = release.database
    return {
        "tables": [
            _apply_released_names(table, content["tables"][str(table.id)])
            for table in database.tables.filter(id__in=content["tables"])
        ],
        "functions": content["functions"],
        "timeZone": database.time_zone,
        "locale": database.locale,
    }


def _apply_released_names(table: Table, released_table: ReleasedTable) -> dict[str, Any]:
    """Columns added since the release are left out, as they could make a name ambiguous."""
    columns_by_id = {column["id"]: column for column in table.columns}
    columns = [
        {**columns_by_id[column_id], "name": name}
        for column_id, name in released_table["columns"]
        if column_id in columns_by_id
    ]
    return {**table.to_schema(), "name": released_table["name"], "columns": columns}
