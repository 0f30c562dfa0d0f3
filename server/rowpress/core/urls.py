from django.urls import path

from rowpress.core.views import HealthView

urlpatterns = [path("health", HealthView.as_view())]
