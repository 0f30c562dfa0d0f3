"""Prepared statements for the queries that start every request.

The ORM takes several times longer to generate such a query than PostgreSQL takes to run it.
`from_db_value` is not called. A JSONField does not need it, because psycopg decodes JSONB in a
binary result.
"""

from dataclasses import dataclass
from functools import cached_property
from typing import Any, Generic, TypeVar, cast

import psycopg
from django.db import connection
from django.db.models import Model, QuerySet
from django.db.models.expressions import RawSQL

ModelT = TypeVar("ModelT", bound=Model)


@dataclass(frozen=True)
class Placeholder:
    lookup: str


class CompiledValuesLookup:
    """`queryset.filter(**values).values_list(*fields).first()`, as a prepared statement."""

    def __init__(self, queryset: QuerySet[Any], *, lookups: list[str], fields: list[str]) -> None:
        self._queryset = queryset
        self._lookups = lookups
        self._fields = fields

    def find_row(self, **values: Any) -> tuple[Any, ...] | None:
        """Return the fields of the row that has `values`, one for each lookup, or None."""
        sql, template = self._statement
        parameters = [
            values[item.lookup] if isinstance(item, Placeholder) else item for item in template
        ]
        connection.ensure_connection()
        # Django's own cursors bind parameters on the client, so they cannot prepare a statement.
        with connection.wrap_database_errors, psycopg.Cursor(connection.connection) as cursor:
            row: tuple[Any, ...] | None = cursor.execute(
                sql, parameters, prepare=True, binary=True
            ).fetchone()
        return row

    @cached_property
    def _statement(self) -> tuple[str, tuple[Any, ...]]:
        filters = {lookup: RawSQL("%s", [Placeholder(lookup)]) for lookup in self._lookups}
        rows = self._queryset.filter(**filters).values_list(*self._fields)
        return rows.order_by().query.sql_with_params()


class CompiledLookup(Generic[ModelT]):
    """`queryset.select_related(relation).filter(**values).first()`, as a prepared statement."""

    def __init__(
        self, queryset: QuerySet[ModelT], *, lookups: list[str], relation: str | None = None
    ) -> None:
        self._relation = relation
        self._model = queryset.model
        self._field_names = _get_field_names(self._model)
        self._related_field_names: list[str] = []
        if relation:
            relation_field = self._model._meta.get_field(relation)
            self._related_model = cast(type[Model], relation_field.related_model)
            self._related_field_names = _get_field_names(self._related_model)
        related_names = [f"{relation}__{name}" for name in self._related_field_names]
        self._values_lookup = CompiledValuesLookup(
            queryset, lookups=lookups, fields=[*self._field_names, *related_names]
        )

    def find_object(self, **values: Any) -> ModelT | None:
        """Return the object that has `values`, one for each lookup, or None."""
        row = self._values_lookup.find_row(**values)
        if row is None:
            return None

        field_count = len(self._field_names)
        instance = self._model.from_db(connection.alias, self._field_names, row[:field_count])
        if self._relation:
            related_instance = self._related_model.from_db(
                connection.alias, self._related_field_names, row[field_count:]
            )
            setattr(instance, self._relation, related_instance)
        return instance


def _get_field_names(model: type[Model]) -> list[str]:
    return [field.attname for field in model._meta.concrete_fields]
