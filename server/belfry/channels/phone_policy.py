import re
from functools import cache

import phonenumbers
from phonenumbers import PhoneMetadata, PhoneNumberType

from belfry.channels.addresses import get_calling_code, is_email_address
from belfry.core.settings import Settings

SURCHARGED_NUMBER_TYPES = {PhoneNumberType.PREMIUM_RATE, PhoneNumberType.SHARED_COST}


def is_address_blocked(address: str, settings: Settings) -> bool:
    """Return whether `address` is a surcharged or satellite number, or is outside the allowed countries."""
    if is_email_address(address):
        return False
    calling_code = get_calling_code(address)
    if settings.allowed_calling_codes and calling_code not in settings.allowed_calling_codes:
        return True
    if not calling_code or calling_code in phonenumbers.COUNTRY_CODES_FOR_NON_GEO_REGIONS:
        return True
    # Classifying a number is slow, and is only needed if a surcharged pattern occurs in it.
    if not any(pattern.search(address) for pattern in _list_surcharged_patterns(calling_code)):
        return False
    return phonenumbers.number_type(phonenumbers.parse(address)) in SURCHARGED_NUMBER_TYPES


@cache
def _list_surcharged_patterns(calling_code: int) -> list[re.Pattern[str]]:
    return [
        re.compile(f"(?:{description.national_number_pattern})$")
        for region in phonenumbers.region_codes_for_country_code(calling_code)
        if (metadata := PhoneMetadata.metadata_for_region(region))
        for description in (metadata.premium_rate, metadata.shared_cost)
        if description and description.national_number_pattern
    ]
