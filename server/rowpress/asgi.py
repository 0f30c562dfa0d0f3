import os

from channels.routing import ProtocolTypeRouter
from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "rowpress.settings.production")

http_application = get_asgi_application()

from rowpress.live.consumer import LiveConsumer  # noqa: E402 (needs the app registry)

application = ProtocolTypeRouter({"http": http_application, "websocket": LiveConsumer.as_asgi()})
