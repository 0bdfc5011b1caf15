from collections import Counter
from mailbox import Maildir

import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Mailbox

from belfry.core.channel_sender import Channel
from benchmarks.harness.processes import find_free_port
from tests.faults.system import ANSWERED_BEFORE_FAULT


@pytest.fixture
def mailbox(deployment, tmp_path):
    controller = Controller(Mailbox(tmp_path / "mail"), "127.0.0.1", find_free_port(), ready_timeout=60)
    controller.start()
    deployment.environment |= {
        "SMTP_HOST": controller.hostname,
        "SMTP_PORT": str(controller.port),
        "SMTP_SECURITY": "none",
        "SMTP_FROM_ADDRESS": "belfry@example.com",
    }
    yield Maildir(tmp_path / "mail")
    controller.stop()


def test_email_and_push_finish_while_the_sms_gateway_hangs(system, mailbox):
    system.start_worker("email")
    sms_phones = system.start_burst()

    system.add_reminders(100, Channel.EMAIL)
    system.add_reminders(100, Channel.PUSH)

    system.wait_for_accepted_attempts(ANSWERED_BEFORE_FAULT + 200)
    assert len(mailbox) == 100
    assert system.get_messaged_phones() < sms_phones


def test_nothing_is_sent_after_an_acknowledgement_while_the_gateway_hangs(system):
    phones = system.start_burst()

    system.acknowledge_reminders(phones)
    earlier_counts = system.count_messages()
    system.gateway.release_responses()
    later_phones = system.add_reminders(1)

    system.wait_for_messages(later_phones)
    assert system.count_messages() == earlier_counts + Counter(later_phones)
