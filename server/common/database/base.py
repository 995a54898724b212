"""Django's PostGIS backend, with a health check that recovers at once from dropped connections.

`CONN_HEALTH_CHECKS` sleeps 1, 2, 4... seconds after each dead connection that it finds, so the
first requests after a PostgreSQL restart would reach the pool's timeout.
"""

from typing import Any

import psycopg
from django.contrib.gis.db.backends.postgis import base


class DatabaseWrapper(base.DatabaseWrapper):
    def get_new_connection(self, conn_params: dict[str, Any]) -> Any:
        connection = super().get_new_connection(conn_params)
        if self.pool is None:
            return connection
        try:
            self.pool.check_connection(connection)
        except psycopg.Error:
            # Whatever closed this connection has most likely closed the idle ones too.
            self.pool.drain()
            self.pool.putconn(connection)
            return super().get_new_connection(conn_params)
        return connection
