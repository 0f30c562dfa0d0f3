import gc
import os
from importlib import import_module

from channels.routing import ProtocolTypeRouter
from django.conf import settings
from django.core.asgi import get_asgi_application
from django.core.signals import request_started
from django.db import close_old_connections, reset_queries

from rowpress.core.request_threads import reuse_request_threads

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "rowpress.settings.production")

http_application = reuse_request_threads(get_asgi_application())

from rowpress.live.consumer import LiveConsumer  # noqa: E402 (needs the app registry)

application = ProtocolTypeRouter({"http": http_application, "websocket": LiveConsumer.as_asgi()})

# These receivers cost a thread switch per request and have nothing to do: DEBUG is off, so no query
# is logged, and the end of every request returns its connection to the pool.
request_started.disconnect(reset_queries)
request_started.disconnect(close_old_connections)

# Load every view before the first request, and exempt the loaded modules from garbage collection.
import_module(settings.ROOT_URLCONF)
gc.freeze()
# At the default of 700 allocations, collections take a sixth of the time of a 10,000-row write.
gc.set_threshold(20_000)
