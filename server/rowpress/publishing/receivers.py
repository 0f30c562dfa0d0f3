"""Takes part in schema and file changes, and protects live releases."""

from typing import Any

from django.db.models.signals import post_save
from django.dispatch import receiver

from rowpress.core.errors import ConflictError
from rowpress.databases.models import Database
from rowpress.files.models import Directory, FileEntry
from rowpress.files.signals import FileDependent, directory_moved, file_dependents_requested
from rowpress.publishing.dependents import (
    find_blocking_releases,
    find_broken_drafts,
    find_broken_live_forms,
    find_releases_with_removed_values,
)
from rowpress.publishing.released_names import link_files_to_releases
from rowpress.tables.signals import Dependent, SchemaChange, dependents_requested, schema_changing


@receiver(post_save, sender=FileEntry)
def link_saved_file(instance: FileEntry, **kwargs: Any) -> None:
    link_files_to_releases(instance.database, [instance])


@receiver(directory_moved)
def link_moved_files(directory: Directory, **kwargs: Any) -> None:
    link_files_to_releases(directory.database, directory.get_descendant_files())


@receiver(file_dependents_requested)
def list_file_dependents(
    database: Database, entries: list[FileEntry], **kwargs: Any
) -> list[FileDependent]:
    file_ids = {str(entry.id) for entry in entries}
    releases = database.releases.values_list("content__fileIds", "site__slug", "component__name")
    return [
        FileDependent("site", slug) if slug else FileDependent("component", component_name)
        for ids_by_path, slug, component_name in releases
        if file_ids.intersection(ids_by_path.values())
    ]


@receiver(dependents_requested)
def list_dependents(change: SchemaChange, **kwargs: Any) -> list[Dependent]:
    """Return each affected component and site once, with its most serious reason."""
    dependents = [
        *find_broken_drafts(change),
        *find_releases_with_removed_values(change),
        *find_broken_live_forms(change),
        *find_blocking_releases(change),
    ]
    return list({dependent.id: dependent for dependent in dependents}.values())


@receiver(schema_changing)
def protect_live_releases(change: SchemaChange, **kwargs: Any) -> None:
    if dependent := next(find_blocking_releases(change), None):
        raise ConflictError(dependent.reason, code="used_by_release")


@receiver(schema_changing)
def remove_dropped_form_columns(change: SchemaChange, **kwargs: Any) -> None:
    remaining_ids = {column.id for column in change.new_columns}
    for component in change.table.database.components.filter(form__tableId=str(change.table.id)):
        if component.form and not remaining_ids.issuperset(component.form["columnIds"]):
            column_ids = [item for item in component.form["columnIds"] if item in remaining_ids]
            component.form = {**component.form, "columnIds": column_ids} if column_ids else None
            component.save(update_fields=["form", "updated_at"])
