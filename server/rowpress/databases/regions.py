"""The time zones and locales that a database can use."""

import functools
import re
import zoneinfo

import babel.core
import babel.dates
import babel.localedata

# Language, optional script and optional region. Phones append extensions, which are dropped.
LOCALE_PATTERN = re.compile(
    r"([a-z]{2,3})(-[a-z]{4})?(-[a-z]{2}|-[0-9]{3})?(?:-[a-z0-9]{1,8})*", re.ASCII | re.IGNORECASE
)
UNKNOWN_TERRITORY = "ZZ"


@functools.cache
def get_time_zone_names() -> set[str]:
    """Return the IANA names, less the two tzdata entries that JavaScript's Intl rejects."""
    return zoneinfo.available_timezones() - {"Factory", "localtime"}


def normalize_locale(locale: str) -> str | None:
    """Return `locale` as a BCP 47 tag without extensions, or None if it is malformed."""
    match = LOCALE_PATTERN.fullmatch(locale.replace("_", "-"))
    if match is None:
        return None
    language, script, region = match.groups(default="")
    return language.lower() + script.title() + region.upper()


@functools.cache
def list_time_zone_options() -> list[dict[str, str]]:
    """Return the canonical zones, by English city and country name."""
    english = babel.Locale("en")
    names = {"UTC": "Coordinated Universal Time"}
    for zone, territory in babel.core.get_global("zone_territories").items():
        if zone in get_time_zone_names() and territory != UNKNOWN_TERRITORY:
            city = babel.dates.get_timezone_location(zone, english, return_city=True)
            names[zone] = f"{city}, {english.territories[territory]}"
    return _build_options(names)


@functools.cache
def list_locale_options() -> list[dict[str, str]]:
    """Return the locales that have a region, by English name."""
    locales = map(babel.Locale.parse, babel.localedata.locale_identifiers())
    names = {
        str(locale).replace("_", "-"): locale.english_name
        for locale in locales
        if locale.territory and not locale.variant and locale.english_name
    }
    return _build_options(names)


def _build_options(names: dict[str, str]) -> list[dict[str, str]]:
    options = [{"value": value, "name": name} for value, name in names.items()]
    return sorted(options, key=lambda option: (option["name"], option["value"]))
