from django.apps import AppConfig

from rowpress.accounts.signals import account_deleting


class DatabasesConfig(AppConfig):
    name = "rowpress.databases"

    def ready(self) -> None:
        from rowpress.databases.lifecycle import remove_user_from_databases

        account_deleting.connect(remove_user_from_databases)
