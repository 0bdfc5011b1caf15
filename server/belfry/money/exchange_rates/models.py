import datetime

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from belfry.core.database import Base


class DailyRates(Base):
    __tablename__ = "daily_rates"

    date: Mapped[datetime.date] = mapped_column(primary_key=True)
    rates: Mapped[dict[str, str]] = mapped_column(JSONB)
    """Units of each currency for one euro, as decimal strings."""
