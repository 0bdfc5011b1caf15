"""Times in messages, on the clock that their recipient uses."""

from datetime import datetime
from functools import cache
from zoneinfo import ZoneInfo

import phonenumbers
from babel import Locale, UnknownLocaleError
from babel.core import get_global
from babel.dates import get_timezone_location

from belfry.channels.addresses import get_calling_code
from belfry.core.date_formats import format_upcoming_date


def format_time(instant: datetime, time_zone: str, now: datetime, phone: str | None = None) -> str:
    """Return "15:00" or "3:00 PM", after the date if `instant` is not today in `time_zone`."""
    local_time = instant.astimezone(ZoneInfo(time_zone))
    clock_time = format_clock_time(instant, time_zone, phone)
    is_today = local_time.date() == now.astimezone(local_time.tzinfo).date()
    return clock_time if is_today else f"{format_upcoming_date(local_time, now)}, {clock_time}"


def format_clock_time(instant: datetime, time_zone: str, phone: str | None) -> str:
    local_time = instant.astimezone(ZoneInfo(time_zone))
    if _uses_12_hour_clock(phone, time_zone):
        return f"{local_time.hour % 12 or 12}:{local_time:%M} {'AM' if local_time.hour < 12 else 'PM'}"
    return f"{local_time:%H:%M}"


def format_zone_name(time_zone: str) -> str:
    """Return text such as "London time" or "UTC"."""
    if time_zone in ("UTC", "Etc/UTC"):
        return "UTC"
    return f"{get_timezone_location(ZoneInfo(time_zone), locale='en_GB', return_city=True)} time"


def _uses_12_hour_clock(phone: str | None, time_zone: str) -> bool:
    """Return CLDR's convention for the calling code of `phone`, or for `time_zone` if there is no number."""
    if phone:
        return _is_12_hour_region(phonenumbers.region_code_for_country_code(get_calling_code(phone)))
    canonical_zone = get_global("zone_aliases").get(time_zone, time_zone)
    return _is_12_hour_region(get_global("zone_territories").get(canonical_zone))


@cache
def _is_12_hour_region(region: str | None) -> bool:
    # Zones such as UTC have the region "001" or "ZZ", for which Babel would return the locale en_US.
    if region not in phonenumbers.SUPPORTED_REGIONS:
        return False
    try:
        locale = Locale.parse(f"und_{region}")
    except UnknownLocaleError:
        return False
    return "H" not in locale.time_formats["short"].pattern
