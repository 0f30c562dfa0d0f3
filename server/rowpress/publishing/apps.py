from importlib import import_module

from django.apps import AppConfig


class PublishingConfig(AppConfig):
    name = "rowpress.publishing"

    def ready(self) -> None:
        import_module("rowpress.publishing.receivers")
