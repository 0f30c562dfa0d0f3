import pytest
from hypothesis import given, settings, strategies

from rowpress.csv_transfer.escaping import escape_cell, unescape_cell


@pytest.mark.parametrize(
    ("text", "expected_cell"),
    [
        ("=1+1", "'=1+1"),
        ("+1 555 0100", "'+1 555 0100"),
        ("-A1", "'-A1"),
        ("@SUM(A1)", "'@SUM(A1)"),
        ("\t=1+1", "'\t=1+1'"),
        ("note;=1+1", "note;'=1+1"),
        ("note\n=1+1", "note\n'=1+1"),
    ],
)
def test_formula_is_escaped(text, expected_cell):
    assert escape_cell(text) == expected_cell


@pytest.mark.parametrize("text", ["Tea", "'s-Hertogenbosch", "'quoted'", "1 + 1 = 2"])
def test_ordinary_text_is_not_escaped(text):
    assert escape_cell(text) == text


@settings(derandomize=True, deadline=None, max_examples=500)
@given(strategies.text(alphabet="'\"=-; \t\ne\u0301", max_size=6))
def test_unescape_inverts_escape(text):
    assert unescape_cell(escape_cell(text)) == text
