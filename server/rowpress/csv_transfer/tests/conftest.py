import pytest
from django.core.files.uploadedfile import SimpleUploadedFile


@pytest.fixture
def post_csv(api_client, database):
    def post_file(content, file_name="dishes.csv"):
        file = SimpleUploadedFile(
            file_name, content.encode() if isinstance(content, str) else content
        )
        return api_client.post(
            "/csv-imports", {"databaseId": database.id, "file": file}, format="multipart"
        )

    return post_file


@pytest.fixture
def create_import_url(post_csv):
    return lambda content: f"/csv-imports/{post_csv(content).json()['id']}"


@pytest.fixture
def preview_csv(api_client, create_import_url):
    return lambda content, **options: api_client.post(
        f"{create_import_url(content)}/preview", options
    ).json()


@pytest.fixture
def import_csv(api_client, create_import_url):
    return lambda content, **options: api_client.post(
        f"{create_import_url(content)}/commit", options
    )
