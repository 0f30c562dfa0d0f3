from typing import Any

from django.db import transaction

from rowpress.databases.limits import validate_object_limit
from rowpress.databases.models import Database
from rowpress.databases.object_api import convert_duplicate_name_error
from rowpress.databases.revisions import lock_database, record_object_change
from rowpress.publishing.models import Component

MAX_COMPONENT_COUNT = 200


def create_component(database: Database, **fields: Any) -> Component:
    """Create a draft from the data that ComponentSerializer has validated."""
    with convert_duplicate_name_error(), transaction.atomic():
        locked_database = lock_database(database.id)
        validate_object_limit(
            locked_database.components.count() + 1,
            maximum=MAX_COMPONENT_COUNT,
            limit="components",
            plural_noun="components",
        )
        component = Component.objects.create(database=database, **fields)
        record_object_change(locked_database, "component", component.id, "created")
    return component
