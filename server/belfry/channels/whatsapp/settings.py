from pydantic import Field, HttpUrl, SecretStr
from pydantic_settings import SettingsConfigDict

from belfry.channels.gateway_settings import MIN_MESSAGES_PER_SECOND, RateLimitedSettings


class WhatsAppSettings(RateLimitedSettings):
    model_config = SettingsConfigDict(env_prefix="WHATSAPP_")

    phone_number_id: str = Field(pattern=r"^[0-9]+$")
    access_token: SecretStr
    app_secret: SecretStr
    """The key of the webhook signatures."""
    verify_token: SecretStr
    api_url: HttpUrl = HttpUrl("https://graph.facebook.com/v24.0")
    template_language: str = "en"
    max_connections: int = Field(default=20, ge=1)
    max_messages_per_second: float | None = Field(default=80, ge=MIN_MESSAGES_PER_SECOND)
