"""Sends messages to open WebSockets through the channel layer."""

import asyncio
from typing import Any

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import transaction

from rowpress.core.renderers import render_json

SEND_TIMEOUT_SECONDS = 2


def publish_events(group_name: str, events: list[dict[str, Any]]) -> None:
    """Send `events` to the clients in `group_name` when the current transaction commits."""
    frames = [render_json(event).decode() for event in events]
    send_on_commit(group_name, {"type": "forward.events", "group": group_name, "frames": frames})


def send_on_commit(group_name: str, message: dict[str, Any]) -> None:
    """Send `message` to the consumers in `group_name`. A failure is logged, never raised."""

    async def send_message() -> None:
        async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
            await channel_layers[DEFAULT_CHANNEL_LAYER].group_send(group_name, message)

    transaction.on_commit(lambda: async_to_sync(send_message)(), robust=True)
