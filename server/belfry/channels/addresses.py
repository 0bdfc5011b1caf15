"""Normalises e-mail addresses to lower case and phone numbers to E.164."""

import unicodedata
from typing import Annotated

import phonenumbers
from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, StringConstraints, ValidationInfo
from pydantic_core import PydanticCustomError

from belfry.core.protocols.channel_sender import Channel


def is_email_address(address: str) -> bool:
    return "@" in address


def get_calling_code(phone: str) -> int:
    """Return the country calling code of a normalised number, or 0. No code is a prefix of another."""
    prefixes = (int(phone[1:end]) for end in (2, 3, 4))
    return next((prefix for prefix in prefixes if prefix in phonenumbers.COUNTRY_CODE_TO_REGION_CODE), 0)


def format_address(address: str) -> str:
    """Group the digits of an E.164 number. An e-mail address or a short code is returned unchanged."""
    if is_email_address(address) or not address.startswith("+"):
        return address
    number = phonenumbers.parse(address)
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.INTERNATIONAL)


def get_default_channel(address: str) -> Channel:
    return Channel.EMAIL if is_email_address(address) else Channel.SMS


def _remove_format_characters(text: str) -> str:
    """Remove the invisible direction marks that text copied from an address book contains."""
    return "".join(character for character in text if unicodedata.category(character) != "Cf").strip()


def _normalize_email(text: str) -> str:
    try:
        return validate_email(text, check_deliverability=False).normalized.lower()
    except EmailNotValidError as error:
        raise PydanticCustomError("invalid_email", "expected an e-mail address") from error


def _normalize_phone(text: str, info: ValidationInfo) -> str:
    invalid_phone_error = PydanticCustomError("invalid_phone", "expected a phone number")
    try:
        number = phonenumbers.parse(text, info.data.get("region"))
    except phonenumbers.NumberParseException as error:
        raise invalid_phone_error from error
    if not phonenumbers.is_valid_number(number):
        raise invalid_phone_error
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def _normalize_address(text: str, info: ValidationInfo) -> str:
    return _normalize_email(text) if is_email_address(text) else _normalize_phone(text, info)


RegionCode = Annotated[str, StringConstraints(to_upper=True, pattern=r"^[A-Za-z]{2}$")]
_AddressText = Annotated[str, StringConstraints(max_length=254), AfterValidator(_remove_format_characters)]
EmailAddress = Annotated[_AddressText, AfterValidator(_normalize_email)]
# A national number is parsed in the schema's `region` field, which must be declared before it.
PhoneNumber = Annotated[_AddressText, AfterValidator(_normalize_phone)]
Address = Annotated[_AddressText, AfterValidator(_normalize_address)]
