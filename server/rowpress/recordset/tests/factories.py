from dataclasses import dataclass

from rest_framework.test import APIClient

from rowpress.recordset.keys import create_key
from rowpress.recordset.models import ApiKey


@dataclass
class RecordsetClient:
    api_key: ApiKey | None
    secret: str

    def send_request(self, operation, idempotency_key=None, **fields):
        headers = {"Authorization": f"Bearer {self.secret}"}
        if idempotency_key:
            headers["Idempotency-Key"] = idempotency_key
        return APIClient().post("/recordset", {"operation": operation, **fields}, headers=headers)


def create_recordset_client(database, **fields):
    return RecordsetClient(*create_key(database.id, label="Website", **fields))
