from django.urls import path

from rowpress.core.routers import create_router
from rowpress.csv_transfer.views import CsvImportViewSet, ResultExportView, TableExportViewSet

router = create_router()
router.register("csv-imports", CsvImportViewSet)
router.register("tables", TableExportViewSet, basename="table-export")

urlpatterns = [*router.urls, path("csv-exports", ResultExportView.as_view())]
