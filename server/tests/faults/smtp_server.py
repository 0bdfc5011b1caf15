from contextlib import contextmanager
from mailbox import Maildir

from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Mailbox

from benchmarks.harness.processes import find_free_port


@contextmanager
def run_smtp_server(deployment):
    """Yield the mailbox that receives the e-mail of the processes that `deployment` starts from now on."""
    controller = Controller(
        Mailbox(deployment.directory / "mail"), "127.0.0.1", find_free_port(), ready_timeout=60
    )
    controller.start()
    deployment.environment |= {
        "SMTP_HOST": controller.hostname,
        "SMTP_PORT": str(controller.port),
        "SMTP_SECURITY": "none",
        "SMTP_FROM_ADDRESS": "belfry@example.com",
    }
    yield Maildir(deployment.directory / "mail")
    controller.stop()
