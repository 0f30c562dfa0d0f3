"""The rule for table, column and custom type names."""

MAX_NAME_LENGTH = 64

NAME_RULE = (
    f"Names have up to {MAX_NAME_LENGTH} letters, digits, underscores or single spaces, "
    "and no digit first."
)


def is_valid_name(name: str) -> bool:
    words = name.split(" ")
    return (
        len(name) <= MAX_NAME_LENGTH
        and all(words)
        and "_".join(words).isidentifier()
        # Clients key JavaScript objects by column name, and this key sets the prototype.
        and name != "__proto__"
    )
