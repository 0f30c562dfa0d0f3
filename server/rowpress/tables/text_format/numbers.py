import re
import unicodedata
from collections import Counter
from collections.abc import Iterable
from decimal import Decimal
from functools import lru_cache
from typing import Literal, TypeAlias

from babel import Locale, UnknownLocaleError
from babel.numbers import get_decimal_symbol

DecimalSeparator: TypeAlias = Literal[".", ","]

MAX_NUMBER_LENGTH = 400
NEUTRAL_GROUP_SEPARATORS = " '\N{NO-BREAK SPACE}\N{NARROW NO-BREAK SPACE}\u2019"


def _compile_number_pattern(decimal_separator: str, group_separator: str) -> re.Pattern[str]:
    group = f"[{group_separator}{NEUTRAL_GROUP_SEPARATORS}]"
    return re.compile(
        rf"""
        (?P<sign>[+-]?)
        (?=[{decimal_separator}]?\d)
        (?P<integer>
            \d*
            | [1-9]\d{{0,2}} (?:{group}\d{{3}})+             # 1,234,567
            | [1-9]\d? (?:{group}\d{{2}})+ {group}\d{{3}}    # 12,34,567
        )
        (?:[{decimal_separator}](?P<fraction>\d+))?
        (?P<exponent>[eE][+-]?\d{{1,3}})?
        """,
        re.VERBOSE | re.ASCII,
    )


NUMBER_PATTERNS: dict[DecimalSeparator, re.Pattern[str]] = {
    ".": _compile_number_pattern(".", ","),
    ",": _compile_number_pattern(",", "."),
}
NON_DIGIT_PATTERN = re.compile(r"\D")
AMOUNT_PATTERN = re.compile(
    r"(?P<sign>[+\-\N{MINUS SIGN}]?)(?P<prefix>[^\w.,+\-\N{MINUS SIGN}]?)"
    r"(?P<number>.*?)(?P<suffix>\W?)",
    re.DOTALL,
)


def parse_decimal(text: str, decimal_separator: DecimalSeparator) -> Decimal | None:
    """Return the exact value of text, or None if it is not a number with that separator."""
    if len(text) > MAX_NUMBER_LENGTH:
        return None
    match = NUMBER_PATTERNS[decimal_separator].fullmatch(text.replace("\N{MINUS SIGN}", "-"))
    if match is None:
        return None
    sign, integer, fraction, exponent = match.groups(default="")
    # Scientific notation has no group separators, so 1.234e5 has one reading.
    if exponent and NON_DIGIT_PATTERN.search(integer):
        return None
    return Decimal(f"{sign}0{NON_DIGIT_PATTERN.sub('', integer)}.{fraction}{exponent}")


def strip_currency_notation(text: str) -> str:
    """Remove a currency symbol, and replace accounting parentheses with a minus sign."""
    if text.startswith("(") and text.endswith(")"):
        text = f"-{text[1:-1]}"
    match = AMOUNT_PATTERN.fullmatch(text)
    if match is None:
        return text
    symbol = match["prefix"] + match["suffix"]
    if len(symbol) != 1 or unicodedata.category(symbol) != "Sc":
        return text
    return match["sign"] + match["number"].strip()


def detect_decimal_separator(texts: Iterable[str]) -> DecimalSeparator | None:
    """Return the separator with which more of texts are numbers, or None for a tie."""
    numbers = [strip_currency_notation(text.strip()) for text in set(texts)]
    match_counts = Counter(
        separator
        for separator in NUMBER_PATTERNS
        for number in numbers
        if parse_decimal(number, separator) is not None
    )
    if match_counts["."] == match_counts[","]:
        return None
    return match_counts.most_common(1)[0][0]


@lru_cache
def get_locale_decimal_separator(locale: str) -> DecimalSeparator:
    """Return the separator of a BCP 47 locale, or "." if Babel has no data for it."""
    locale_without_extensions = locale.partition("-u-")[0]
    try:
        symbol = get_decimal_symbol(Locale.parse(locale_without_extensions, sep="-"))
    except (UnknownLocaleError, ValueError):
        return "."
    return "," if symbol == "," else "."
