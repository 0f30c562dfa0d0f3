from rowpress.core.routers import create_router
from rowpress.queries.views import CustomFunctionViewSet, SavedQueryViewSet

router = create_router()
router.register("queries", SavedQueryViewSet)
router.register("functions", CustomFunctionViewSet)

urlpatterns = router.urls
