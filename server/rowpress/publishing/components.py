from typing import Any

from django.db import transaction

from rowpress.core.errors import PlanLimitError
from rowpress.databases.models import Database
from rowpress.databases.object_api import convert_duplicate_name_error
from rowpress.databases.revisions import lock_database, record_object_change
from rowpress.publishing.models import Component

MAX_COMPONENT_COUNT = 200


def create_component(database: Database, **fields: Any) -> Component:
    """Create a draft from the data that ComponentSerializer has validated."""
    with convert_duplicate_name_error(), transaction.atomic():
        locked_database = lock_database(database.id)
        if locked_database.components.count() >= MAX_COMPONENT_COUNT:
            raise PlanLimitError(
                f"A database can have at most {MAX_COMPONENT_COUNT} components.",
                limit="componentCount",
                maximum=MAX_COMPONENT_COUNT,
            )
        component = Component.objects.create(database=database, **fields)
        record_object_change(locked_database, "component", component.id, "created")
    return component
