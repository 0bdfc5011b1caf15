"""Base classes and field types that the schemas of all domains share."""

from datetime import UTC, date, datetime
from typing import Annotated, Any
from zoneinfo import available_timezones

from babel.numbers import list_currencies
from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, Field, StringConstraints
from pydantic_core import PydanticCustomError

TIME_ZONE_NAMES = available_timezones()
CURRENCY_CODES = list_currencies()
MIN_INSTANT = datetime(1970, 1, 1, tzinfo=UTC)
MAX_INSTANT = datetime(2200, 1, 1, tzinfo=UTC)


class RequestSchema(BaseModel):
    model_config = ConfigDict(extra="forbid")


class PartialSchema(RequestSchema):
    """Makes every inherited field optional, for PATCH. Only `model_fields_set` holds values."""

    @classmethod
    def __pydantic_init_subclass__(cls, **kwargs: Any) -> None:
        for field in cls.model_fields.values():
            field.default = None
            field.default_factory = None
        cls.model_rebuild(force=True)


class ResponseSchema(BaseModel):
    model_config = ConfigDict(from_attributes=True)


def _collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def _convert_to_utc(instant: datetime) -> datetime:
    return instant.astimezone(UTC)


def _validate_time_zone(name: str) -> str:
    if name not in TIME_ZONE_NAMES:
        raise PydanticCustomError("invalid_time_zone", "expected an IANA time zone name")
    return name


def _validate_currency(code: str) -> str:
    if code not in CURRENCY_CODES:
        raise PydanticCustomError("invalid_currency", "expected an ISO 4217 currency code")
    return code


# PostgreSQL cannot store NUL in a text column.
Text = Annotated[str, StringConstraints(pattern=r"^[^\x00]*$")]
Line = Annotated[Text, StringConstraints(strip_whitespace=True)]
MAX_TITLE_LENGTH = 120
Title = Annotated[
    Line, StringConstraints(min_length=1, max_length=MAX_TITLE_LENGTH), AfterValidator(_collapse_whitespace)
]
Name = Annotated[Line, StringConstraints(min_length=1, max_length=60), AfterValidator(_collapse_whitespace)]
Instant = Annotated[
    AwareDatetime,
    Field(ge=MIN_INSTANT, lt=MAX_INSTANT),
    AfterValidator(_convert_to_utc),
]
CalendarDate = Annotated[date, Field(ge=date(1970, 1, 1), lt=date(2200, 1, 1))]
TimeOfDay = Annotated[str, StringConstraints(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
TimeZoneName = Annotated[str, AfterValidator(_validate_time_zone)]
CurrencyCode = Annotated[Line, StringConstraints(to_upper=True), AfterValidator(_validate_currency)]
