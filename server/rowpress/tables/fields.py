from typing import Any

import orjson
from django.db import models
from psycopg.types.json import Jsonb


class OrjsonField(models.JSONField[Any]):
    """A JSONField that uses orjson, as coding cells is most of the cost of moving many rows."""

    def from_db_value(self, value: str | None, expression: Any, connection: Any) -> Any:
        return None if value is None else orjson.loads(value)

    def get_db_prep_save(self, value: Any, connection: Any) -> Any:
        if isinstance(value, dict):
            return Jsonb(value, dumps=orjson.dumps)
        return super().get_db_prep_save(value, connection)
