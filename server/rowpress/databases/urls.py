from django.urls import path

from rowpress.core.routers import create_router
from rowpress.databases import views

router = create_router()
router.register("databases", views.DatabaseViewSet)
router.register("members", views.MemberViewSet, basename="member")
router.register("invitations", views.InvitationViewSet, basename="invitation")

urlpatterns = [
    path("time-zones", views.list_time_zones),
    path("locales", views.list_locales),
    *router.urls,
]
