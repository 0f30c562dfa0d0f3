"""Settings shared by every environment. `.env.example` describes the variables."""

from datetime import timedelta
from pathlib import Path
from typing import Any

import django_stubs_ext
import environ  # type: ignore[import-untyped]  # django-environ has no type information.
from corsheaders.defaults import default_headers
from django.core.exceptions import ImproperlyConfigured

django_stubs_ext.monkeypatch()

SERVER_DIRECTORY = Path(__file__).resolve().parents[2]
REPOSITORY_DIRECTORY = SERVER_DIRECTORY.parent
ENGINE_DIRECTORY = REPOSITORY_DIRECTORY / "build" / "engine"

env = environ.Env()
env.read_env(REPOSITORY_DIRECTORY / ".env")

INSTALLED_APPS = [
    "daphne",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.postgres",
    "corsheaders",
    "rest_framework",
    "rest_framework_simplejwt.token_blacklist",
    "drf_spectacular",
    "rowpress.core",
    "rowpress.accounts",
    "rowpress.databases",
    "rowpress.live",
    "rowpress.sandbox",
    "rowpress.files",
    "rowpress.tables",
    "rowpress.queries",
    "rowpress.csv_transfer",
    "rowpress.publishing",
    "rowpress.hosting",
    "rowpress.recordset",
    "rowpress.backups",
]

# Under ASGI, each process_request or process_response hook costs a thread switch per request.
MIDDLEWARE = [
    "corsheaders.middleware.CorsMiddleware",
    "rowpress.core.middleware.compress_text_responses",
    "rowpress.core.middleware.set_default_cache_control",
    "rowpress.hosting.middleware.route_site_hosts",
]

ROOT_URLCONF = "rowpress.urls"
ASGI_APPLICATION = "rowpress.asgi.application"
AUTH_USER_MODEL = "accounts.User"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]
TIME_ZONE = "UTC"
USE_I18N = False

# Addresses

ROWPRESS_HOST: str = env.str("ROWPRESS_HOST", default="127.0.0.1")
API_PORT: int = env.int("API_PORT", default=8000)
PUBLIC_BASE_URL: str = env.str(
    "PUBLIC_BASE_URL", default=f"http://{ROWPRESS_HOST}:{API_PORT}"
).rstrip("/")
HOSTING_BASE_URL: str = (
    env.str("HOSTING_BASE_URL", default=f"{PUBLIC_BASE_URL}/s").rstrip("/") + "/"
)
SITES_DOMAIN: str = env.str("SITES_DOMAIN", default="")

# The API uses no cookies, so a cross-origin request has only the bearer token that it carries.
CORS_ALLOW_ALL_ORIGINS = True
CORS_ALLOW_HEADERS = [*default_headers, "idempotency-key", "if-none-match"]
CORS_EXPOSE_HEADERS = ["content-disposition", "etag", "retry-after"]

# PostgreSQL

DATABASES: dict[str, dict[str, Any]] = {
    "default": env.db("DATABASE_URL", default="postgres:///rowpress")
}
if not DATABASES["default"].get("NAME"):
    raise ImproperlyConfigured(
        "DATABASE_URL must have the form postgres://user:password@host/name."
    )
DATABASES["default"]["ENGINE"] = "rowpress.core.postgresql"
DATABASES["default"]["OPTIONS"] = {
    "connect_timeout": 5,
    # Enables the prepared statements of CompiledLookup. The ORM's queries are never prepared.
    "prepare_threshold": 5,
    "pool": {
        "min_size": 1,
        "max_size": env.int("DATABASE_POOL_SIZE", default=10),
        # Below the app's 15 s request timeout, so that the 503 response reaches it.
        "timeout": 12,
        # The delay between attempts doubles until this timeout; the next request starts anew.
        "reconnect_timeout": 5,
    },
    **DATABASES["default"].get("OPTIONS", {}),
}

# Cache, channel layer and task queue

REDIS_URL: str = env.str("REDIS_URL", default="")
# Installations that share a Redis server but not a PostgreSQL database stay apart.
REDIS_KEY_PREFIX: str = DATABASES["default"]["NAME"]
CACHES: dict[str, dict[str, Any]]
CHANNEL_LAYERS: dict[str, dict[str, Any]]

if REDIS_URL:
    CACHES = {
        "default": {
            "BACKEND": "rowpress.core.redis_cache.SharedClientRedisCache",
            "LOCATION": REDIS_URL,
            "KEY_PREFIX": REDIS_KEY_PREFIX,
            "OPTIONS": {"socket_connect_timeout": 1, "socket_timeout": 1},
        }
    }
    CHANNEL_LAYERS = {
        "default": {
            "BACKEND": "channels_redis.core.RedisChannelLayer",
            # socket_timeout must exceed the 5 s for which the layer blocks in BZPOPMIN.
            "CONFIG": {
                "hosts": [
                    {"address": REDIS_URL, "socket_connect_timeout": 1, "socket_timeout": 10}
                ],
                "prefix": REDIS_KEY_PREFIX,
            },
        }
    }
