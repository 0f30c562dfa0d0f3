from typing import Any

from django.dispatch import receiver

from rowpress.core.task_queue import enqueue_on_commit
from rowpress.hosting.tasks import prerender_site
from rowpress.publishing.models import Site
from rowpress.publishing.signals import site_published


@receiver(site_published)
def enqueue_prerendering(site: Site, **kwargs: Any) -> None:
    enqueue_on_commit(prerender_site, site.slug)
