"""Tells a repeated form submission from a new one that has the same values."""

from uuid import UUID, uuid4, uuid5

from django.http import QueryDict

# Column names have no hyphens, so these cannot clash with a form's own fields.
FORM_KEY_FIELD = "rowpress-form"
SUBMISSION_ID_FIELD = "rowpress-submission"

# The start of the element that the renderer adds to each connected form.
_FORM_KEY_INPUT = f'<input type="hidden" name="{FORM_KEY_FIELD}"'.encode()


def has_connected_form(html: bytes) -> bool:
    return _FORM_KEY_INPUT in html


def insert_submission_id(html: bytes) -> bytes:
    """Add a new random id to the forms in `html`. Cached output is shared, so it has none."""
    id_input = f'<input type="hidden" name="{SUBMISSION_ID_FIELD}" value="{uuid4()}">'.encode()
    return html.replace(_FORM_KEY_INPUT, id_input + _FORM_KEY_INPUT)


def derive_batch_id(database_id: UUID, data: QueryDict) -> UUID | None:
    """Return one id for all submissions with the same submission id and values."""
    if not data.get(SUBMISSION_ID_FIELD):
        return None
    return uuid5(database_id, repr(sorted(data.lists())))
