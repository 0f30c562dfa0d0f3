import json
from contextlib import contextmanager
from uuid import uuid4

import pytest
from channels.layers import get_channel_layer
from django.contrib.contenttypes.management import create_contenttypes
from django.core.cache import cache
from django.db.models.signals import post_migrate
from rest_framework.test import APIClient

from rowpress.accounts.tests.factories import UserFactory, create_api_client
from rowpress.databases.models import Role
from rowpress.databases.tests.factories import DatabaseFactory, MembershipFactory

# A sandbox process serves one database id, so a constant id saves starting one for each test.
DATABASE_ID = uuid4()


def pytest_sessionstart():
    """Skip the unused permissions and content types, which every database flush would recreate."""
    post_migrate.disconnect(dispatch_uid="django.contrib.auth.management.create_permissions")
    post_migrate.disconnect(create_contenttypes)


@pytest.fixture(autouse=True)
def _isolate_storage(settings, tmp_path):
    settings.MEDIA_ROOT = str(tmp_path / "files")
    cache.clear()


@pytest.fixture
def owner(db):
    return UserFactory(email="owner@example.com", display_name="Owner")


@pytest.fixture
def database(owner):
    return DatabaseFactory(id=DATABASE_ID, owner=owner, name="Shop")


@pytest.fixture
def other_database(db):
    """A database of which `owner` is not a member."""
    return DatabaseFactory()


@pytest.fixture
def api_client(owner):
    """A client that is signed in as the owner of `database`."""
    return create_api_client(owner)


@pytest.fixture
def editor_client(database):
    return create_api_client(MembershipFactory(database=database, role=Role.EDITOR).user)


@pytest.fixture
def viewer_client(database):
    return create_api_client(MembershipFactory(database=database, role=Role.VIEWER).user)


@pytest.fixture
def anonymous_client(db):
    return APIClient()


@pytest.fixture
def capture_events(django_capture_on_commit_callbacks, monkeypatch):
    """A context manager that runs on-commit callbacks on exit and lists the published events."""

    @contextmanager
    def capture_published_events():
        events = []

        async def record_message(group_name, message):
            events.extend(json.loads(frame) for frame in message.get("frames", []))

        monkeypatch.setattr(get_channel_layer(), "group_send", record_message)
        with django_capture_on_commit_callbacks(execute=True):
            yield events

    return capture_published_events
