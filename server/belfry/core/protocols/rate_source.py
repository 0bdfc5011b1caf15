import datetime
from decimal import Decimal
from typing import Annotated, Protocol

from pydantic import Field, PlainSerializer, WithJsonSchema

from belfry.core.schemas import ResponseSchema

Rate = Annotated[
    Decimal,
    Field(gt=0, lt=10**9, decimal_places=18),
    PlainSerializer(lambda rate: f"{rate.normalize():f}", when_used="json"),
    WithJsonSchema({"type": "string", "pattern": r"^\d{1,9}(\.\d{1,18})?$"}),
]
"""Major units of the target currency for one major unit of the source currency."""


class DailyRatesRecord(ResponseSchema):
    date: datetime.date
    rates: dict[str, Rate]
    """Units of each currency for one euro."""


class RateSource(Protocol):
    def fetch_rates(self) -> list[DailyRatesRecord]: ...
