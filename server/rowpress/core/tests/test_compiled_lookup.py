import pytest
from django.forms import model_to_dict

from rowpress.core.compiled_lookup import CompiledLookup
from rowpress.databases.models import Database
from rowpress.tables.models import Table
from rowpress.tables.tests.factories import create_table

LOOKUP = CompiledLookup(Database.objects.filter(plan="free"), relation="owner", lookups=["name"])


def test_object_and_relation_load_together(database, other_database, django_assert_num_queries):
    result = LOOKUP.find_object(name="Shop")

    with django_assert_num_queries(0):
        assert model_to_dict(result) == model_to_dict(database)
        assert model_to_dict(result.owner) == model_to_dict(database.owner)


def test_json_field_is_decoded(database):
    table = create_table(database, "dishes", name="varchar")

    result = CompiledLookup(Table.objects.all(), lookups=["id"]).find_object(id=table.id)

    assert result.columns == table.columns


def test_each_call_uses_its_own_values(database, other_database):
    assert [LOOKUP.find_object(name="Shop"), LOOKUP.find_object(name=other_database.name)] == [
        database,
        other_database,
    ]


@pytest.mark.parametrize("name", ["Unknown", "' OR ''='", "%s"])
def test_value_without_a_match_returns_none(database, name):
    assert LOOKUP.find_object(name=name) is None
