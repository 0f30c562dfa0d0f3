"""Messages to the open WebSockets of one user."""

from uuid import UUID

from rowpress.accounts.models import Device
from rowpress.core.events import send_on_commit


def get_user_group(user_id: UUID) -> str:
    return f"user.{user_id}"


def publish_access_change(user_id: UUID) -> None:
    """Make the user's sockets reload their memberships and send `access.changed`."""
    send_on_commit(get_user_group(user_id), {"type": "reload.access"})


def publish_sign_out(device: Device) -> None:
    """Close the sockets that `device` has open."""
    send_on_commit(
        get_user_group(device.user_id), {"type": "end.session", "device_id": str(device.id)}
    )
