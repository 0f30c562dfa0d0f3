from contextlib import suppress
from typing import Any

from celery import shared_task
from django.dispatch import receiver
from django.http import Http404

from rowpress.core.task_queue import enqueue_on_commit
from rowpress.hosting.pages import get_page_output, get_site_version
from rowpress.hosting.rendering import load_release
from rowpress.publishing.models import Site
from rowpress.publishing.signals import site_published


@shared_task
def prerender_site(slug: str) -> None:
    """Fill the cache with the site's pages, unless it has been unpublished in the meantime."""
    with suppress(Http404):
        version = get_site_version(slug)
        for path in load_release(version.release_id).content["site"]["pages"]:
            get_page_output(version, slug, path)


@receiver(site_published)
def enqueue_prerendering(site: Site, **kwargs: Any) -> None:
    enqueue_on_commit(prerender_site, site.slug)
