from channels.security.websocket import WebsocketDenier
from django.urls import path, re_path

from rowpress.live.consumer import LiveConsumer

websocket_urlpatterns = [
    path("ws", LiveConsumer.as_asgi()),
    re_path("", WebsocketDenier.as_asgi()),
]
