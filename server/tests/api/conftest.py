import pytest
from django.test import override_settings

from rowpress.accounts.tests.factories import UserFactory
from tests.api.sample_data import SampleData, roll_back_changes


@pytest.fixture(scope="module")
def storage_directory(tmp_path_factory):
    return str(tmp_path_factory.mktemp("files"))


@pytest.fixture(scope="module")
def sample(django_db_setup, django_db_blocker, storage_directory):
    """Sample data that is created once per module, in a transaction around its tests."""
    with (
        django_db_blocker.unblock(),
        override_settings(MEDIA_ROOT=storage_directory),
        roll_back_changes(),
    ):
        yield SampleData(UserFactory(), "sample")


@pytest.fixture(autouse=True)
def _use_sample_storage(_isolate_storage, settings, storage_directory):
    settings.MEDIA_ROOT = storage_directory
