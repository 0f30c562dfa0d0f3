import codecs
import unicodedata
from pathlib import Path

import pytest

from rowpress.backups.tests.sample_database import (
    CELLS_BY_TYPE,
    describe_content,
    populate_database,
)
from rowpress.backups.tests.support import build_zip, download_backup, read_zip, restore_backup
from rowpress.files.storage import read_content
from rowpress.files.tests.factories import build_image, store_test_file
from rowpress.publishing.releases import publish_site
from rowpress.recordset.keys import create_key
from rowpress.tables.column_types import COLUMN_TYPES

pytestmark = pytest.mark.django_db

VERSION_1_BACKUP = Path(__file__).parent / "fixtures" / "version-1.zip"


@pytest.fixture
def expected_content(database):
    populate_database(database)
    return describe_content(database)


@pytest.fixture
def backup(api_client, database, expected_content):
    """A backup of the sample database, which is then deleted to free its slug."""
    content = download_backup(api_client, database)
    database.delete()
    return content


def test_sample_database_has_every_column_type():
    assert CELLS_BY_TYPE.keys() == COLUMN_TYPES.keys()


def test_backup_restores_to_equal_content(api_client, backup, expected_content):
    assert describe_content(restore_backup(api_client, backup)) == expected_content


def test_version_1_backup_restores_whole(api_client, database, expected_content):
    database.delete()

    restored_database = restore_backup(api_client, VERSION_1_BACKUP.read_bytes())

    assert describe_content(restored_database) == expected_content


def test_backup_rezipped_on_macos_restores(api_client, backup, expected_content):
    entries = {
        unicodedata.normalize("NFD", f"Shop/{name}"): content
        for name, content in read_zip(backup).items()
    }
    entries["__MACOSX/Shop/._manifest.json"] = b"\0\5"

    assert describe_content(restore_backup(api_client, build_zip(entries))) == expected_content


def test_json_saved_on_windows_restores(api_client, backup, expected_content):
    entries = read_zip(backup)
    for name in ["manifest.json", "tables/samples.jsonl"]:
        entries[name] = codecs.BOM_UTF8 + entries[name].replace(b"\n", b"\r\n") + b"\r\n"

    assert describe_content(restore_backup(api_client, build_zip(entries))) == expected_content


def test_photo_restores_byte_for_byte(api_client, database):
    photo = store_test_file(database, "/photo.jpg", build_image("JPEG"))

    restored_database = restore_backup(api_client, download_backup(api_client, database))

    assert read_content(restored_database.files.get()) == read_content(photo)


def test_backup_has_no_keys_or_members(api_client, database):
    api_key, _ = create_key(database.id, label="Website key")

    text = b"".join(read_zip(download_backup(api_client, database)).values()).decode()

    assert not any(value in text for value in [api_key.hash, api_key.label, database.owner.email])


def test_name_in_the_request_replaces_that_of_the_backup(api_client, backup):
    assert restore_backup(api_client, backup, name="Copy").name == "Copy"


def test_site_with_a_taken_slug_becomes_a_draft_at_another(api_client, database, expected_content):
    publish_site(database.sites.get())

    site = restore_backup(api_client, download_backup(api_client, database)).sites.get()

    assert (site.slug[:-4], site.status) == ("my-cafe-", "draft")


def test_value_that_its_validator_no_longer_accepts_restores(
    api_client, database, expected_content
):
    database.custom_types.update(validator="Date.now() < 0")

    restored_database = restore_backup(api_client, download_backup(api_client, database))

    assert restored_database.tables.get(name="dishes").row_count == 1


def test_form_of_a_deleted_table_is_omitted(api_client, database, expected_content):
    database.tables.get(name="dishes").delete()

    restored_database = restore_backup(api_client, download_backup(api_client, database))

    assert restored_database.components.get().form is None
