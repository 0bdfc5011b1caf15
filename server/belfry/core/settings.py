from pathlib import Path

from pydantic import Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict


class EnvironmentSettings(BaseSettings):
    """Base class of all settings: values come from environment variables, then from `.env`."""

    model_config = SettingsConfigDict(
        env_file=".env", env_ignore_empty=True, extra="ignore", hide_input_in_errors=True
    )

    @classmethod
    def describe_error(cls, error: ValidationError) -> str:
        """Return one line that names the environment variable of each invalid setting."""
        prefix = cls.model_config["env_prefix"]
        problems = [f"{prefix}{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        return f"Invalid settings. {'; '.join(problems)}"


class Settings(EnvironmentSettings):
    database_url: str
    redis_url: str
    redis_key_prefix: str = "belfry"
    secret_key: SecretStr = Field(min_length=32)
    public_url: str
    storage_directory: Path
    metrics_token: SecretStr | None = None
    embedding_model_directory: Path | None = None
    """The sentence encoder's TensorFlow.js files. Without them the AI features report `ai_unavailable`."""
    exchange_rate_url: str = "https://www.ecb.europa.eu/stats/eurofxref/eurofxref-hist-90d.xml"
    kannel_from_number: str | None = None
    """Shown as the number to text START to. `KannelSettings` validates the same variable."""

    code_requests_per_address: str = "5 per 15 minutes"
    code_requests_per_client: str = "30 per hour"
    code_guesses_per_address: str = "5 per 15 minutes"
    code_guesses_per_client: str = "60 per hour"

    daily_sms_quota: int = 750
    daily_whatsapp_quota: int = 500
    daily_email_quota: int = 500
    daily_voice_quota: int = 50
    daily_sms_budget: int = 5000
    daily_whatsapp_budget: int = 5000
    daily_email_budget: int = 20_000
    daily_voice_budget: int = 1000
    daily_system_sms_budget: int = 500
    """Segments for each of sign-in codes, invitations and notices of a changed address."""
    daily_system_sms_reserve: int = 500
    """Segments beyond that budget for each of codes and notices, for existing accounts only."""
    hourly_recipient_limit: int = 20
    allowed_calling_codes: set[int] = set()
    """Country calling codes that may be messaged, such as `[44, 1]`. Production SMS and voice need it."""
