from django.contrib.auth.base_user import AbstractBaseUser
from django.db import models
from django.utils import timezone
from rest_framework_simplejwt.token_blacklist.models import OutstandingToken

from rowpress.core.models import UUIDModel

MAX_DISPLAY_NAME_LENGTH = 60
MAX_DEVICE_NAME_LENGTH = 100


class User(UUIDModel, AbstractBaseUser):
    email = models.EmailField(unique=True)
    display_name = models.CharField(max_length=MAX_DISPLAY_NAME_LENGTH)
    created_at = models.DateTimeField(auto_now_add=True)

    USERNAME_FIELD = "email"

    def __str__(self) -> str:
        return self.email


class SignInCode(UUIDModel):
    """The latest code requested for `email`. `code_hash` is empty until the code is generated."""

    email = models.EmailField(unique=True)
    code_hash = models.CharField(max_length=64, blank=True)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    expires_at = models.DateTimeField()

    def __str__(self) -> str:
        return self.email


class Device(UUIDModel):
    """One sign-in. It is valid until its token expires or is blacklisted."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="devices")
    token = models.OneToOneField(OutstandingToken, on_delete=models.CASCADE, related_name="device")
    name = models.CharField(max_length=MAX_DEVICE_NAME_LENGTH, blank=True)
    created_at = models.DateTimeField(auto_now_add=True)
    last_used_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return self.name
