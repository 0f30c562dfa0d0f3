from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager

from django.db import IntegrityError, transaction

from rowpress.core.errors import ConflictError
from rowpress.databases.limits import validate_object_limit
from rowpress.databases.models import Database
from rowpress.databases.revisions import lock_database, record_object_change
from rowpress.publishing.models import Page, Site

HOME_PATH = "/"
MAX_SITE_COUNT = 20
MAX_PAGE_COUNT = 100


@contextmanager
def convert_duplicate_slug_error() -> Iterator[None]:
    """Slugs are unique across databases, so no database lock can rule out the violation."""
    try:
        yield
    except IntegrityError as error:
        raise ConflictError("Address already in use", code="slug_in_use", field="slug") from error


@transaction.atomic
def create_site(
    database: Database,
    *,
    slug: str,
    css: str = "",
    head_html: str = "",
    pages: Sequence[Mapping[str, str]] = ({"path": HOME_PATH},),
) -> Site:
    """Create a draft from the data that SiteSerializer has validated."""
    locked_database = lock_database(database.id)
    validate_object_limit(
        locked_database.sites.count() + 1,
        maximum=MAX_SITE_COUNT,
        limit="sites",
        plural_noun="sites",
    )
    with convert_duplicate_slug_error():
        site = Site.objects.create(database=database, slug=slug, css=css, head_html=head_html)
    replace_pages(site, pages)
    record_object_change(locked_database, "site", site.id, "created")
    return site


def replace_pages(site: Site, pages: Sequence[Mapping[str, str]]) -> None:
    """Make `pages` the pages of `site`, in that order. A page with a known path keeps its id."""
    site.pages.exclude(path__in=[page["path"] for page in pages]).delete()
    Page.objects.bulk_create(
        [Page(site=site, position=position, **page) for position, page in enumerate(pages)],
        update_conflicts=True,
        unique_fields=["site", "path"],
        update_fields=["position", "title", "html"],
    )
