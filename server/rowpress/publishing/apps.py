from django.apps import AppConfig


class PublishingConfig(AppConfig):
    name = "rowpress.publishing"

    def ready(self) -> None:
        from rowpress.publishing import dependents  # noqa: F401 (the import connects the receivers)
