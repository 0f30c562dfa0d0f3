"""A starter template is an unpacked backup in server/starter_templates/."""

from typing import Any

from django.conf import settings
from django.utils.text import slugify

from rowpress.accounts.models import User
from rowpress.backups.archive import open_directory_archive
from rowpress.backups.manifest import read_manifest
from rowpress.backups.restore import MAX_SLUG_STEM_LENGTH, restore_database
from rowpress.databases.models import Database

TEMPLATE_NAMES = ["cafe", "catalogue", "tutorial"]
MIN_SLUG_LENGTH = 3


def create_from_template(owner: User, *, template: str, name: str, **fields: Any) -> Database:
    """The site's slug is derived from `name`, if that has enough Latin letters or digits."""
    archive = open_directory_archive(settings.SERVER_DIRECTORY / "starter_templates" / template)
    manifest = read_manifest(archive)
    slug = slugify(name.replace("_", " "))[:MAX_SLUG_STEM_LENGTH].strip("-")
    if len(slug) >= MIN_SLUG_LENGTH:
        for site in manifest["sites"]:
            site["slug"] = slug
    return restore_database(owner, archive, manifest, name=name, **fields)
