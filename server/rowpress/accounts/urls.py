from django.urls import path

from rowpress.accounts import views
from rowpress.core.routers import create_router

router = create_router()
router.register("devices", views.DeviceViewSet)

urlpatterns = [
    path("auth/code", views.SignInCodeView.as_view()),
    path("auth/session", views.SessionView.as_view()),
    path("auth/signout", views.SignOutView.as_view()),
    path("account", views.AccountView.as_view()),
    *router.urls,
]
