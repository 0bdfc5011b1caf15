from datetime import UTC, datetime, time
from uuid import uuid4

from belfry.channels.inbound import InboundHooks, InboundReply
from belfry.core.protocols.channel_sender import Channel
from tests.jobs import run_due_jobs


class DeliveryDriver:
    """Runs the delivery engine on the test's clock and acts as gateways and recipients."""

    def __init__(self, runtime):
        self._runtime = runtime
        self._inbound_hooks = runtime.get_hooks(InboundHooks)

    def run_at(self, time_text):
        """Set the clock to an ISO instant or to "HH:MM" UTC today, and return the new messages."""
        clock = self._runtime.clock
        if "T" not in time_text:
            time_text = datetime.combine(clock.now(), time.fromisoformat(time_text), UTC).isoformat()
        clock.set_time(time_text)
        run_due_jobs(self._runtime)
        messages = []
        for sender in self._runtime.channel_senders.values():
            messages += sender.messages
            sender.messages.clear()
        return messages

    def expect_messages(self, time_text, *expected_routes):
        """Require exactly the `(channel, address)` pairs of `expected_routes`; return their messages."""
        messages = self.run_at(time_text)
        assert sorted((message.channel, message.address) for message in messages) == sorted(expected_routes)
        return sorted(messages, key=lambda message: expected_routes.index((message.channel, message.address)))

    def send_reply(self, address, text, **fields):
        """Deliver an SMS, unless `fields` of `InboundReply` differ, and return the text of the answer."""
        defaults = {"channel": Channel.SMS, "message_id": str(uuid4()), "sent_at": self._runtime.clock.now()}
        reply = InboundReply(address=address, text=text, **defaults | fields)
        answer = self._inbound_hooks.receive_reply(self._runtime, reply)
        return answer.text if answer else None

    def send_receipt(self, message, is_delivered):
        with self._runtime.begin_transaction() as transaction:
            self._inbound_hooks.record_receipt(transaction, message.id, is_delivered)
