"""The routes of a subdomain of SITES_DOMAIN."""

from django.urls import re_path

from rowpress.hosting.page_views import serve_page_by_subdomain

urlpatterns = [re_path(r"", serve_page_by_subdomain)]

handler500 = "rowpress.hosting.responses.handle_server_error"
