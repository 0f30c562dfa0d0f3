from importlib import import_module

from django.apps import AppConfig


class HostingConfig(AppConfig):
    name = "rowpress.hosting"

    def ready(self) -> None:
        import_module("rowpress.hosting.receivers")
