from uuid import uuid4

from channels.layers import get_channel_layer
from django.db import transaction
from django.utils import timezone
from redis import ConnectionError as RedisConnectionError

from rowpress.databases.events import publish_row_changes


def publish_rows(database, row_ids):
    publish_row_changes(
        database, table_id=uuid4(), data_revision=1, row_ids=row_ids, updated_at=timezone.now()
    )


def test_small_write_publishes_one_event_per_row(database, capture_events):
    row_ids = [str(uuid4()) for _ in range(10)]

    with capture_events() as events:
        publish_rows(database, row_ids)

    assert [event["rowId"] for event in events] == row_ids


def test_large_write_publishes_one_event_without_a_row_id(database, capture_events):
    with capture_events() as events:
        publish_rows(database, [uuid4() for _ in range(11)])

    assert [event["rowId"] for event in events] == [None]


def test_rolled_back_write_publishes_nothing(database, capture_events):
    with capture_events() as events, transaction.atomic():
        publish_rows(database, [uuid4()])
        transaction.set_rollback(True)

    assert events == []


def test_channel_layer_failure_does_not_fail_the_request(
    transactional_db, api_client, database, monkeypatch
):
    async def raise_connection_error(group_name, message):
        raise RedisConnectionError

    monkeypatch.setattr(get_channel_layer(), "group_send", raise_connection_error)

    assert api_client.patch(f"/databases/{database.id}", {"name": "Café"}).status_code == 200
