from typing import Self

from pydantic import ValidationError
from pydantic_settings import DotEnvSettingsSource, EnvSettingsSource

from belfry.core.settings import EnvironmentSettings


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
