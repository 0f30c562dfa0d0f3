"""Identifies the form, among those of a release, that a request is about."""

import re
from collections.abc import Collection
from typing import Any, NamedTuple, Self

from django.http import Http404, HttpRequest, QueryDict

from rowpress.core.errors import InvalidRequestError, TooLargeError
from rowpress.databases.limits import MEGABYTE
from rowpress.hosting.form_values import SubmissionRefusedError
from rowpress.hosting.submission_ids import FORM_KEY_FIELD
from rowpress.publishing.models import Release
from rowpress.publishing.protocol import FormDeclaration, ReleaseContent

FORM_KEY_PATTERN = re.compile(r"([0-9a-f-]{36})\.([0-9]{1,4})")

MAX_BODY_BYTES = MEGABYTE


class FormKey(NamedTuple):
    """Identifies one `<form>` element, as a component can print several."""

    component_id: str
    form_index: int

    @classmethod
    def parse(cls, text: str) -> Self | None:
        match = FORM_KEY_PATTERN.fullmatch(text)
        return cls(match[1], int(match[2])) if match else None

    def __str__(self) -> str:
        return f"{self.component_id}.{self.form_index}"

    def build_accepted_state(self, message: str) -> dict[str, Any]:
        """Return the renderer's FormState."""
        return {
            "componentId": self.component_id,
            "formIndex": self.form_index,
            "isAccepted": True,
            "message": message,
            "values": {},
            "fieldErrors": {},
        }

    def build_refused_state(self, error: SubmissionRefusedError, data: QueryDict) -> dict[str, Any]:
        return {
            **self.build_accepted_state(error.message),
            "isAccepted": False,
            "values": dict(data.lists()),
            "fieldErrors": error.details.get("fields", {}),
        }


def read_form_key(request: HttpRequest) -> FormKey:
    if len(request.body) > MAX_BODY_BYTES:
        raise TooLargeError("The form exceeds the limit of 1 MB.")
    form_key = FormKey.parse(request.POST.get(FORM_KEY_FIELD, ""))
    if form_key is None:
        raise InvalidRequestError(
            f'Send the form\'s fields URL-encoded, including "{FORM_KEY_FIELD}".'
        )
    return form_key


def get_released_form(
    release: Release, component_ids: Collection[str], form_key: FormKey
) -> FormDeclaration:
    """Raise Http404 unless `form_key` names one of `component_ids` that declares a form."""
    content: ReleaseContent = release.content
    if form_key.component_id in component_ids and (
        form := content["components"][form_key.component_id]["form"]
    ):
        return form
    raise Http404
