from contextlib import suppress

import phonenumbers

MAX_SHORT_CODE_LENGTH = 6


def list_number_readings(text: str, region: str | None) -> list[str]:
    """Return the E.164 numbers that the sender `text` can mean, most likely first; none for a name or code.

    Gateways report +447400123456, 447400123456 or a national format, whose `region` a short code lacks.
    """
    if len(text) <= MAX_SHORT_CODE_LENGTH:
        return []
    international_number = parse_valid_number(f"+{text.removeprefix('+')}")
    regions = [region] if region else sorted(phonenumbers.SUPPORTED_REGIONS)
    national_numbers = [parse_valid_number(text, candidate_region) for candidate_region in regions]
    if region and not text.startswith(str(phonenumbers.country_code_for_region(region))):
        readings = [*national_numbers, international_number]
    else:
        readings = [international_number, *national_numbers]
    return list(dict.fromkeys(filter(None, readings)))


def parse_valid_number(text: str, region: str | None = None) -> str | None:
    with suppress(phonenumbers.NumberParseException):
        number = phonenumbers.parse(text, region)
        if phonenumbers.is_valid_number(number):
            return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
    return None
