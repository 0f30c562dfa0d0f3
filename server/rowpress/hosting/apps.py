from django.apps import AppConfig


class HostingConfig(AppConfig):
    name = "rowpress.hosting"

    def ready(self) -> None:
        from rowpress.hosting import tasks  # noqa: F401 (the import connects the receiver)
