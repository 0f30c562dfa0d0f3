from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import mixins, status
from rest_framework.decorators import action, api_view
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer
from rest_framework.viewsets import GenericViewSet, ModelViewSet

from rowpress.accounts.authentication import get_request_user
from rowpress.core.serializers import validate_data
from rowpress.databases import lifecycle, regions, sharing
from rowpress.databases.models import Database, Membership, MembershipStatus, Role
from rowpress.databases.object_api import DatabaseScopedViewSet
from rowpress.databases.permissions import get_authorized_database, get_member_databases
from rowpress.databases.serializers import (
    DatabaseSerializer,
    InvitationSerializer,
    MemberRoleSerializer,
    MembershipSerializer,
    NewMemberSerializer,
    RegionalOptionSerializer,
)


class DatabaseViewSet(ModelViewSet[Database]):
    queryset = Database.objects.none()
    serializer_class = DatabaseSerializer
    lookup_value_converter = "uuid"

    def get_queryset(self) -> QuerySet[Database]:
        return get_member_databases(get_request_user(self.request)).order_by("-updated_at")

    def get_object(self) -> Database:
        if self.action != "retrieve":
            get_authorized_database(self.request, self.kwargs["pk"], Role.OWNER)
        return super().get_object()

    def perform_create(self, serializer: BaseSerializer[Database]) -> None:
        owner = get_request_user(self.request)
        database = lifecycle.create_database(owner, **serializer.validated_data)
        serializer.instance = get_object_or_404(self.get_queryset(), id=database.id)

    def perform_update(self, serializer: BaseSerializer[Database]) -> None:
        lifecycle.update_database(self.kwargs["pk"], **serializer.validated_data)
        serializer.instance = self.get_object()

    def perform_destroy(self, instance: Database) -> None:
        lifecycle.delete_database(instance.id)

    @extend_schema(request=None, responses={204: None})
    @action(detail=True, methods=["post"])
    def leave(self, request: Request, pk: UUID) -> Response:
        """End the caller's own membership."""
        database = get_authorized_database(request, pk, Role.VIEWER)
        membership = get_object_or_404(Membership, database=database, user=request.user)
        sharing.revoke_membership(membership)
        return Response(status=status.HTTP_204_NO_CONTENT)


class MemberViewSet(
    mixins.ListModelMixin, mixins.DestroyModelMixin, DatabaseScopedViewSet[Membership]
):
    queryset = (
        Membership.objects.exclude(status=MembershipStatus.REVOKED)
        .select_related("user")
        .order_by("created_at")
    )
    serializer_class = MembershipSerializer

    def get_minimum_role(self) -> Role:
        return Role.OWNER

    @extend_schema(request=NewMemberSerializer)
    def create(self, request: Request) -> Response:
        """Invite an e-mail address, with or without an account."""
        membership = sharing.invite_member(**validate_data(NewMemberSerializer, request.data))
        return Response(MembershipSerializer(membership).data, status=status.HTTP_201_CREATED)

    @extend_schema(request=MemberRoleSerializer)
    def update(self, request: Request, pk: UUID) -> Response:
        membership = self.get_object()
        sharing.change_role(membership, validate_data(MemberRoleSerializer, request.data)["role"])
        return Response(MembershipSerializer(membership).data)

    @extend_schema(request=MemberRoleSerializer)
    def partial_update(self, request: Request, pk: UUID) -> Response:
        return self.update(request, pk)

    def perform_destroy(self, instance: Membership) -> None:
        sharing.revoke_membership(instance)

    @extend_schema(request=None, responses={202: None})
    @action(detail=True, methods=["post"])
    def resend(self, request: Request, pk: UUID) -> Response:
        """Send the e-mail of a pending invitation again."""
        sharing.send_invitation(self.get_object())
        return Response(status=status.HTTP_202_ACCEPTED)


class InvitationViewSet(mixins.ListModelMixin, GenericViewSet[Membership]):
    queryset = (
        Membership.objects.filter(status=MembershipStatus.PENDING)
        .select_related("database__owner")
        .order_by("-updated_at")
    )
    serializer_class = InvitationSerializer
    lookup_value_converter = "uuid"

    def get_queryset(self) -> QuerySet[Membership]:
        return super().get_queryset().filter(invited_email=get_request_user(self.request).email)

    @extend_schema(request=None, responses=DatabaseSerializer)
    @action(detail=True, methods=["post"])
    def accept(self, request: Request, pk: UUID) -> Response:
        user = get_request_user(request)
        membership = self.get_object()
        sharing.accept_invitation(membership, user)
        database = get_object_or_404(get_member_databases(user), id=membership.database_id)
        return Response(DatabaseSerializer(database).data)

    @extend_schema(request=None, responses={204: None})
    @action(detail=True, methods=["post"])
    def decline(self, request: Request, pk: UUID) -> Response:
        sharing.revoke_membership(self.get_object())
        return Response(status=status.HTTP_204_NO_CONTENT)


@extend_schema(responses=RegionalOptionSerializer(many=True))
@api_view(["GET"])
def list_time_zones(request: Request) -> Response:
    return Response(regions.list_time_zone_options())


@extend_schema(responses=RegionalOptionSerializer(many=True))
@api_view(["GET"])
def list_locales(request: Request) -> Response:
    return Response(regions.list_locale_options())
