import pytest
from django.db import transaction

from rowpress.core.tests.concurrency import run_concurrently
from rowpress.databases.revisions import increment_revision, lock_database, record_object_change


@pytest.mark.django_db(transaction=True)
def test_concurrent_writers_get_distinct_revisions(database):
    @transaction.atomic
    def write_revision(index):
        locked_database = lock_database(database.id)
        increment_revision(locked_database)
        return locked_database.revision

    assert sorted(run_concurrently(write_revision, 5)) == [1, 2, 3, 4, 5]


def test_object_change_is_published_with_the_new_revision(database, capture_events):
    with capture_events() as events:
        record_object_change(database, "file", None, "deleted")

    assert events == [
        {
            "type": "object.changed",
            "databaseId": str(database.id),
            "revision": 1,
            "objectType": "file",
            "objectId": None,
            "action": "deleted",
        }
    ]
