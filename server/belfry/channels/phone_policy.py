import phonenumbers
from phonenumbers import PhoneNumberType

from belfry.channels.addresses import is_email_address, parse_phone
from belfry.core.settings import Settings

SURCHARGED_NUMBER_TYPES = {PhoneNumberType.PREMIUM_RATE, PhoneNumberType.SHARED_COST}


def is_address_blocked(address: str, settings: Settings) -> bool:
    """Return whether `address` is a surcharged or satellite number, or is outside the allowed countries."""
    if is_email_address(address):
        return False
    number = parse_phone(address)
    if settings.allowed_calling_codes and number.country_code not in settings.allowed_calling_codes:
        return True
    return (
        number.country_code in phonenumbers.COUNTRY_CODES_FOR_NON_GEO_REGIONS
        or phonenumbers.number_type(number) in SURCHARGED_NUMBER_TYPES
    )
