"""Derives table and column names from file names and headers."""

from rowpress.csv_transfer.documents import SourceColumn
from rowpress.tables.names import MAX_NAME_LENGTH, is_valid_name

_SUFFIX_LENGTH = len("_100")


def derive_name(text: str, fallback_name: str, used_names: list[str]) -> str:
    """Return a valid name that resembles `text` and is not in `used_names`, ignoring case."""
    base_name = text if is_valid_name(text) else _sanitize_name(text) or fallback_name
    used_keys = {name.casefold() for name in used_names}
    name, number = base_name, 1
    while name.casefold() in used_keys:
        number += 1
        name = f"{base_name[: MAX_NAME_LENGTH - _SUFFIX_LENGTH]}_{number}"
    return name


def derive_column_names(sources: list[SourceColumn]) -> list[str]:
    names: list[str] = []
    for source in sources:
        names.append(derive_name(source.header, f"column_{source.index + 1}", names))
    return names


def get_match_key(name: str) -> str:
    """Return a key that is equal for "Unit price", "unit_price" and "unitPrice"."""
    return _sanitize_name(name).replace("_", "").casefold()


def _sanitize_name(text: str) -> str:
    words = "".join(character if _is_word_character(character) else " " for character in text)
    name = "_".join(words.split())
    return (f"_{name}" if name and not name.isidentifier() else name)[:MAX_NAME_LENGTH]


def _is_word_character(character: str) -> bool:
    return character != "_" and f"_{character}".isidentifier()
