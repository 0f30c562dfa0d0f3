"""A test's transaction never commits, so on-commit callbacks are lost as in a killed process."""

from datetime import timedelta

import pytest
from django.db import transaction
from django.utils import timezone

from rowpress.files.storage import read_content
from rowpress.files.tasks import delete_orphaned_content
from rowpress.files.tests.factories import build_image, store_test_file


@pytest.fixture
def sweep_later(time_machine):
    def run_task():
        time_machine.move_to(timezone.now() + timedelta(days=2))
        delete_orphaned_content()

    return run_task


@pytest.fixture
def _interrupt_upload(database):
    with transaction.atomic():
        store_test_file(database, "/tea.jpg", build_image())
        transaction.set_rollback(True)


@pytest.mark.usefixtures("_interrupt_upload")
def test_content_of_an_interrupted_upload_is_deleted(sweep_later, list_stored_files):
    sweep_later()

    assert list_stored_files() == []


@pytest.mark.usefixtures("_interrupt_upload")
def test_content_of_an_upload_that_may_still_commit_is_kept(list_stored_files):
    delete_orphaned_content()

    assert len(list_stored_files()) == 2


def test_content_of_an_interrupted_deletion_is_deleted(
    database, sweep_later, list_stored_files, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        entry = store_test_file(database, "/menu.txt")
    entry.delete()

    sweep_later()

    assert list_stored_files() == []


def test_content_of_an_existing_entry_is_kept(database, sweep_later):
    entry = store_test_file(database, "/menu.txt", b"Tea")

    sweep_later()

    assert read_content(entry) == b"Tea"


def test_committed_content_that_this_database_does_not_know_is_kept(
    database, sweep_later, django_capture_on_commit_callbacks
):
    with transaction.atomic():
        with django_capture_on_commit_callbacks(execute=True):
            entry = store_test_file(database, "/menu.txt", b"Tea")
        transaction.set_rollback(True)

    sweep_later()

    assert read_content(entry) == b"Tea"
