from urllib.parse import urlsplit

from django.core.exceptions import ImproperlyConfigured

from rowpress.settings.base import *  # noqa: F403 (Django reads settings as module attributes)
from rowpress.settings.base import HOSTING_BASE_URL, MIDDLEWARE, PUBLIC_BASE_URL, SITES_DOMAIN, env

for variable_name in ["SECRET_KEY", "DATABASE_URL", "REDIS_URL"]:
    if not env.str(variable_name, default=""):
        raise ImproperlyConfigured(f"Set the {variable_name} environment variable.")

SECRET_KEY = env.str("SECRET_KEY")

ALLOWED_HOSTS = [urlsplit(url).hostname for url in [PUBLIC_BASE_URL, HOSTING_BASE_URL]]
if SITES_DOMAIN:
    ALLOWED_HOSTS.append(urlsplit(f"//.{SITES_DOMAIN}").hostname)

MIDDLEWARE = ["django.middleware.security.SecurityMiddleware", *MIDDLEWARE]

SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
# Django's defaults break embedded maps and videos, and pages that have a CSP sandbox.
SECURE_REFERRER_POLICY = "strict-origin-when-cross-origin"
SECURE_CROSS_ORIGIN_OPENER_POLICY = None

SILENCED_SYSTEM_CHECKS = [
    "security.W002",  # X-Frame-Options: the only HTML is published pages, which may be framed.
    "security.W003",  # CSRF: no request is authenticated by a cookie.
]
