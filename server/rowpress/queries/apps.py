from importlib import import_module

from django.apps import AppConfig


class QueriesConfig(AppConfig):
    name = "rowpress.queries"

    def ready(self) -> None:
        import_module("rowpress.queries.receivers")
