from rest_framework import serializers

from rowpress.accounts.codes import CODE_LENGTH
from rowpress.accounts.fields import AccountEmailField
from rowpress.accounts.models import MAX_DEVICE_NAME_LENGTH, Device, User
from rowpress.core.serializers import (
    CamelCaseModelSerializer,
    CamelCaseSerializer,
)


class SignInCodeSerializer(CamelCaseSerializer):
    email = AccountEmailField()


class SignInSerializer(CamelCaseSerializer):
    email = AccountEmailField()
    code = serializers.RegexField(
        rf"^[0-9]{{{CODE_LENGTH}}}$",
        error_messages={"invalid": f"Enter the {CODE_LENGTH} digits from the e-mail."},
    )
    device_name = serializers.CharField(default="", allow_blank=True)

    def validate_device_name(self, device_name: str) -> str:
        # The name comes from the phone's settings, so its length must not prevent sign-in.
        return device_name[:MAX_DEVICE_NAME_LENGTH]


class UserSerializer(CamelCaseModelSerializer[User]):
    class Meta:
        model = User
        fields = ["id", "email", "display_name", "created_at"]
        read_only_fields = ["email"]


class SessionSerializer(CamelCaseSerializer):
    token = serializers.CharField()
    user = UserSerializer()


class DeviceSerializer(CamelCaseModelSerializer[Device]):
    is_current = serializers.SerializerMethodField()

    class Meta:
        model = Device
        fields = ["id", "name", "created_at", "last_used_at", "is_current"]

    def get_is_current(self, device: Device) -> bool:
        return bool(device == self.context["request"].auth)
