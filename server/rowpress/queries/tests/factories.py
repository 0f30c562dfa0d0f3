import factory

from rowpress.databases.tests.factories import DatabaseFactory
from rowpress.queries.models import CustomFunction, SavedQuery


class SavedQueryFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = SavedQuery

    database = factory.SubFactory(DatabaseFactory)
    name = factory.Sequence(lambda index: f"Query {index}")
    sql = "SELECT 1"


class CustomFunctionFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = CustomFunction

    database = factory.SubFactory(DatabaseFactory)
    name = "double"
    params = factory.List(["x"])
    body = "return x * 2"
