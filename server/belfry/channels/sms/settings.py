import phonenumbers
from pydantic import Field, HttpUrl, SecretStr
from pydantic_settings import SettingsConfigDict

from belfry.channels.gateway_settings import RateLimitedSettings


class KannelSettings(RateLimitedSettings):
    model_config = SettingsConfigDict(env_prefix="KANNEL_")

    send_url: HttpUrl
    """The `sendsms` endpoint, such as `http://127.0.0.1:13013/cgi-bin/sendsms`."""
    username: str
    password: SecretStr
    from_number: str = Field(pattern=r"^\+?[0-9]{3,15}$")
    """An E.164 number or a short code. A sender name could not receive DONE and STOP."""
    callback_url: HttpUrl = HttpUrl("http://127.0.0.1:8000")
    """The address at which Kannel reaches Belfry's API."""
    webhook_secret: str = Field(pattern=r"^[A-Za-z0-9_-]{16,}$", repr=False)
    """Kannel reads it from a URL in which `%` starts an escape code, so it is limited to URL-safe text."""
    max_connections: int = Field(default=100, ge=1)

    @property
    def region(self) -> str | None:
        """The country of `from_number`, or `None` for a short code."""
        if not self.from_number.startswith("+"):
            return None
        return phonenumbers.region_code_for_country_code(
            phonenumbers.parse(self.from_number).country_code or 0
        )
