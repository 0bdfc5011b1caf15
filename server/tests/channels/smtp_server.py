import asyncio
from contextlib import contextmanager
from email import message_from_bytes, policy
from functools import partial
from socket import create_server

from aiosmtpd.smtp import SMTP
from anyio.from_thread import start_blocking_portal


class RecordingHandler:
    """Stores each e-mail. A test can set the reply to RCPT, or drop the connection after DATA."""

    def __init__(self, port):
        self.port = port
        self.recipient_reply = "250 OK"
        self.disconnects_after_data = False
        self.recipients = []
        self.emails = []

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        self.recipients.append(address)
        return self.recipient_reply

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.emails.append(message_from_bytes(envelope.content, policy=policy.default))
        if self.disconnects_after_data:
            server.transport.abort()
        return "250 OK"


def accept_sample_credentials(_mechanism, username, password):
    return (username, password) == (b"belfry@example.com", b"CHANGE_ME_MAIL_PASSWORD")


@contextmanager
def run_smtp_server(**smtp_options):
    with create_server(("127.0.0.1", 0)) as listener, start_blocking_portal() as portal:
        handler = RecordingHandler(port=listener.getsockname()[1])
        create_protocol = partial(
            SMTP,
            handler,
            hostname="localhost",
            enable_SMTPUTF8=True,
            auth_callback=accept_sample_credentials,
            **smtp_options,
        )
        loop = portal.call(asyncio.get_running_loop)
        server = portal.call(partial(loop.create_server, create_protocol, sock=listener))
        yield handler
        portal.call(server.close)
