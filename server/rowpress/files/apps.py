from importlib import import_module

from django.apps import AppConfig


class FilesConfig(AppConfig):
    name = "rowpress.files"

    def ready(self) -> None:
        import_module("rowpress.files.receivers")
