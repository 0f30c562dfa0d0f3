import unicodedata
from typing import Any

from rest_framework import serializers

from rowpress.accounts.models import User


class AccountEmailField(serializers.EmailField):
    """An address in the spelling that identifies its account."""

    def __init__(self) -> None:
        super().__init__(max_length=254)

    def to_internal_value(self, data: Any) -> str:
        address = super().to_internal_value(data).lower()
        normalized_address = _normalize_address(address)
        # An account that is stored under the spelling in `data` must stay reachable.
        if normalized_address != address and User.objects.filter(email=address).exists():
            return address
        return normalized_address


def _normalize_address(address: str) -> str:
    """Fold full-width letters, and remove the invisible characters of a pasted `address`."""
    characters = unicodedata.normalize("NFKC", address).lower()
    return "".join(character for character in characters if unicodedata.category(character) != "Cf")
