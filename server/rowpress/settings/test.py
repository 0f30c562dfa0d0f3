from rowpress.settings.base import *  # noqa: F403 (Django reads settings as module attributes)
from rowpress.settings.base import CACHES

SECRET_KEY = "django-insecure-rowpress-test-secret-key"
ALLOWED_HOSTS = ["*"]

PUBLIC_BASE_URL = "http://testserver"
HOSTING_BASE_URL = "http://testserver/s/"
SITES_DOMAIN = ""

CACHES["default"] = {"BACKEND": "django.core.cache.backends.locmem.LocMemCache"}
CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
CELERY_BROKER_URL = "memory://"
CELERY_TASK_ALWAYS_EAGER = True
