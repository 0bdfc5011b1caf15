from dataclasses import dataclass, replace
from datetime import date, datetime
from zoneinfo import ZoneInfo

from babel import Locale

from belfry.ai.locales import parse_locale


@dataclass(frozen=True)
class DateContext:
    now: datetime
    """The current time in the user's zone."""
    locale: Locale
    """Decides whether 3/4 is in April or in March."""
    prefers_past: bool = False
    """Resolves "Friday" and "3 March" to their latest occurrence instead of their next."""

    @property
    def today(self) -> date:
        return self.now.date()

    @property
    def is_day_first(self) -> bool:
        pattern: str = self.locale.date_formats["short"].pattern
        return pattern.index("d") < pattern.index("M")

    def convert_to_zone(self, time_zone: str) -> "DateContext":
        return replace(self, now=self.now.astimezone(ZoneInfo(time_zone)))


def create_date_context(now: datetime, time_zone: str, language_tag: str) -> DateContext:
    return DateContext(now.astimezone(ZoneInfo(time_zone)).replace(microsecond=0), parse_locale(language_tag))
