import factory

from rowpress.accounts.tests.factories import UserFactory
from rowpress.databases.models import Database, Membership, MembershipStatus, Role


class MembershipFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Membership

    user = factory.SubFactory(UserFactory)
    invited_email = factory.SelfAttribute("user.email")
    role = Role.EDITOR
    status = MembershipStatus.ACTIVE


class DatabaseFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Database
        skip_postgeneration_save = True

    owner = factory.SubFactory(UserFactory)
    name = factory.Sequence(lambda index: f"Database {index}")
    owner_membership = factory.RelatedFactory(
        MembershipFactory,
        factory_related_name="database",
        user=factory.SelfAttribute("database.owner"),
        role=Role.OWNER,
    )
