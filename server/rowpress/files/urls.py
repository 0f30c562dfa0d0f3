from typing import get_args

from django.urls import path

from rowpress.core.routers import create_router
from rowpress.files.content_views import serve_signed_file
from rowpress.files.storage import Variant
from rowpress.files.views import DirectoryViewSet, FileViewSet

router = create_router()
router.register("files", FileViewSet)
router.register("directories", DirectoryViewSet)

urlpatterns = router.urls + [
    path(f"stored-files/<uuid:storage_id>/{variant}", serve_signed_file, {"variant": variant})
    for variant in get_args(Variant)
]
