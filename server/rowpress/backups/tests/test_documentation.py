import re

import pytest

from rowpress.backups.tests.support import build_zip, restore_backup
from rowpress.tables.tests.factories import read_values


@pytest.mark.django_db
def test_documented_example_restores(api_client, settings):
    document = (settings.REPOSITORY_DIRECTORY / "docs" / "backups.md").read_text()
    entries = {
        "manifest.json": re.search(r"```json\n(.*?)```", document, re.DOTALL)[1],
        "tables/dishes.jsonl": '{"values": {"name": "Tea", "price": 250}}',
        "components/menu.html": "{{name}}",
    }

    database = restore_backup(api_client, build_zip(entries))

    assert read_values(database.tables.get()) == [{"name": "Tea", "price": 250}]
