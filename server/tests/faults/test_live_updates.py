"""Events travel between two server processes through Redis."""

import pytest
from websockets.exceptions import ConnectionClosed

from rowpress.databases.tests.factories import MembershipFactory
from rowpress.live.serializers import RowChangedEventSerializer
from tests.faults.client import ServerClient, build_insert_batch, receive_event

pytestmark = pytest.mark.xdist_group("cluster")


@pytest.mark.parametrize(("writer_index", "reader_index"), [(0, 1), (1, 0)])
def test_row_change_reaches_the_other_process(clients, table, writer_index, reader_index):
    batch = build_insert_batch(table, [{"name": "Tea"}])

    with clients[reader_index].open_socket() as (socket, _):
        clients[writer_index].post_batch(table, batch)
        event = receive_event(socket)

    assert event.keys() == RowChangedEventSerializer().fields.keys()
    assert (event["rowId"], event["batchId"]) == (batch["changes"][0]["rowId"], batch["batchId"])


def test_revocation_reaches_the_other_process(cluster, clients, database):
    membership = MembershipFactory(database=database)

    with ServerClient(cluster.servers[1], membership.user).open_socket() as (socket, _):
        clients[0].delete(f"/members/{membership.id}")

        assert receive_event(socket) == {"type": "access.changed", "revisions": {}}


def test_sign_out_closes_the_socket_on_the_other_process(clients):
    with clients[1].open_socket() as (socket, _):
        clients[0].post("/auth/signout", headers=clients[1].headers)

        with pytest.raises(ConnectionClosed, match="4401"):
            receive_event(socket)
