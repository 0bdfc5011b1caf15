from typing import Literal

from pydantic_settings import SettingsConfigDict

from belfry.settings import EnvironmentSettings


class SmtpSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="SMTP_")

    host: str | None = None
    port: int = 587
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str | None = None
    password: str | None = None
    from_address: str = "belfry@localhost"
