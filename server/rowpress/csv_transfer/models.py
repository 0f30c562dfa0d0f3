from django.db import models

from rowpress.databases.models import DatabaseObject


class CsvImport(DatabaseObject):
    """An uploaded file, kept so that it crosses the network once for any number of previews.

    Its id is also the batch id and the operation id of the import.
    """

    content = models.BinaryField()

    def __str__(self) -> str:
        return str(self.id)
