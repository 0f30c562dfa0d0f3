import uuid

from django.db import models

from rowpress.databases.models import Database, DatabaseObject
from rowpress.files.paths import MAX_PATH_LENGTH


class FileEntry(DatabaseObject):
    """A stored file. Stored content is immutable: new content gets a new `storage_id`."""

    database = models.ForeignKey(Database, on_delete=models.CASCADE, related_name="files")
    path = models.CharField(max_length=MAX_PATH_LENGTH)
    mime_type = models.CharField(max_length=255)
    size_bytes = models.PositiveIntegerField()
    storage_id = models.UUIDField(unique=True, default=uuid.uuid4)
    is_image = models.BooleanField(default=False)
    is_text = models.BooleanField(default=False)
    width = models.PositiveIntegerField(null=True)
    height = models.PositiveIntegerField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["database", "path"], name="unique_file_path")
        ]

    def __str__(self) -> str:
        return self.path

    @property
    def has_thumbnail(self) -> bool:
        """Only raster images have dimensions and a thumbnail."""
        return self.width is not None


class Directory(DatabaseObject):
    """Every ancestor of a file or directory has a row, except the root."""

    database = models.ForeignKey(Database, on_delete=models.CASCADE, related_name="directories")
    path = models.CharField(max_length=MAX_PATH_LENGTH)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["database", "path"], name="unique_directory_path")
        ]

    def __str__(self) -> str:
        return self.path

    def get_descendant_files(self) -> models.QuerySet[FileEntry]:
        return self.database.files.filter(path__startswith=f"{self.path}/")

    def get_descendant_directories(self) -> models.QuerySet["Directory"]:
        return self.database.directories.filter(path__startswith=f"{self.path}/")
