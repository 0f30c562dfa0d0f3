import zipfile
from io import BytesIO

import pytest

from rowpress.core.errors import PlanLimitError
from rowpress.csv_transfer.errors import InvalidCsvError, LineProblem
from rowpress.csv_transfer.tests.support import get_column_values, plan_csv

DISHES_CSV = "dish,size,stock\nCrème brûlée,small,4\nTea,large,12\n"
DISHES = [
    {"dish": "Crème brûlée", "size": "small", "stock": 4},
    {"dish": "Tea", "size": "large", "stock": 12},
]
LAYOUTS = {
    "semicolons": DISHES_CSV.replace(",", ";"),
    "tabs": DISHES_CSV.replace(",", "\t"),
    "pipes": DISHES_CSV.replace(",", "|"),
    "CRLF": DISHES_CSV.replace("\n", "\r\n"),
    "CR": DISHES_CSV.replace("\n", "\r"),
    "padded cells": DISHES_CSV.replace(",", " , "),
    "trailing delimiters": DISHES_CSV.replace("\n", ",,,,\n"),
    "empty rows": DISHES_CSV.replace("\n", "\n\n,,\n"),
    "delimiter declaration": "sep=;\n" + DISHES_CSV.replace(",", ";"),
    "title": "Menu\n" + DISHES_CSV,
    "padded title": "Menu,,\n,,\n" + DISHES_CSV,
    "title with another delimiter": "Menu, summer\n" + DISHES_CSV.replace(",", ";"),
    "metadata block": "Exported,today,\nBy,owner,\n,,\n" + DISHES_CSV,
    "group labels": ",Details,\n" + DISHES_CSV,
    "decomposed accents": DISHES_CSV.replace("è", "e\u0300"),
}


@pytest.mark.parametrize("layout", LAYOUTS)
def test_layout_does_not_change_the_rows(layout):
    assert plan_csv(LAYOUTS[layout]).rows == DISHES


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
def test_semicolon_file_keeps_accents_and_commas(encoding):
    content = "dish;size\nCrème brûlée;0,2 l".encode(encoding)

    assert plan_csv(content).rows == [{"dish": "Crème brûlée", "size": "0,2 l"}]


@pytest.mark.parametrize(
    ("code_page", "text"),
    [("cp1252", "“½” €"), ("cp1250", "Żurek"), ("cp1251", "Чай"), ("cp932", "寿司")],
)
def test_code_page_decodes_a_file_that_is_not_unicode(code_page, text):
    assert get_column_values(plan_csv(f"value\n{text}".encode(code_page), code_page=code_page)) == [
        text
    ]


@pytest.mark.parametrize("text", ["€", "é", "½ § ¶", "😀", "£5", "µ°"])
def test_short_utf8_file_is_not_read_as_windows_1252(text):
    assert plan_csv(f"a\nx{text}").rows == [{"a": f"x{text}"}]


def test_single_column_of_decimal_commas_is_not_split():
    assert get_column_values(plan_csv("value\n4,5\n3,25\n")) == [4.5, 3.25]


@pytest.mark.parametrize("texts", [["Tea, green", "Bun"], ["Bun", "Tea, green"]])
def test_single_column_with_an_unquoted_comma_is_not_split(texts):
    assert get_column_values(plan_csv("\n".join(["value", *texts]))) == texts


def test_short_row_is_padded_with_null():
    assert plan_csv("a,b,c\nx\n").rows == [{"a": "x", "b": None, "c": None}]


def test_row_with_extra_cells_is_an_error():
    plan = plan_csv("a,b\nx,y\nx,y,z\n")

    assert plan.errors == [LineProblem(3, "It has 3 cells, but the header has 2.")]


def test_line_numbers_count_line_breaks_inside_cells():
    assert plan_csv('a,b\n"x\ny",1\n\nz,2\n').document.lines == [2, 5]


def test_header_with_an_unnamed_first_column_is_detected():
    assert plan_csv(",dish\n0,Tea\n").rows == [{"column_1": 0, "dish": "Tea"}]


@pytest.mark.parametrize(
    "content",
    [
        "dish,,note\nTea,hot,new\nBun,cold,2 left\nSoup,hot,new\n",
        "dish,,,size,stock\nTea,hot,green,large,\nBun,cold,plain,small,4\n",
        "dish,,,stock\nTea,hot,green,12\nBun,cold,plain,4\n",
        "dish,stock,\nTea,12,\n\nBun,4,new\nSoup,7,\n",
    ],
)
def test_header_with_unnamed_columns_is_not_skipped(content):
    assert plan_csv(content).document.header_line == 1


def test_skipped_line_that_could_be_the_header_gives_a_warning():
    plan = plan_csv("dish,,stock\nTea,hot,none\nBun,cold,4\n")

    assert [warning.line for warning in plan.warnings] == [1]


def test_header_line_option_overrides_detection():
    assert plan_csv("a,b\nc,d\nx,y\n", header_line=2).rows == [{"c": "x", "d": "y"}]


def test_header_line_0_imports_the_first_line():
    assert plan_csv("Tea,4\n", header_line=0).rows == [{"column_1": "Tea", "column_2": 4}]


def test_skipped_line_is_not_imported():
    assert plan_csv(DISHES_CSV, skipped_lines=[2]).rows == DISHES[1:]


def test_totals_row_gives_a_warning():
    assert plan_csv(DISHES_CSV + "Total,,16\n").warnings == [
        LineProblem(4, "This looks like a row of totals.")
    ]


def test_incomplete_last_row_gives_a_warning():
    assert [warning.line for warning in plan_csv(DISHES_CSV + "Bun,sm").warnings] == [4]


def test_headers_become_valid_unique_names():
    plan = plan_csv("Unit price,E-mail (work),2027,name,Name,#,__proto__\n")

    assert [column.name for column in plan.targets.values()] == [
        "Unit price",
        "E_mail_work",
        "_2027",
        "name",
        "Name_2",
        "column_6",
        "proto",
    ]


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        ("", "The file is empty"),
        (" \n\n", "The file is empty"),
        ('a,b\n1,2\n"3,4\n5,6\n', "Line 3 has a quotation mark"),
        ("dish\nCrème\n".encode("utf-8-sig") + b"Th\xe9\n", "Line 3 has a damaged character"),
        (",".join("x" * 101), "more than 100 columns"),
    ],
)
def test_unreadable_file_is_refused_with_its_cause(content, expected_message):
    with pytest.raises(InvalidCsvError, match=expected_message):
        plan_csv(content)


def test_workbook_is_refused_with_advice_to_save_it_as_csv():
    workbook = BytesIO()
    with zipfile.ZipFile(workbook, "w") as archive:
        archive.writestr(zipfile.ZipInfo("xl/workbook.xml"), "<workbook/>")

    with pytest.raises(InvalidCsvError, match="save it as"):
        plan_csv(workbook.getvalue())


def test_file_above_10000_rows_names_the_limit():
    with pytest.raises(PlanLimitError, match="10,000 rows"):
        plan_csv("value\n" + "x\n" * 10_001)
