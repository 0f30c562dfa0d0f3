import shutil
from concurrent.futures import ThreadPoolExecutor

import pytest

from rowpress.tables.tests.factories import create_table
from tests.faults.client import ServerClient
from tests.faults.cluster import Cluster


@pytest.fixture(scope="package")
def shared_cluster(django_db_setup, tmp_path_factory):
    if shutil.which("redis-server") is None:
        pytest.skip("This test needs Redis: redis-server is not on PATH.")
    with Cluster(tmp_path_factory.mktemp("files")) as cluster:
        yield cluster


@pytest.fixture
def cluster(shared_cluster, transactional_db):
    """The cluster, recovered from whatever the previous test did to it."""
    shared_cluster.smtp.is_available = True
    shared_cluster.smtp.refusal_count = 0
    shared_cluster.smtp.messages.clear()
    shared_cluster.start_missing_processes()
    return shared_cluster


@pytest.fixture
def clients(cluster, owner):
    """One client of `owner` for each server process."""
    with (
        ServerClient(cluster.servers[0], owner) as first_client,
        ServerClient(cluster.servers[1], owner) as second_client,
    ):
        yield [first_client, second_client]


@pytest.fixture
def table(cluster, database):
    return create_table(database, "dishes", name="varchar")


@pytest.fixture
def executor():
    with ThreadPoolExecutor() as executor:
        yield executor
