from django.db import models
from django.db.models.functions import Lower

from rowpress.databases.models import DatabaseObject


class SavedQuery(DatabaseObject):
    name = models.CharField(max_length=64)
    sql = models.TextField()
    is_script = models.BooleanField(default=False)

    class Meta:
        default_related_name = "saved_queries"
        constraints = [
            models.UniqueConstraint("database", Lower("name"), name="unique_saved_query_name")
        ]

    def __str__(self) -> str:
        return self.name


class CustomFunction(DatabaseObject):
    name = models.CharField(max_length=64)
    params = models.JSONField(default=list)
    body = models.TextField()

    class Meta:
        default_related_name = "custom_functions"
        constraints = [
            models.UniqueConstraint("database", Lower("name"), name="unique_custom_function_name")
        ]

    def __str__(self) -> str:
        return self.name
