import pytest
from django.db import connection

from rowpress.sandbox.errors import JobError
from rowpress.sandbox.validation import find_invalid_values
from rowpress.tables import custom_validation
from rowpress.tables.custom_types import create_custom_type
from rowpress.tables.errors import InvalidRowsError, InvalidTableError
from rowpress.tables.models import CustomType
from rowpress.tables.schema_changes.migration import MigrationFailedError
from rowpress.tables.tests.factories import change_column, create_table, insert_rows, read_column

POSTCODE = {"name": "postcode", "baseType": "varchar", "validator": r"/^\d{5}$/.test(value)"}


@pytest.fixture
def postcode(database):
    return create_custom_type(
        database, name="postcode", base_type="varchar", validator=POSTCODE["validator"]
    )


@pytest.fixture
def shops(database, postcode):
    return create_table(
        database, "shops", zip={"type": "varchar", "customTypeId": str(postcode.id)}
    )


def test_created_type_is_listed(api_client, database):
    query = {"databaseId": str(database.id)}

    created_type = api_client.post("/types", POSTCODE | query).json()

    assert created_type == POSTCODE | query | {"id": created_type["id"], "inputHtml": ""}
    assert api_client.get("/types", query).json() == [created_type]


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"name": "int"}, "name"),
        ({"name": "PostCode"}, "name"),
        ({"name": "zip", "validator": "value >"}, "validator"),
    ],
)
def test_invalid_type_is_refused_under_its_field(api_client, postcode, fields, expected_field):
    response = api_client.post("/types", POSTCODE | {"databaseId": postcode.database_id} | fields)

    assert list(response.json()["details"]["fields"]) == [expected_field]


def test_101st_type_is_refused_with_the_limit(api_client, database):
    CustomType.objects.bulk_create(
        CustomType(database=database, name=f"t{index}") for index in range(100)
    )

    response = api_client.post("/types", POSTCODE | {"databaseId": database.id})

    assert "100 datatypes" in response.json()["message"]


def test_value_that_passes_the_validator_is_stored(shops):
    insert_rows(shops, [{"zip": "10115"}, {"zip": None}])

    assert read_column(shops, "zip") == ["10115", None]


def test_value_that_fails_the_validator_is_refused(shops):
    with pytest.raises(InvalidRowsError, match='Column "zip" must be a valid postcode') as error:
        insert_rows(shops, [{"zip": "10115"}, {"zip": "1"}])

    assert error.value.cell_errors[0].change_index == 1


def test_validator_timeout_refuses_the_write_with_the_column_name(shops, monkeypatch):
    def time_out(*args, **kwargs):
        raise JobError("Function timed out")

    monkeypatch.setattr(custom_validation, "find_invalid_values", time_out)

    with pytest.raises(InvalidRowsError, match=r'"zip" could not be checked .*Function timed out'):
        insert_rows(shops, [{"zip": "10115"}])


@pytest.mark.django_db(transaction=True)
def test_validator_runs_once_per_write_and_outside_the_transaction(shops, monkeypatch):
    calls = []

    def record_call(database, **arguments):
        calls.append((arguments["values"], connection.in_atomic_block))
        return find_invalid_values(database, **arguments)

    monkeypatch.setattr(custom_validation, "find_invalid_values", record_call)

    insert_rows(shops, [{"zip": "10115"}, {"zip": "10115"}, {"zip": "20095"}])

    assert calls == [(["10115", "20095"], False)]


def test_validator_that_changes_during_a_write_also_applies_to_it(shops, monkeypatch):
    def change_validator_and_validate(database, **arguments):
        CustomType.objects.update(validator="false")
        return find_invalid_values(database, **arguments)

    monkeypatch.setattr(custom_validation, "find_invalid_values", change_validator_and_validate)

    with pytest.raises(InvalidRowsError):
        insert_rows(shops, [{"zip": "10115"}])


def test_default_must_pass_the_validator(database, postcode):
    column = {"type": "varchar", "customTypeId": str(postcode.id), "defaultValue": "none"}

    with pytest.raises(InvalidTableError, match="The default must be a valid postcode"):
        create_table(database, "shops", zip=column)


def test_type_of_another_database_is_refused(other_database, postcode):
    with pytest.raises(InvalidTableError, match="datatype does not exist"):
        create_table(
            other_database, "shops", zip={"type": "varchar", "customTypeId": str(postcode.id)}
        )


def test_giving_a_column_the_type_checks_existing_rows(dishes, tea, postcode):
    with pytest.raises(MigrationFailedError, match="must be a valid postcode"):
        change_column(dishes, "name", custom_type_id=postcode.id)


def test_stricter_validator_is_refused_with_the_failing_rows(api_client, shops, postcode):
    insert_rows(shops, [{"zip": "10115"}, {"zip": "20095"}])

    response = api_client.patch(f"/types/{postcode.id}", {"validator": "value.startsWith('1')"})

    assert [row["value"] for row in response.json()["details"]["failingRows"]] == ["20095"]
    assert CustomType.objects.get().validator == POSTCODE["validator"]


def test_changed_validator_applies_to_later_writes(api_client, shops, postcode):
    api_client.patch(f"/types/{postcode.id}", {"validator": "value.length === 4"})

    insert_rows(shops, [{"zip": "8001"}])

    assert read_column(shops, "zip") == ["8001"]


def test_changed_base_type_converts_the_columns_that_use_it(api_client, shops, postcode):
    insert_rows(shops, [{"zip": "10115"}])

    api_client.patch(f"/types/{postcode.id}", {"baseType": "int"})

    assert read_column(shops, "zip") == [10115]
    assert shops.columns[0]["type"] == "int"


def test_renaming_a_type_does_not_check_existing_rows(api_client, shops, postcode):
    insert_rows(shops, [{"zip": "10115"}])
    CustomType.objects.update(validator="Date.now() < 0")

    assert api_client.patch(f"/types/{postcode.id}", {"name": "zip"}).status_code == 200


def test_type_in_use_cannot_be_deleted(api_client, shops, postcode):
    response = api_client.delete(f"/types/{postcode.id}")

    assert response.status_code == 409
    assert 'Column "zip" of "shops"' in response.json()["message"]


def test_unused_type_can_be_deleted(api_client, postcode):
    assert api_client.delete(f"/types/{postcode.id}").status_code == 204
    assert not CustomType.objects.exists()


@pytest.mark.parametrize(
    ("base_type", "validator", "value", "expected_message"),
    [
        ("currency", "value === 2.5", 250, None),
        ("set", "value.length < 3", ["a", "b"], None),
        ("int", "value", 1, "The expression did not return true."),
        ("email", "true", "owner", "The value must be an e-mail address such as name@example.com."),
    ],
)
def test_sample_value_is_checked(
    api_client, database, base_type, validator, value, expected_message
):
    sample = {
        "databaseId": database.id,
        "baseType": base_type,
        "validator": validator,
        "value": value,
    }

    result = api_client.post("/types/test", sample).json()

    assert result == {"isValid": expected_message is None, "message": expected_message}
