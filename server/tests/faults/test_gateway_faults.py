from collections import Counter

import pytest

from belfry.core.protocols.channel_sender import Channel
from belfry.reminders.delivery.models import AttemptResult
from benchmarks.harness.processes import wait_until
from tests.faults.smtp_server import run_smtp_server
from tests.faults.system import ANSWERED_BEFORE_FAULT


@pytest.fixture
def mailbox(deployment, tmp_path):
    with run_smtp_server(deployment) as mailbox:
        yield mailbox


def test_email_and_push_finish_while_the_sms_gateway_hangs(system, mailbox):
    system.start_worker("email")
    sms_phones = system.start_burst()

    system.add_reminders(100, Channel.EMAIL)
    system.add_reminders(100, Channel.PUSH)

    system.wait_for_accepted_attempts(ANSWERED_BEFORE_FAULT + 100)
    # These accounts have no device, so a finished push step is logged as skipped.
    wait_until(lambda: system.count_attempts(AttemptResult.SKIPPED) == 100, "every push step is finished")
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
