import asyncio
from contextlib import contextmanager
from mailbox import Maildir

from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Mailbox

from benchmarks.harness.processes import find_free_port


class HangingMaildir(Maildir):
    """While `is_hanging`, its server does not respond to a message."""

    is_hanging = False
    held_count = 0


class MailHandler(Mailbox):
    def __init__(self, directory):
        super().__init__(directory)
        self.mailbox = HangingMaildir(directory)

    async def handle_DATA(self, *arguments):  # noqa: N802
        self.mailbox.held_count += 1
        try:
            while self.mailbox.is_hanging:
                await asyncio.sleep(0.05)
            return await super().handle_DATA(*arguments)
        finally:
            self.mailbox.held_count -= 1


@contextmanager
def run_smtp_server(deployment):
    """Yield the mailbox that receives the e-mail of the processes that `deployment` starts from now on."""
    handler = MailHandler(deployment.directory / "mail")
    controller = Controller(handler, "127.0.0.1", find_free_port(), ready_timeout=60)
    controller.start()
    deployment.environment |= {
        "SMTP_HOST": controller.hostname,
        "SMTP_PORT": str(controller.port),
        "SMTP_SECURITY": "none",
        "SMTP_FROM_ADDRESS": "belfry@example.com",
    }
    yield handler.mailbox
    controller.stop()
