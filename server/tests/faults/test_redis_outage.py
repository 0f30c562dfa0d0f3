import pytest
from websockets.exceptions import ConnectionClosed

from tests.faults.client import assert_row_count, receive_event
from tests.faults.processes import wait_until

pytestmark = pytest.mark.xdist_group("cluster")

EMAIL = "learner@example.com"


def test_write_succeeds_while_redis_is_down(cluster, clients, table):
    cluster.redis.kill()

    assert clients[0].insert_rows(table, [{"name": "Tea"}]).status_code == 200
    assert_row_count(table, 1)


def test_site_is_published_and_served_while_redis_is_down(cluster, clients, database):
    site = database.sites.create(slug="my-cafe")
    site.pages.create(position=0, path="/", html="Open today")
    cluster.redis.kill()

    clients[0].post(f"/sites/{site.id}/publish")

    assert "Open today" in clients[1].get("/s/my-cafe", follow_redirects=True).text


def test_health_is_degraded_while_redis_is_down(cluster, clients):
    cluster.redis.kill()

    assert clients[0].get("/health").json() == {"status": "degraded"}


def test_sign_in_code_is_sent_while_redis_is_down(cluster, clients):
    cluster.redis.kill()

    clients[0].post("/auth/code", json={"email": EMAIL})

    assert len(cluster.smtp.list_messages(EMAIL)) == 1


def test_open_socket_closes_when_redis_goes_down(cluster, clients):
    with clients[0].open_socket() as (socket, _):
        cluster.redis.kill()

        with pytest.raises(ConnectionClosed):
            receive_event(socket)


def test_reconnected_socket_reports_the_revision_of_a_missed_write(
    cluster, clients, table, database
):
    cluster.redis.kill()
    clients[0].insert_rows(table, [{"name": "Tea"}])
    cluster.redis.restart()

    with clients[1].open_socket() as (_, ready_event):
        assert ready_event["revisions"] == {str(database.id): database.revision + 1}


def test_events_resume_after_redis_restarts(cluster, clients, table):
    clients[0].insert_rows(table, [{"name": "Tea"}])
    cluster.redis.restart()

    with clients[1].open_socket() as (socket, _):
        clients[0].insert_rows(table, [{"name": "Bun"}])

        assert receive_event(socket)["type"] == "row.changed"


def test_worker_resumes_after_redis_restarts(cluster, clients):
    cluster.redis.restart()

    clients[0].post("/auth/code", json={"email": EMAIL})

    assert wait_until(lambda: cluster.smtp.list_messages(EMAIL))
