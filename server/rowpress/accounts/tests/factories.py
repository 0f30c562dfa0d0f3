import factory
from rest_framework.test import APIClient

from rowpress.accounts.models import User
from rowpress.accounts.sessions import create_session_token


class UserFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = User

    email = factory.Sequence(lambda index: f"user{index}@example.com")
    display_name = factory.Sequence(lambda index: f"User {index}")


def create_api_client(user, device_name="Test phone"):
    """Create a client that sends a new session token of `user`."""
    client = APIClient()
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {create_session_token(user, device_name)}")
    return client
