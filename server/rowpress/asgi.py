import gc
import os
from importlib import import_module

from channels.routing import ProtocolTypeRouter
from django.conf import settings
from django.core.asgi import get_asgi_application

from rowpress.core.request_threads import reuse_request_threads

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "rowpress.settings.production")

http_application = reuse_request_threads(get_asgi_application())

from rowpress.live.consumer import LiveConsumer  # noqa: E402 (needs the app registry)

application = ProtocolTypeRouter({"http": http_application, "websocket": LiveConsumer.as_asgi()})

# Load every view before the first request, and exempt the loaded modules from garbage collection.
import_module(settings.ROOT_URLCONF)
gc.freeze()
