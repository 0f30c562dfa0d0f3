"""One column of each type, with a valid stored value."""

from rowpress.files.tests.factories import FileEntryFactory
from rowpress.tables.columns import Column
from rowpress.tables.tests.factories import create_table

OPTIONS = {
    "set": {"values": ["hot", "iced", "vegan"]},
    "enum": {"values": ["open", "closed"]},
    "range": {"min": 1, "max": 5, "step": 0.1},
}

VALID_VALUES = {
    "varchar": "Crème brûlée",
    "text": " Line 1\nLine 2 ",
    "int": -12,
    "number": 0.1,
    "date": "2027-03-01",
    "datetime": "2027-06-10T17:30:00Z",
    "bool": False,
    "currency": 1999,
    "set": ["iced", "hot"],
    "enum": "open",
    "url": "https://example.com/menu?day=1",
    "image": "https://example.com/tea.jpg",
    "fsimage": "/img/tea.jpg",
    "range": 1.3,
    "email": "owner@example.com",
    "tel": "+49 (30) 1234-567",
    "file": "/menu.pdf",
}


def build_column(type_name, **fields):
    return Column(
        **{"name": "cell", "type": type_name, "options": OPTIONS.get(type_name, {})} | fields
    )


def create_table_with_every_type(database):
    """Create a table whose columns are named after their types, and the files in VALID_VALUES."""
    FileEntryFactory(database=database, path="/img/tea.jpg", is_image=True)
    FileEntryFactory(database=database, path="/menu.pdf", is_image=False)
    columns = {name: {"type": name, "options": OPTIONS.get(name, {})} for name in VALID_VALUES}
    return create_table(database, "samples", **columns)
