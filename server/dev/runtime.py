"""The production runtime with an adjustable clock, fixed rates and an outbox for each missing gateway."""

from dataclasses import replace

from belfry.core.protocols.channel_sender import Channel
from belfry.entrypoints.production import create_runtime
from dev.clock import DevClock
from dev.fake_rate_source import FakeRateSource
from dev.outbox import Outbox
from dev.settings import DevSettings

settings = DevSettings()
_base_runtime = create_runtime(settings)
_gateway_senders = {
    channel: sender
    for channel, sender in _base_runtime.channel_senders.items()
    if channel in settings.gateway_channels
}

clock = DevClock(_base_runtime.redis, _base_runtime.build_redis_key("clock_offset"))
outbox = Outbox(_base_runtime.redis, _base_runtime.build_redis_key("outbox"), clock)
runtime = replace(
    _base_runtime,
    clock=clock,
    rate_source=FakeRateSource(clock),
    channel_senders={
        channel: _gateway_senders.get(channel, outbox) for channel in Channel if channel is not Channel.PUSH
    },
)
