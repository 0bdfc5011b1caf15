from typing import Annotated, Literal

from pydantic import Field, SecretStr, StringConstraints, ValidationInfo, field_validator
from pydantic_core import PydanticCustomError
from pydantic_settings import SettingsConfigDict

from belfry.channels.gateway_settings import GatewaySettings, RateLimitedSettings

Security = Literal["starttls", "tls", "none"]
MailboxAddress = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9._+-]+@[A-Za-z0-9.-]+$")]


class SmtpSettings(RateLimitedSettings):
    model_config = SettingsConfigDict(env_prefix="SMTP_")

    host: str
    port: int = 587
    security: Security = "starttls"
    username: str | None = None
    password: SecretStr | None = None
    from_address: MailboxAddress
    max_connections: int = Field(default=10, ge=1)

    @field_validator("password")
    @classmethod
    def _require_both_credentials(cls, password: SecretStr | None, info: ValidationInfo) -> SecretStr | None:
        if (password is None) != (info.data.get("username") is None):
            raise PydanticCustomError("incomplete_credentials", "Must be set together with SMTP_USERNAME")
        return password


class ImapSettings(GatewaySettings):
    model_config = SettingsConfigDict(env_prefix="IMAP_")

    host: str
    port: int = 993
    security: Security = "tls"
    username: str
    password: SecretStr
    reply_address: MailboxAddress
    """The address of the mailbox, which must also receive mail for `name+anything@domain`."""
