from rowpress.core.routers import create_router
from rowpress.publishing.views import ComponentViewSet, FormHtmlViewSet, SiteViewSet

router = create_router()
router.register("components", ComponentViewSet)
router.register("sites", SiteViewSet)
router.register("tables", FormHtmlViewSet, basename="form-html")

urlpatterns = router.urls