else:
    CACHES = {"default": {"BACKEND": "django.core.cache.backends.locmem.LocMemCache"}}
    CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}

CACHES["responses"] = {
    "BACKEND": "django.core.cache.backends.locmem.LocMemCache",
    "LOCATION": "responses",
    "TIMEOUT": 60,
    "OPTIONS": {"MAX_ENTRIES": 300},
}

CELERY_BROKER_URL = REDIS_URL or "memory://"
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_BROKER_TRANSPORT_OPTIONS = {"socket_connect_timeout": 1, "socket_timeout": 5}
CELERY_TASK_ALWAYS_EAGER = not REDIS_URL
CELERY_TASK_DEFAULT_QUEUE = REDIS_KEY_PREFIX
CELERY_TASK_IGNORE_RESULT = True
CELERY_TASK_PUBLISH_RETRY_POLICY = {"max_retries": 1, "interval_start": 0, "interval_step": 0}
CELERY_WORKER_ENABLE_REMOTE_CONTROL = False
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
CELERY_BEAT_SCHEDULE = {
    task_name: {"task": task_name, "schedule": interval}
    for task_name, interval in [
        ("rowpress.core.tasks.deliver_pending_emails", timedelta(minutes=1)),
        ("rowpress.core.tasks.delete_expired_rate_counters", timedelta(hours=1)),
        ("rowpress.accounts.tasks.delete_expired_credentials", timedelta(hours=1)),
        ("rowpress.files.tasks.delete_orphaned_content", timedelta(hours=1)),
        ("rowpress.tables.tasks.prune_change_log", timedelta(hours=1)),
        ("rowpress.csv_transfer.tasks.delete_expired_csv_imports", timedelta(hours=1)),
    ]
}

# Sandbox

SANDBOX_PROCESS_COUNT: int = env.int("SANDBOX_PROCESS_COUNT", default=8)

# Mail

EMAIL_HOST = env.str("SMTP_HOST", default="127.0.0.1")
EMAIL_PORT = env.int("SMTP_PORT", default=1025)
EMAIL_HOST_USER = env.str("SMTP_USER", default="")
EMAIL_HOST_PASSWORD = env.str("SMTP_PASSWORD", default="")
EMAIL_USE_TLS = env.bool("SMTP_USE_TLS", default=False)
EMAIL_TIMEOUT = 10
DEFAULT_FROM_EMAIL = env.str("MAIL_FROM", default="Rowpress <rowpress@localhost>")

# Files and request bodies

MEDIA_ROOT: str = env.str("FILE_STORAGE_DIRECTORY", default=str(SERVER_DIRECTORY / "var" / "files"))
DATA_UPLOAD_MAX_MEMORY_SIZE = 32 * 1024 * 1024

# API

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": [
        "rowpress.accounts.authentication.SessionTokenAuthentication"
    ],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["rowpress.core.parsers.OrjsonParser"],
    "DEFAULT_RENDERER_CLASSES": ["rowpress.core.renderers.OrjsonRenderer"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "rowpress.core.renderers.SingleRendererNegotiation",
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_SCHEMA_CLASS": "rowpress.core.openapi.ApiSchema",
    "EXCEPTION_HANDLER": "rowpress.core.exception_handler.handle_exception",
    "NUM_PROXIES": env.int("NUM_PROXIES", default=0),
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
    "URL_FORMAT_OVERRIDE": None,
}

SIMPLE_JWT = {
    "AUTH_TOKEN_CLASSES": ["rest_framework_simplejwt.tokens.SlidingToken"],
    "SLIDING_TOKEN_LIFETIME": timedelta(days=365),
}

SIGN_IN_CODES_PER_CLIENT_PER_HOUR: int = env.int("SIGN_IN_CODES_PER_CLIENT_PER_HOUR", default=60)
RECORDSET_REQUESTS_PER_MINUTE: int = env.int("RECORDSET_REQUESTS_PER_MINUTE", default=600)

SPECTACULAR_SETTINGS = {
    "TITLE": "Rowpress API",
    "VERSION": "1.0.0",
    "CAMELIZE_NAMES": True,
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "SCHEMA_PATH_PREFIX": "/",
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.hooks.postprocess_schema_enum_id_removal",
        "rowpress.core.openapi.add_error_responses",
        "rowpress.live.openapi.add_socket_components",
    ],
}

# Logging

LOGGING: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"plain": {"format": "{asctime} {levelname} {name} {message}", "style": "{"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "plain"}},
    "root": {"handlers": ["console"], "level": env.str("LOG_LEVEL", default="INFO")},
    "loggers": {
        "django": {"handlers": [], "level": "NOTSET"},
        # 4xx responses are already in the access log.
        "django.request": {"level": "ERROR"},
    },
}
