from rowpress.settings.base import *  # noqa: F403 (Django reads settings as module attributes)
from rowpress.settings.base import env

# DEBUG stays off: it replaces the JSON error responses with HTML pages, which would expose the
# settings to the local network while a phone is connected. Tracebacks go to the console.
SECRET_KEY = env.str("SECRET_KEY", default="django-insecure-rowpress-development-secret-key")
ALLOWED_HOSTS = ["*"]

# In development, every account signs in from the same client address.
SIGN_IN_CODES_PER_CLIENT_PER_HOUR = env.int("SIGN_IN_CODES_PER_CLIENT_PER_HOUR", default=5000)
