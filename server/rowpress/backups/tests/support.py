import json
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

from django.core.files.uploadedfile import SimpleUploadedFile

from rowpress.databases.models import Database


def post_backup(client, content, **fields):
    body = {"file": SimpleUploadedFile("backup.zip", content), **fields}
    return client.post("/databases/from-backup", body, format="multipart")


def restore_backup(client, content, **fields):
    response = post_backup(client, content, **fields)
    assert response.status_code == 201, response.json()
    return Database.objects.get(id=response.json()["id"])


def download_backup(client, database):
    return client.get(f"/databases/{database.id}/backup").content


def build_zip(entries):
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as zip_file:
        for name, content in entries.items():
            zip_file.writestr(name, content)
    return output.getvalue()


def read_zip(content):
    with ZipFile(BytesIO(content)) as zip_file:
        return {name: zip_file.read(name) for name in zip_file.namelist()}


def build_backup(entries=None, **manifest_fields):
    manifest = {"format": "rowpress-backup", "version": 1, "name": "Restored", **manifest_fields}
    return build_zip({"manifest.json": json.dumps(manifest), **(entries or {})})
