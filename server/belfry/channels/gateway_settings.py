import math
from typing import Self

from pydantic import Field, ValidationError
from pydantic_settings import DotEnvSettingsSource, EnvSettingsSource

from belfry.core.settings import EnvironmentSettings

MIN_MESSAGES_PER_SECOND = 0.2


class GatewaySettings(EnvironmentSettings):
    """The settings of an optional gateway: either none of them is set, or all the required ones are."""

    @classmethod
    def load_if_configured(cls) -> Self | None:
        """Return `None` if no setting is present, and end the process if one is missing or invalid."""
        values = EnvSettingsSource(cls)() | DotEnvSettingsSource(cls)()
        if values.keys().isdisjoint(cls.model_fields):
            return None
        try:
            return cls()
        except ValidationError as error:
            raise SystemExit(cls.describe_error(error)) from error


class RateLimitedSettings(GatewaySettings):
    max_connections: int
    max_messages_per_second: float | None = Field(default=None, ge=MIN_MESSAGES_PER_SECOND)

    @property
    def max_concurrency(self) -> int:
        """A send waits for the rate limit within its timeout, so few may wait at the same time."""
        return min(self.max_connections, math.ceil(self.max_messages_per_second or self.max_connections))
