from urllib.parse import urlsplit

from django.conf import settings
from django.urls import URLPattern, URLResolver, include, path

from rowpress.hosting.embed_views import serve_embed, serve_embed_loader
from rowpress.hosting.file_views import serve_published_file

urlpatterns: list[URLPattern | URLResolver] = [
    path("embed.js", serve_embed_loader),
    path("embeds/<slug:embed_key>", serve_embed),
    path("published-files/<str:token>", serve_published_file),
]

# A HOSTING_BASE_URL without a path has a host of its own, which route_site_hosts handles.
if sites_prefix := urlsplit(settings.HOSTING_BASE_URL).path.lstrip("/"):
    urlpatterns.append(path(sites_prefix, include("rowpress.hosting.site_urls")))
