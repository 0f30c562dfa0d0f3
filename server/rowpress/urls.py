from django.urls import include, path

urlpatterns = [
    path("", include("rowpress.hosting.urls")),
    path("", include("rowpress.recordset.urls")),
    path("", include("rowpress.tables.urls")),
    path("", include("rowpress.accounts.urls")),
    path("", include("rowpress.databases.urls")),
    path("", include("rowpress.queries.urls")),
    path("", include("rowpress.files.urls")),
    path("", include("rowpress.csv_transfer.urls")),
    path("", include("rowpress.publishing.urls")),
    path("", include("rowpress.backups.urls")),
    path("", include("rowpress.core.urls")),
]

handler400 = "rowpress.core.exception_handler.handle_bad_request"
handler404 = "rowpress.core.exception_handler.handle_unknown_route"
handler500 = "rowpress.core.exception_handler.handle_server_error"
