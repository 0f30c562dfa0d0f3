import json
import re

import pytest
from django.conf import settings

DOCUMENT = (settings.REPOSITORY_DIRECTORY / "docs" / "recordset-api.md").read_text()
JSON_BLOCKS = [json.loads(block) for block in re.findall(r"```json\n(.*?)```", DOCUMENT, re.DOTALL)]
EXAMPLES = list(zip(JSON_BLOCKS[::2], JSON_BLOCKS[1::2], strict=True))


@pytest.mark.django_db
@pytest.mark.parametrize(("body", "expected_response"), EXAMPLES)
def test_example_returns_the_documented_response(write_client, body, expected_response):
    assert write_client.send_request(**body).json() == expected_response
