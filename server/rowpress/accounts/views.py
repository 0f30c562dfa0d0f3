from typing import cast

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework import mixins, status
from rest_framework.generics import RetrieveUpdateDestroyAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView
from rest_framework.viewsets import GenericViewSet

from rowpress.accounts.authentication import get_request_user
from rowpress.accounts.lifecycle import delete_account, request_sign_in_code, sign_in
from rowpress.accounts.models import Device, User
from rowpress.accounts.serializers import (
    DeviceSerializer,
    SessionSerializer,
    SignInCodeSerializer,
    SignInSerializer,
    UserSerializer,
)
from rowpress.accounts.sessions import SIGNED_IN_DEVICES, sign_out_device
from rowpress.core.serializers import validate_data
from rowpress.core.throttling import get_client_address


class SignInCodeView(APIView):
    authentication_classes = []
    permission_classes = []

    @extend_schema(request=SignInCodeSerializer, responses={202: None})
    def post(self, request: Request) -> Response:
        """Send a sign-in code by e-mail. The response does not reveal whether an account exists."""
        email = validate_data(SignInCodeSerializer, request.data)["email"]
        request_sign_in_code(email, get_client_address(request))
        return Response(status=status.HTTP_202_ACCEPTED)


class SessionView(APIView):
    authentication_classes = []
    permission_classes = []

    @extend_schema(request=SignInSerializer, responses=SessionSerializer)
    def post(self, request: Request) -> Response:
        """Exchange a sign-in code for a session token. The first sign-in creates the account."""
        user, token = sign_in(**validate_data(SignInSerializer, request.data))
        return Response(SessionSerializer({"token": token, "user": user}).data)


class SignOutView(APIView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        """Revoke the session token of this request."""
        sign_out_device(cast(Device, request.auth))
        return Response(status=status.HTTP_204_NO_CONTENT)


class AccountView(RetrieveUpdateDestroyAPIView[User]):
    serializer_class = UserSerializer

    def get_object(self) -> User:
        return get_request_user(self.request)

    def perform_destroy(self, instance: User) -> None:
        delete_account(instance)


class DeviceViewSet(mixins.ListModelMixin, mixins.DestroyModelMixin, GenericViewSet[Device]):
    queryset = SIGNED_IN_DEVICES.order_by("-last_used_at")
    serializer_class = DeviceSerializer
    lookup_value_converter = "uuid"

    def get_queryset(self) -> QuerySet[Device]:
        return super().get_queryset().filter(user=get_request_user(self.request))

    def perform_destroy(self, instance: Device) -> None:
        sign_out_device(instance)
