from typing import Annotated

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from belfry.core.protocols.channel_sender import Channel


def _validate_unique_channels(channels: list[Channel]) -> list[Channel]:
    if len(set(channels)) < len(channels):
        raise PydanticCustomError("duplicate_channel", "expected each channel at most once")
    return channels


def _reject_push(channels: list[Channel]) -> list[Channel]:
    if Channel.PUSH in channels:
        raise PydanticCustomError("push_only_for_contacts", "channel=push cannot reach a contact")
    return channels


ContactChannels = Annotated[
    list[Channel], AfterValidator(_validate_unique_channels), AfterValidator(_reject_push)
]
ChannelList = Annotated[
    list[Channel], Field(min_length=1, max_length=len(Channel)), AfterValidator(_validate_unique_channels)
]
