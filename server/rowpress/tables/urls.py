from django.urls import path

from rowpress.core.routers import create_router
from rowpress.tables.views.custom_types import CustomTypeViewSet
from rowpress.tables.views.rows import BatchView, RowPageView, RowView, UndoView
from rowpress.tables.views.tables import TableViewSet

router = create_router()
router.register("tables", TableViewSet)
router.register("types", CustomTypeViewSet)

urlpatterns = [
    path("databases/<uuid:pk>/tables/<uuid:table_id>/rows", RowPageView.as_view()),
    path("databases/<uuid:pk>/tables/<uuid:table_id>/rows/<uuid:row_id>", RowView.as_view()),
    path("databases/<uuid:pk>/batch", BatchView.as_view()),
    path("databases/<uuid:pk>/operations/<uuid:operation_id>/undo", UndoView.as_view()),
    *router.urls,
]
