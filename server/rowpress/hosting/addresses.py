"""Where sites are served: under HOSTING_BASE_URL, or each on a subdomain of SITES_DOMAIN."""

from urllib.parse import urlsplit

from django.conf import settings
from django.http import HttpRequest
from django.http.request import split_domain_port


def get_base_path(slug: str) -> str:
    """Return the part of a page's URL path that precedes the page's own path."""
    return "" if settings.SITES_DOMAIN else urlsplit(settings.HOSTING_BASE_URL).path + slug


def build_site_origin(slug: str) -> str:
    """Return the site's own origin. Its scheme and default port are those of HOSTING_BASE_URL."""
    base_url = urlsplit(settings.HOSTING_BASE_URL)
    domain, port = split_domain_port(settings.SITES_DOMAIN)
    port = port or str(base_url.port or "")
    return f"{base_url.scheme}://{slug}.{domain}:{port}".removesuffix(":")


def find_subdomain_slug(request: HttpRequest) -> str | None:
    if not settings.SITES_DOMAIN:
        return None
    host_name = _get_host_name(request)
    if host_name in {
        urlsplit(settings.PUBLIC_BASE_URL).hostname,
        urlsplit(settings.HOSTING_BASE_URL).hostname,
    }:
        return None
    slug, _, domain = host_name.partition(".")
    return slug if domain == split_domain_port(settings.SITES_DOMAIN)[0] else None


def is_hosting_root(request: HttpRequest) -> bool:
    """Return True if HOSTING_BASE_URL has no path, and `request` is for its host."""
    base_url = urlsplit(settings.HOSTING_BASE_URL)
    return base_url.path == "/" and base_url.hostname == _get_host_name(request)


def _get_host_name(request: HttpRequest) -> str:
    return split_domain_port(request.get_host())[0]
