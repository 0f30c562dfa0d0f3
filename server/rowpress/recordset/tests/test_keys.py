import pytest
import time_machine
from django.forms.models import model_to_dict

from rowpress.accounts.models import Device
from rowpress.recordset.models import ApiKey
from rowpress.recordset.tests.factories import RecordsetClient
from rowpress.tables.tests.factories import create_table

pytestmark = pytest.mark.django_db


def post_key(api_client, database, **fields):
    return api_client.post("/keys", {"databaseId": str(database.id), **fields})


def test_created_key_reads_rows(api_client, database, dishes):
    client = RecordsetClient(None, post_key(api_client, database).json()["key"])

    assert client.send_request("read", table="dishes").json()["totalRowCount"] == 3


def test_key_has_read_scope_by_default(api_client, database):
    assert post_key(api_client, database).json()["scope"] == "read"


def test_label_defaults_to_the_device_name(api_client, database):
    Device.objects.update(name="Counter phone")

    assert post_key(api_client, database).json()["label"] == "Counter phone"


def test_secret_is_not_stored(api_client, database):
    secret = post_key(api_client, database).json()["key"]

    assert secret not in str(model_to_dict(ApiKey.objects.get()))


def test_list_has_neither_secret_nor_hash(api_client, database, read_client):
    [listed_key] = api_client.get("/keys", {"databaseId": database.id}).json()

    assert not {"key", "hash"} & set(listed_key)


def test_table_of_another_database_is_refused(api_client, database, other_database):
    other_table = create_table(other_database, "secrets", text="text")

    response = post_key(api_client, database, tableIds=[str(other_table.id)])

    assert list(response.json()["details"]["fields"]) == ["tableIds"]


def test_request_records_the_last_use(read_client):
    read_client.send_request("read", table="dishes")

    assert ApiKey.objects.get().last_used_at is not None


def test_revoked_key_returns_401_for_a_cached_read(api_client, read_client):
    read_client.send_request("read", table="dishes")
    api_client.delete(f"/keys/{read_client.api_key.id}")

    response = read_client.send_request("read", table="dishes")

    assert (response.status_code, response.json()["code"]) == (401, "revoked_key")


def test_key_of_a_deleted_database_returns_401(api_client, database, read_client):
    api_client.delete(f"/databases/{database.id}")

    assert read_client.send_request("read", table="dishes").status_code == 401


@pytest.mark.parametrize(
    ("secret", "expected_code"), [("", "missing_key"), ("rp_0", "invalid_key")]
)
def test_missing_or_unknown_key_returns_401(secret, expected_code):
    response = RecordsetClient(None, secret).send_request("read", table="dishes")

    assert (response.status_code, response.json()["code"]) == (401, expected_code)


def test_key_is_not_a_session_token(anonymous_client, write_client):
    headers = {"Authorization": f"Bearer {write_client.secret}"}

    assert anonymous_client.get("/databases", headers=headers).status_code == 401


@time_machine.travel("2027-06-10T12:00:15Z", tick=False)
def test_request_above_the_rate_limit_returns_429(read_client, settings):
    settings.RECORDSET_REQUESTS_PER_MINUTE = 2

    responses = [read_client.send_request("read", table="dishes") for _ in range(3)]

    assert [response.status_code for response in responses] == [200, 200, 429]
    assert responses[-1].headers["Retry-After"] == "45"
