from pathlib import Path
from typing import Literal

from pydantic import DirectoryPath, Field, FilePath
from pydantic_settings import SettingsConfigDict

from belfry.channels.gateway_settings import GatewaySettings

# baresip's account file has no escape sequences.
CREDENTIAL_PATTERN = r'^[^"\\\s]{1,128}$'


class SipSettings(GatewaySettings):
    model_config = SettingsConfigDict(env_prefix="SIP_")

    host: str = Field(pattern=r"^[A-Za-z0-9.-]+(:[0-9]+)?$")
    """The trunk's host name, with an optional port."""
    transport: Literal["udp", "tcp"] = "udp"
    username: str = Field(pattern=CREDENTIAL_PATTERN)
    password: str = Field(pattern=CREDENTIAL_PATTERN, repr=False)
    from_number: str = Field(pattern=r"^\+?[0-9]{3,15}$")
    local_address: str | None = None
    """The address or interface that calls use. The default is the address of the default route."""
    rtp_ports: str = Field(default="20000-29999", pattern=r"^[0-9]+-[0-9]+$")
    ring_seconds: int = Field(default=40, ge=1, le=45)
    max_calls: int = Field(default=10, ge=1)
    speech_voice: str = "en-gb"

    baresip_path: FilePath = Path("/usr/bin/baresip")
    baresip_module_directory: DirectoryPath = Path("/usr/lib/baresip/modules")
    espeak_path: FilePath = Path("/usr/bin/espeak-ng")
    sox_path: FilePath = Path("/usr/bin/sox")
