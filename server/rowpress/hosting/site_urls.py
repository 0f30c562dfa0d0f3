"""The routes below HOSTING_BASE_URL."""

from django.urls import re_path

from rowpress.hosting.page_views import serve_page_by_slug

urlpatterns = [re_path(r"^(?P<slug>[\w-]+)(?P<path>/.*)?\Z", serve_page_by_slug)]

handler500 = "rowpress.hosting.responses.handle_server_error"
