import pytest

from rowpress.core.errors import ConflictError
from rowpress.files.tests.factories import FileEntryFactory
from rowpress.tables.errors import InvalidRowsError
from rowpress.tables.file_cells import (
    FileUse,
    clear_file_paths,
    count_file_uses,
    rewrite_file_paths,
)
from rowpress.tables.history.undo import undo_operation
from rowpress.tables.snapshots import build_snapshot
from rowpress.tables.tests.factories import (
    change_column,
    create_table,
    delete_row,
    insert_rows,
    read_column,
    read_values,
)


@pytest.fixture
def photos(database):
    FileEntryFactory(database=database, path="/tea.jpg", is_image=True)
    FileEntryFactory(database=database, path="/img/tea.jpg", is_image=True)
    FileEntryFactory(database=database, path="/menu.pdf", is_image=False)
    return create_table(database, "photos", photo="fsimage", cover="image", caption="varchar")


@pytest.mark.parametrize("column_name", ["photo", "cover"])
@pytest.mark.parametrize(
    ("path", "expected_rule"),
    [("/missing.jpg", "must be an uploaded file"), ("/menu.pdf", "must be an image")],
)
def test_image_cell_needs_an_existing_image(photos, column_name, path, expected_rule):
    with pytest.raises(InvalidRowsError, match=expected_rule):
        insert_rows(photos, [{column_name: path}])


def test_file_of_another_database_is_refused(photos, other_database):
    FileEntryFactory(database=other_database, path="/other.jpg", is_image=True)

    with pytest.raises(InvalidRowsError, match="must be an uploaded file"):
        insert_rows(photos, [{"photo": "/other.jpg"}])


def test_uses_count_each_row_once_and_ignore_text_columns(database, photos):
    insert_rows(photos, [{"photo": "/tea.jpg", "cover": "/tea.jpg"}, {"caption": "/tea.jpg"}])

    assert count_file_uses(database, ["/tea.jpg"]) == [FileUse(photos.id, "photos", 1)]


def test_rewrite_changes_file_cells_only(database, photos):
    insert_rows(photos, [{"photo": "/tea.jpg", "caption": "/tea.jpg"}])

    rewrite_file_paths(database, {"/tea.jpg": "/img/tea.jpg"})

    assert read_values(photos) == [{"photo": "/img/tea.jpg", "cover": None, "caption": "/tea.jpg"}]


def test_rewrite_changes_defaults(database, photos):
    change_column(photos, "photo", default_value="/tea.jpg")

    rewrite_file_paths(database, {"/tea.jpg": "/img/tea.jpg"})

    assert insert_rows(photos, [{}])[0]["values"]["photo"] == "/img/tea.jpg"


def test_rewritten_row_is_in_the_next_delta(database, photos):
    [row] = insert_rows(photos, [{"photo": "/tea.jpg"}])

    rewrite_file_paths(database, {"/tea.jpg": "/img/tea.jpg"})

    delta = build_snapshot(photos, row["revision"])
    assert (delta["isDelta"], delta["rows"][0][2]) == (True, "/img/tea.jpg")


@pytest.mark.parametrize("new_path", ["/img/tea.jpg", None])
def test_restored_row_follows_a_file_that_was_moved_or_deleted(database, owner, photos, new_path):
    result = delete_row(photos, insert_rows(photos, [{"photo": "/tea.jpg"}])[0])
    rewrite_file_paths(database, {"/tea.jpg": new_path})

    undo_operation(database, result.operation_id, author=owner)

    assert read_column(photos, "photo") == [new_path]


def test_clearing_a_path_empties_its_cells(database, photos):
    insert_rows(photos, [{"photo": "/tea.jpg"}, {"photo": "/img/tea.jpg"}])

    clear_file_paths(database, ["/tea.jpg"])

    assert read_column(photos, "photo") == [None, "/img/tea.jpg"]


def test_clearing_a_path_in_a_required_column_is_refused(database, photos):
    insert_rows(photos, [{"photo": "/tea.jpg"}])
    change_column(photos, "photo", required=True)

    with pytest.raises(ConflictError, match='required column "photo" of "photos"'):
        clear_file_paths(database, ["/tea.jpg"])
