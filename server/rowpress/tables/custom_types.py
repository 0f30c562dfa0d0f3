from uuid import UUID

from rowpress.core.errors import ConflictError, InvalidRequestError, NotFoundError
from rowpress.databases.limits import validate_object_limit
from rowpress.databases.models import Database
from rowpress.databases.revisions import record_object_change
from rowpress.sandbox.errors import JobError
from rowpress.sandbox.validation import find_invalid_values
from rowpress.tables.column_types import COLUMN_TYPES
from rowpress.tables.columns import Column
from rowpress.tables.locking import LockedSchema, run_locked
from rowpress.tables.models import CustomType, Table
from rowpress.tables.names import NAME_RULE, is_valid_name
from rowpress.tables.schema_changes.migration import TableUpdate, apply_migration, plan_migration
from rowpress.tables.values import CellValue, InvalidValueError

MAX_CUSTOM_TYPE_COUNT = 100

# Their rules depend on the options of a column, which a sample value does not have.
CONFIGURABLE_TYPE_NAMES = frozenset({"enum", "set", "range"})


def create_custom_type(
    database: Database, *, name: str, base_type: str, validator: str, input_html: str = ""
) -> CustomType:
    custom_type = CustomType(
        database=database,
        name=name,
        base_type=base_type,
        validator=validator,
        input_html=input_html,
    )
    _validate_definition(custom_type)

    def apply_creation(schema: LockedSchema) -> None:
        validate_object_limit(
            len(schema.custom_types) + 1,
            maximum=MAX_CUSTOM_TYPE_COUNT,
            limit="types",
            plural_noun="datatypes",
        )
        _validate_unique_name(schema, custom_type)
        custom_type.save(force_insert=True)
        record_object_change(schema.database, "type", custom_type.id, "created")

    run_locked(database, apply_creation)
    return custom_type


def update_custom_type(custom_type: CustomType) -> None:
    """Save the modified `custom_type` if all values in the columns that use it remain valid."""
    _validate_definition(custom_type)

    def apply_update(schema: LockedSchema) -> None:
        saved_type = schema.custom_types.get(custom_type.id)
        if saved_type is None:
            raise NotFoundError
        _validate_unique_name(schema, custom_type)
        schema.custom_types[custom_type.id] = custom_type
        if (
            custom_type.base_type != saved_type.base_type
            or custom_type.validator != saved_type.validator
        ):
            _migrate_columns_of_type(schema, custom_type.id)
        custom_type.save()
        record_object_change(schema.database, "type", custom_type.id, "updated")

    run_locked(custom_type.database, apply_update)


def delete_custom_type(custom_type: CustomType) -> None:
    def apply_deletion(schema: LockedSchema) -> None:
        for table in schema.tables.values():
            if columns := _get_columns_of_type(table, custom_type.id):
                raise ConflictError(
                    f'Column "{columns[0].name}" of "{table.name}" uses this datatype. '
                    "Change that column first.",
                    code="type_in_use",
                )
        record_object_change(schema.database, "type", custom_type.id, "deleted")
        custom_type.delete()

    run_locked(custom_type.database, apply_deletion)


def check_sample_value(
    database: Database, *, base_type: str, validator: str, value: CellValue
) -> str | None:
    """Return why a column with `base_type` and `validator` would refuse `value`, or None."""
    if base_type not in CONFIGURABLE_TYPE_NAMES:
        try:
            value = COLUMN_TYPES[base_type]({}).validate(value)
        except InvalidValueError as error:
            return f"The value {error}."
    failures = find_invalid_values(
        database, validator=validator, base_type=base_type, values=[value]
    )
    if not failures:
        return None
    return failures[0].error_message or "The expression did not return true."


def _migrate_columns_of_type(schema: LockedSchema, custom_type_id: UUID) -> None:
    """Plan every table before applying any, so that the sandbox validates all values at once."""
    plans = [
        plan_migration(
            schema,
            table,
            TableUpdate(table.version, columns=table.get_columns()),
            rechecked_column_ids=[column.id for column in columns],
        )
        for table in schema.tables.values()
        if (columns := _get_columns_of_type(table, custom_type_id))
    ]
    for plan in plans:
        apply_migration(schema, plan)


def _validate_definition(custom_type: CustomType) -> None:
    if not is_valid_name(custom_type.name):
        raise InvalidRequestError(NAME_RULE, field="name")
    if custom_type.name.lower() in COLUMN_TYPES:
        raise InvalidRequestError("A built-in type has this name.", field="name")
    if custom_type.base_type not in COLUMN_TYPES:
        raise InvalidRequestError("The base type must be a built-in type.", field="baseType")
    try:
        find_invalid_values(
            custom_type.database,
            validator=custom_type.validator,
            base_type=custom_type.base_type,
            values=[],
        )
    except JobError as error:
        raise InvalidRequestError(
            error.message, code=error.code, field="validator", details=error.details
        ) from error


def _validate_unique_name(schema: LockedSchema, custom_type: CustomType) -> None:
    for other in schema.custom_types.values():
        if other.id != custom_type.id and other.name.lower() == custom_type.name.lower():
            raise ConflictError("This name is already in use.", code="name_in_use", field="name")


def _get_columns_of_type(table: Table, custom_type_id: UUID) -> list[Column]:
    return [column for column in table.get_columns() if column.custom_type_id == custom_type_id]
