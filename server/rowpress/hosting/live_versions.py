"""The only query of a cached page or embed. It makes a write or a withdrawal show at once.

It is plain SQL because the ORM takes longer to generate it than the rest of the view takes to run.
"""

from typing import Any
from uuid import UUID

from django.db import connection
from django.http import Http404

from rowpress.hosting.output_cache import OutputVersion

SITE_SQL = """
    SELECT release_id, revision
    FROM publishing_site JOIN databases_database ON databases_database.id = database_id
    WHERE slug = %s AND release_id IS NOT NULL
"""
EMBED_SQL = """
    SELECT release_id, revision, publishing_component.id
    FROM publishing_component JOIN databases_database ON databases_database.id = database_id
    WHERE embed_key = %s AND release_id IS NOT NULL
"""


def get_site_version(slug: str) -> OutputVersion:
    """Raise Http404 unless the site is published."""
    return OutputVersion(*_get_row_or_404(SITE_SQL, slug))


def get_embed_version(embed_key: str) -> tuple[OutputVersion, UUID]:
    """Return the version and the component's id. Raise Http404 unless it is deployed."""
    release_id, revision, component_id = _get_row_or_404(EMBED_SQL, embed_key)
    return OutputVersion(release_id, revision), component_id


def _get_row_or_404(sql: str, key: str) -> tuple[Any, ...]:
    with connection.cursor() as cursor:
        cursor.execute(sql, [key])
        row: tuple[Any, ...] | None = cursor.fetchone()
    if row is None:
        raise Http404
    return row
