import secrets
from datetime import datetime

from django.conf import settings
from django.db import models
from django.db.models.functions import Lower

from rowpress.core.models import UUIDModel
from rowpress.databases.models import DatabaseObject
from rowpress.queries.models import SavedQuery


def generate_embed_key() -> str:
    return secrets.token_hex(12)


class Release(DatabaseObject):
    """An immutable copy of a site's or a component's sources. It exists only while it is live."""

    # A ReleaseContent.
    content = models.JSONField()
    # The hash of each released draft, by the id of its component or site.
    draft_hashes = models.JSONField()
    # The ids of the columns that the release depends on, by table id.
    used_column_ids = models.JSONField()

    class Meta:
        default_related_name = "releases"

    def __str__(self) -> str:
        return str(self.id)


class RenderFailure(models.Model):
    """The errors of the latest rendering of one page, or of an embed if `page_path` is empty."""

    release = models.ForeignKey(Release, models.CASCADE, related_name="render_failures")
    page_path = models.CharField(max_length=200, blank=True)
    # A list of RenderProblem.
    errors = models.JSONField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["release", "page_path"], name="unique_render_failure")
        ]

    def __str__(self) -> str:
        return f"{self.release_id}{self.page_path}"


class ComponentOrigin(models.TextChoices):
    USER = "user"
    IMPORTED = "imported"


class ComponentStatus(models.TextChoices):
    DRAFT = "draft"
    DEPLOYED = "deployed"


class Component(DatabaseObject):
    name = models.CharField(max_length=60)
    html = models.TextField(blank=True)
    css = models.TextField(blank=True)
    js = models.TextField(blank=True)
    query = models.ForeignKey(SavedQuery, models.SET_NULL, null=True, blank=True)
    # A FormDeclaration.
    form = models.JSONField(null=True, blank=True)
    source = models.CharField(max_length=10, choices=ComponentOrigin, default=ComponentOrigin.USER)
    embed_key = models.CharField(
        max_length=24, unique=True, default=generate_embed_key, editable=False
    )
    release = models.OneToOneField(Release, models.SET_NULL, null=True, related_name="component")

    class Meta:
        default_related_name = "components"
        ordering = [Lower("name")]
        constraints = [
            models.UniqueConstraint("database", Lower("name"), name="unique_component_name")
        ]

    def __str__(self) -> str:
        return self.name

    @property
    def status(self) -> ComponentStatus:
        return ComponentStatus.DEPLOYED if self.release_id else ComponentStatus.DRAFT

    @property
    def deployed_at(self) -> datetime | None:
        return self.release.created_at if self.release else None

    @property
    def snippet(self) -> str:
        loader_url = f"{settings.PUBLIC_BASE_URL}/embed.js"
        return f'<script async src="{loader_url}" data-embed-key="{self.embed_key}"></script>'


class SiteStatus(models.TextChoices):
    DRAFT = "draft"
    PUBLISHED = "published"


class Site(DatabaseObject):
    slug = models.CharField(max_length=30, unique=True)
    css = models.TextField(blank=True)
    head_html = models.TextField(blank=True)
    release = models.OneToOneField(Release, models.SET_NULL, null=True, related_name="site")

    class Meta:
        default_related_name = "sites"
        ordering = ["slug"]

    def __str__(self) -> str:
        return self.slug

    @property
    def status(self) -> SiteStatus:
        return SiteStatus.PUBLISHED if self.release_id else SiteStatus.DRAFT

    @property
    def published_at(self) -> datetime | None:
        return self.release.created_at if self.release else None

    @property
    def url(self) -> str:
        return f"{settings.HOSTING_BASE_URL}{self.slug}"


class Page(UUIDModel):
    site = models.ForeignKey(Site, models.CASCADE, related_name="pages")
    position = models.PositiveSmallIntegerField()
    # Starts with a slash and, except for the home page, does not end with one.
    path = models.CharField(max_length=200)
    title = models.CharField(max_length=200, blank=True)
    html = models.TextField(blank=True)

    class Meta:
        ordering = ["position"]
        constraints = [models.UniqueConstraint(fields=["site", "path"], name="unique_page_path")]

    def __str__(self) -> str:
        return self.path
