from rest_framework import serializers

from rowpress.core.serializers import CamelCaseSerializer, validate_data


class SampleSerializer(CamelCaseSerializer):
    table_name = serializers.CharField()
    row_values = serializers.JSONField(required=False)
    name_length = serializers.SerializerMethodField()

    def validate_table_name(self, table_name):
        return table_name.lower()

    def get_name_length(self, instance):
        return len(instance["table_name"])


def test_output_converts_field_names_but_not_json_keys():
    data = SampleSerializer({"table_name": "menu", "row_values": {"unit_price": 1}}).data

    assert data == {"tableName": "menu", "rowValues": {"unit_price": 1}, "nameLength": 4}


def test_input_converts_field_names_but_not_json_keys():
    data = validate_data(SampleSerializer, {"tableName": "menu", "rowValues": {"unitPrice": 1}})

    assert data == {"table_name": "menu", "row_values": {"unitPrice": 1}}


def test_snake_case_validator_method_runs():
    assert validate_data(SampleSerializer, {"tableName": "MENU"}) == {"table_name": "menu"}
