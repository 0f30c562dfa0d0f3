import pytest

from rowpress.files.tests.factories import FileEntryFactory
from rowpress.tables.column_types import COLUMN_TYPES
from rowpress.tables.tests.factories import create_table, insert_rows, read_column, read_values

VALUES_BY_TYPE = {
    "varchar": ["Crème brûlée", "=1+1", "'=1+1", " padded ", "", "007", 'a "b", c; d', "e\u0301"],
    "text": ["first\r\nsecond\n", "- item\n- item", "p { top: 0; left: 0; }\n" * 20],
    "int": [0, -3, 2**53 - 1],
    "number": [1.234, -12.345, 1e21],
    "date": ["2027-03-04"],
    "datetime": ["2027-06-10T17:30:00Z"],
    "bool": [True, False],
    "currency": [1999, -5, 123_456_700],
    "set": [["a, b", "=c"], ["=c"], []],
    "enum": ["a, b", "=c"],
    "url": ["https://example.com/?a=1,2"],
    "image": ["https://example.com/tea.jpg", "/tea.jpg"],
    "fsimage": ["/tea.jpg"],
    "range": [-1, 1.125],
    "email": ["owner@example.com"],
    "tel": ["+1 555 0100", "030 123456"],
    "file": ["/tea.jpg"],
}
COLUMN_OPTIONS = {"values": ["a, b", "=c"], "min": -1, "max": 2, "step": 0.125}


@pytest.mark.parametrize("type_name", COLUMN_TYPES)
def test_export_imports_back_to_the_same_values(api_client, import_csv, database, type_name):
    FileEntryFactory(database=database, path="/tea.jpg", is_image=True)
    columns = {"id": "int", "value": {"type": type_name, "options": COLUMN_OPTIONS}}
    source = create_table(database, "source", **columns)
    target = create_table(database, "target", **columns)
    rows = [
        {"id": index, "value": value}
        for index, value in enumerate([*VALUES_BY_TYPE[type_name], None])
    ]
    insert_rows(source, rows)

    import_csv(api_client.get(f"/tables/{source.id}/csv").content, tableId=target.id)

    assert read_values(target) == rows


def test_single_column_with_delimiters_imports_back(api_client, import_csv, database):
    table = create_table(database, "notes", note="varchar")
    insert_rows(table, [{"note": "a;b"}, {"note": "c;d"}])

    import_csv(api_client.get(f"/tables/{table.id}/csv").content, tableName="copy")

    assert read_column(database.tables.get(name="copy"), "note") == ["a;b", "c;d"]


@pytest.mark.parametrize("columns", [{"name": "varchar"}, {"stock": "int", "name": "varchar"}])
@pytest.mark.parametrize("names", [[None], [None, "Tea", None, None, "'", None]])
def test_row_of_nulls_imports_back(api_client, import_csv, database, columns, names):
    source = create_table(database, "source", **columns)
    target = create_table(database, "target", **columns)
    insert_rows(source, [{"name": name} for name in names])

    import_csv(api_client.get(f"/tables/{source.id}/csv").content, tableId=target.id)

    assert read_values(target) == read_values(source)


def test_table_export_escapes_formulas_but_not_negative_numbers(viewer_client, database):
    table = create_table(database, "dishes", name="varchar", price="currency")
    insert_rows(table, [{"name": "=1+1", "price": -250}])

    response = viewer_client.get(f"/tables/{table.id}/csv")

    assert response.text == "\ufeffname,price\r\n'=1+1,-2.50\r\n"


def test_export_accepts_a_request_for_text_csv(api_client, database):
    table = create_table(database, "dishes", name="varchar")

    response = api_client.get(f"/tables/{table.id}/csv", headers={"Accept": "text/csv"})

    assert response["Content-Disposition"] == 'attachment; filename="dishes.csv"'


@pytest.mark.parametrize(
    ("type_name", "value", "expected_cell"),
    [
        (None, None, ""),
        (None, "@cmd", "'@cmd"),
        (None, -1.5, "-1.5"),
        (None, True, "true"),
        (None, [1, 2], '"[1,2]"'),
        ("currency", 3.3, "3.30"),
        ("currency", 0.575, "0.575"),
    ],
)
def test_result_export_formats_each_value(viewer_client, database, type_name, value, expected_cell):
    columns = [{"name": "id"}, {"name": "-price", "type": type_name}]

    response = viewer_client.post(
        "/csv-exports", {"databaseId": database.id, "columns": columns, "rows": [[1, value]]}
    )

    assert response.json()["text"] == f"\ufeffid,'-price\r\n1,{expected_cell}\r\n"


def test_result_row_of_the_wrong_length_is_refused(api_client, database):
    body = {"databaseId": database.id, "columns": [{"name": "id"}], "rows": [[1, 2]]}

    assert api_client.post("/csv-exports", body).status_code == 400
