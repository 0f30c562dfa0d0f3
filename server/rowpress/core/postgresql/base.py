"""Django's PostgreSQL backend, with a health check that needs no round trip."""

import select
from typing import Any

from django.db.backends.postgresql import base
from psycopg import Connection


class DatabaseWrapper(base.DatabaseWrapper):
    def get_new_connection(self, conn_params: dict[str, Any]) -> Any:
        """Discard the pooled connections that PostgreSQL has closed, as it does on a restart."""
        while True:
            connection = super().get_new_connection(conn_params)
            if self.pool is None or not _is_closed_by_server(connection):
                return connection
            connection.close()
            self.pool.putconn(connection)


def _is_closed_by_server(idle_connection: Connection[Any]) -> bool:
    """PostgreSQL sends nothing on an idle connection until it closes it."""
    poller = select.poll()
    poller.register(idle_connection.fileno(), select.POLLIN)
    return bool(poller.poll(0))
