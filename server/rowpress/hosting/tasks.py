from contextlib import suppress

from celery import shared_task
from django.http import Http404

from rowpress.hosting.pages import get_page_output, get_site_version
from rowpress.hosting.rendering import load_release


@shared_task
def prerender_site(slug: str) -> None:
    """Fill the cache with the site's pages, unless it has been unpublished in the meantime."""
    with suppress(Http404):
        version = get_site_version(slug)
        for path in load_release(version.release_id).content["site"]["pages"]:
            get_page_output(version, slug, path)
