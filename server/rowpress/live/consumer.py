"""The WebSocket endpoint. One connection carries the events of all of a user's databases."""

import asyncio
from typing import Any
from uuid import UUID

from channels.db import database_sync_to_async
from channels.exceptions import DenyConnection
from channels.generic.websocket import AsyncWebsocketConsumer

from rowpress.accounts.events import get_user_group
from rowpress.accounts.models import Device
from rowpress.accounts.sessions import authenticate_token
from rowpress.core.errors import InvalidRequestError, UnauthenticatedError
from rowpress.core.parsers import parse_json
from rowpress.core.renderers import render_json
from rowpress.databases.events import get_database_group
from rowpress.databases.models import MembershipStatus

SOCKET_PATH = "/ws"
AUTHENTICATION_TIMEOUT_SECONDS = 10
IDLE_TIMEOUT_SECONDS = 120

CLOSE_CODE_INVALID_MESSAGE = 4400
CLOSE_CODE_UNAUTHENTICATED = 4401
CLOSE_CODE_TIMEOUT = 4408


@database_sync_to_async
def load_access(token: str) -> tuple[Device, dict[UUID, int]]:
    """Return the device of `token` and the revision of each database that its user can open."""
    device = authenticate_token(token)
    memberships = device.user.memberships.filter(status=MembershipStatus.ACTIVE)
    return device, dict(memberships.values_list("database_id", "database__revision"))


class LiveConsumer(AsyncWebsocketConsumer):
    # The base class discards these groups on disconnection.
    groups: list[str]
    token = ""
    device_id = ""
    timeout_task: asyncio.Task[None] | None = None

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        # Channels does not call `disconnect` when the channel layer raises an exception.
        try:
            await super().__call__(scope, receive, send)
        finally:
            self.cancel_timeout()

    async def connect(self) -> None:
        if self.scope["path"] != SOCKET_PATH:
            raise DenyConnection
        await self.accept()
        self.restart_timeout(AUTHENTICATION_TIMEOUT_SECONDS)

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        try:
            message = parse_json((text_data or "").encode())
        except InvalidRequestError:
            message = None

        self.restart_timeout(IDLE_TIMEOUT_SECONDS)
        match message:
            case {"type": "authenticate", "token": str(token)} if not self.token:
                self.token = token
                await self.send_revisions("ready")
            case {"type": "ping"}:
                await self.send_revisions("pong")
            case _:
                await self.close(CLOSE_CODE_INVALID_MESSAGE)

    # Channel layer handlers

    async def forward_events(self, message: dict[str, Any]) -> None:
        # A message may have been queued before this connection left its group.
        if message["group"] in self.groups:
            for frame in message["frames"]:
                await self.send(text_data=frame)

    async def reload_access(self, message: dict[str, Any]) -> None:
        await self.send_revisions("access.changed")

    async def end_session(self, message: dict[str, Any]) -> None:
        if message["device_id"] == self.device_id:
            await self.close_unauthenticated()

    # Subscriptions

    async def send_revisions(self, event_type: str) -> None:
        """Check the session and memberships in PostgreSQL, which also repairs a lost message."""
        try:
            revisions = await self.update_subscriptions()
        except UnauthenticatedError:
            await self.close_unauthenticated()
            return
        event = {
            "type": event_type,
            "revisions": {
                str(database_id): revision for database_id, revision in revisions.items()
            },
        }
        await self.send(text_data=render_json(event).decode())

    async def update_subscriptions(self) -> dict[UUID, int]:
        """Return revisions that were read after subscribing, so that no write falls in between."""
        while True:
            device, revisions = await load_access(self.token)
            self.device_id = str(device.id)
            groups = [get_user_group(device.user_id), *map(get_database_group, revisions)]
            was_subscribed = set(groups) <= set(self.groups)
            await self.set_groups(groups)
            if was_subscribed:
                return revisions

    async def set_groups(self, groups: list[str]) -> None:
        for group in set(self.groups) - set(groups):
            await self.channel_layer.group_discard(group, self.channel_name)
        # Adding a group again renews its expiry, and restores it after a Redis restart.
        for group in groups:
            await self.channel_layer.group_add(group, self.channel_name)
        self.groups = groups

    async def close_unauthenticated(self) -> None:
        await self.set_groups([])
        await self.close(CLOSE_CODE_UNAUTHENTICATED)

    # Timeouts

    def restart_timeout(self, seconds: float) -> None:
        async def close_after_timeout() -> None:
            await asyncio.sleep(seconds)
            await self.close(CLOSE_CODE_TIMEOUT)

        self.cancel_timeout()
        self.timeout_task = asyncio.create_task(close_after_timeout())

    def cancel_timeout(self) -> None:
        if self.timeout_task is not None:
            self.timeout_task.cancel()
