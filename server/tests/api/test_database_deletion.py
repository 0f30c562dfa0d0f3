import pytest
from django.apps import apps
from rest_framework.test import APIClient

from rowpress.publishing.releases import deploy_component, publish_site

CONTENT_APPS = ["tables", "queries", "files", "csv_transfer", "publishing", "recordset"]


@pytest.mark.django_db
@pytest.mark.parametrize("path", ["/databases/{databases}", "/account"])
def test_deletion_leaves_no_content_behind(sample, path):
    deploy_component(sample.database.components.get())
    publish_site(sample.database.sites.get())
    models = [model for label in CONTENT_APPS for model in apps.get_app_config(label).get_models()]

    APIClient(headers=sample.build_headers("owner")).delete(path.format(**sample.values))

    assert [model for model in models if model.objects.exists()] == []
