"""The server's steps of `e2e/faults/upgrade.faults.ts`, on the database that INSTANCE_NAME names."""

from argparse import ArgumentParser
from dataclasses import replace

from belfry.core.protocols.channel_sender import Channel
from belfry.entrypoints.production import create_runtime
from dev.settings import DevSettings
from tests.delivery_driver import DeliveryDriver
from tests.fakes.channel_sender import FakeChannelSender
from tests.fakes.clock import FakeClock
from tests.released.upgrade import assert_messages_match, restore_released_database


def check_messages(settings):
    senders = {channel: FakeChannelSender() for channel in Channel if channel is not Channel.PUSH}
    runtime = replace(create_runtime(settings), clock=FakeClock(), channel_senders=senders)
    assert_messages_match(DeliveryDriver(runtime), "messages_after_queue.csv")


COMMANDS = {"restore": restore_released_database, "check-messages": check_messages}

parser = ArgumentParser(description=__doc__)
parser.add_argument("command", choices=COMMANDS)
COMMANDS[parser.parse_args().command](DevSettings())
