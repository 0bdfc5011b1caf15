import asyncio

from belfry.channels.sender import Channel, OutboundMessage, ReminderContent
from belfry.channels.sending import send_batch
from tests.delivery.helpers import DAD_PHONE

DAD_EMAIL = "dad@example.com"
TOKEN = "0123456789abcdef01"
ACKNOWLEDGE_URL = f"https://belfry.example.com/ack/{TOKEN}"


def build_message(channel, **fields):
    address = DAD_EMAIL if channel is Channel.EMAIL else DAD_PHONE
    defaults = {"address": address, "subject": "Maya: Tablets", "text": "Maya: Tablets (09:00)"}
    return OutboundMessage(channel=channel, **defaults | fields)


def build_reminder(**fields):
    defaults = {
        "sender_name": "Maya",
        "title": "Tablets",
        "body": None,
        "time_text": "09:00",
        "token": TOKEN,
        "acknowledge_url": ACKNOWLEDGE_URL,
        "opt_out_url": f"{ACKNOWLEDGE_URL}/stop",
    }
    return ReminderContent(**defaults | fields)


def send_messages(sender, *messages):
    return asyncio.run(send_batch(sender, messages))
