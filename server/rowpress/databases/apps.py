from importlib import import_module

from django.apps import AppConfig


class DatabasesConfig(AppConfig):
    name = "rowpress.databases"

    def ready(self) -> None:
        import_module("rowpress.databases.receivers")
