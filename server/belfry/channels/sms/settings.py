from pydantic import Field, HttpUrl, SecretStr
from pydantic_settings import SettingsConfigDict

from belfry.channels.gateway_settings import GatewaySettings


class KannelSettings(GatewaySettings):
    model_config = SettingsConfigDict(env_prefix="KANNEL_")

    send_url: HttpUrl
    """The `sendsms` endpoint, such as `http://127.0.0.1:13013/cgi-bin/sendsms`."""
    username: str
    password: SecretStr
    from_number: str
    callback_url: HttpUrl = HttpUrl("http://127.0.0.1:8000")
    """The address at which Kannel reaches Belfry's API."""
    webhook_secret: str = Field(pattern=r"^[A-Za-z0-9_-]{16,}$", repr=False)
    """Kannel reads it from a URL in which `%` starts an escape code, so it is limited to URL-safe text."""
    max_connections: int = Field(default=100, ge=1)
