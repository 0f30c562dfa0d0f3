import json

import pytest
from django.core.management import CommandError, call_command


@pytest.fixture
def run_command(tmp_path):
    def run_preview(content, *arguments):
        path = tmp_path / "dishes.csv"
        path.write_bytes(content.encode())
        return json.loads(call_command("preview_csv", path, *arguments))

    return run_preview


def test_prints_the_columns_and_converted_rows(run_command):
    assert run_command("dish;price\nCrème brûlée;4,50") == {
        "columns": [{"name": "dish", "type": "varchar"}, {"name": "price", "type": "currency"}],
        "rows": [{"dish": "Crème brûlée", "price": 4.5}],
        "warnings": [],
    }


def test_ambiguous_date_fails_and_names_the_flag(run_command):
    with pytest.raises(CommandError, match=r"Line 2.*--date-order"):
        run_command("added\n03/04/2027")


def test_flag_resolves_an_ambiguous_date(run_command):
    assert run_command("added\n03/04/2027", "--date-order=mdy")["rows"] == [{"added": "2027-03-04"}]


def test_missing_file_fails_with_its_cause(tmp_path):
    with pytest.raises(CommandError, match="No such file"):
        call_command("preview_csv", tmp_path / "missing.csv")
