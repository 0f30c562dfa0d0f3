"""Signed URLs through which visitors load a file for as long as one release is live."""

from collections.abc import Mapping
from typing import NamedTuple
from uuid import UUID

from django.conf import settings
from django.core.signing import BadSignature, Signer
from django.http import Http404
from django.shortcuts import get_object_or_404

from rowpress.files.models import FileEntry
from rowpress.publishing.models import Release


class FileUrls(NamedTuple):
    by_current_path: Mapping[str, str]
    # The files that the released sources name, under the paths that they had at that time.
    by_released_path: Mapping[str, str]


def sign_file_urls(release: Release) -> FileUrls:
    """Return the URL of every file. A visitor learns only those that the renderer prints."""
    signer = _create_signer()
    file_ids = dict(release.database.files.values_list("path", "id"))
    urls_by_id = {
        str(file_id): f"{settings.PUBLIC_BASE_URL}/published-files/"
        + signer.sign(f"{release.id.hex}.{file_id.hex}")
        for file_id in file_ids.values()
    }
    return FileUrls(
        by_current_path={path: urls_by_id[str(file_id)] for path, file_id in file_ids.items()},
        by_released_path={
            path: urls_by_id[file_id]
            for path, file_id in release.content["fileIds"].items()
            if file_id in urls_by_id
        },
    )


def resolve_file_token(token: str) -> tuple[FileEntry, UUID]:
    """Return the file and the id of the live release that `token` names, or raise Http404."""
    try:
        release_id, file_id = _create_signer().unsign(token).split(".")
    except BadSignature as error:
        raise Http404 from error
    entries = FileEntry.objects.select_related("database")
    return get_object_or_404(entries, id=file_id, database__releases=release_id), UUID(release_id)


def _create_signer() -> Signer:
    return Signer(salt="rowpress.hosting.files", sep=".")
