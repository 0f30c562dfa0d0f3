from django.apps import AppConfig


class FilesConfig(AppConfig):
    name = "rowpress.files"

    def ready(self) -> None:
        from rowpress.files import receivers  # noqa: F401 (the import connects the receivers)
