from contextlib import suppress

import phonenumbers


def normalize_sender_number(text: str, region: str | None = None) -> str | None:
    """Return the sender of a reply in E.164, or `None` for a name or a short code.

    Gateways report it as +447400123456, as 447400123456, or in the national format of `region`.
    """
    for candidate in (text, f"+{text}"):
        with suppress(phonenumbers.NumberParseException):
            number = phonenumbers.parse(candidate, region)
            if phonenumbers.is_valid_number(number):
                return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
    return None
