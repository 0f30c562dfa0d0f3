from django.http import HttpRequest, HttpResponseBase
from django.utils.decorators import async_only_middleware

from rowpress.core.middleware import AsyncHandler
from rowpress.hosting.addresses import find_subdomain_slug, is_hosting_root


@async_only_middleware
def route_site_hosts(get_response: AsyncHandler) -> AsyncHandler:
    """Serve only pages on a host that belongs to sites, where `/tables` may be a page's path."""

    async def handle_request(request: HttpRequest) -> HttpResponseBase:
        if find_subdomain_slug(request):
            request.urlconf = "rowpress.hosting.subdomain_urls"
        elif is_hosting_root(request):
            request.urlconf = "rowpress.hosting.site_urls"
        return await get_response(request)

    return handle_request
