from django.urls import path

from rowpress.core.routers import create_router
from rowpress.recordset.views.keys import ApiKeyViewSet
from rowpress.recordset.views.recordset import RecordsetView

router = create_router()
router.register("keys", ApiKeyViewSet)

urlpatterns = [path("recordset", RecordsetView.as_view()), *router.urls]
