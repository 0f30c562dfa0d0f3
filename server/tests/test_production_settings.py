import os
import secrets
import subprocess
import sys

import pytest
from django.conf import settings
from django.utils.module_loading import import_string

PRODUCTION_VARIABLES = {
    "SECRET_KEY": secrets.token_urlsafe(50),
    "DATABASE_URL": "postgres:///rowpress",
    "REDIS_URL": "redis://127.0.0.1",
}


def run_python(*arguments, **variables):
    environment = os.environ | PRODUCTION_VARIABLES | variables
    del environment["DJANGO_SETTINGS_MODULE"]
    return subprocess.run(
        [sys.executable, *arguments],
        cwd=settings.SERVER_DIRECTORY,
        env=environment,
        capture_output=True,
        text=True,
    )


def test_deployment_check_is_clean():
    result = run_python(
        "manage.py",
        "check",
        "--deploy",
        "--fail-level=WARNING",
        "--settings=rowpress.settings.production",
    )

    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize(
    ("module_name", "variable_name"),
    [
        ("rowpress.asgi", "SECRET_KEY"),
        ("rowpress.settings.production", "DATABASE_URL"),
        ("rowpress.settings.production", "REDIS_URL"),
    ],
)
def test_production_refuses_to_start_without_a_required_variable(module_name, variable_name):
    result = run_python("-c", f"import {module_name}", **{variable_name: ""})

    assert variable_name in result.stderr.splitlines()[-1]


@pytest.mark.parametrize("task_name", settings.CELERY_BEAT_SCHEDULE)
def test_scheduled_task_exists(task_name):
    assert import_string(task_name).name == task_name
