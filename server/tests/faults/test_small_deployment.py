import signal

import pytest

from belfry.core.protocols.channel_sender import Channel
from belfry.entrypoints.jobs import JOBS
from belfry.reminders.delivery.claiming.quarantines import REPORT_TITLE
from belfry.reminders.delivery.sending.dispatch import LEASES_PER_CONNECTION
from benchmarks.harness.deployment import create_deployment
from benchmarks.harness.processes import wait_until
from tests.faults.small_deployment import SmallDeployment, read_unit_command
from tests.faults.smtp_server import run_smtp_server

INVALID_TIME_ZONE = "Mars/Olympus_Mons"


@pytest.fixture(scope="module")
def started_deployment():
    with create_deployment() as deployment, run_smtp_server(deployment) as mailbox:
        yield SmallDeployment(deployment, mailbox)
        deployment.print_logs()


@pytest.fixture
def deployment(started_deployment):
    yield started_deployment
    started_deployment.worker.send_signal(signal.SIGCONT)
    started_deployment.reset_state()


def send_email_reminder(deployment):
    expected_count = len(deployment.mailbox) + 1
    deployment.add_reminders(1, Channel.EMAIL)
    wait_until(lambda: len(deployment.mailbox) == expected_count, "the e-mail arrives")


def test_worker_has_a_thread_for_every_job():
    command = read_unit_command("worker")

    assert int(command[command.index("--concurrency") + 1]) > len(JOBS)


def test_row_that_raises_is_reported_to_its_owner_and_the_rest_is_sent(deployment):
    # The stopped worker then finds all the reminders in one batch.
    deployment.worker.send_signal(signal.SIGSTOP)
    deployment.add_reminders(1, minutes_late=1, time_zone=INVALID_TIME_ZONE)
    other_phones = deployment.add_reminders(20)

    deployment.worker.send_signal(signal.SIGCONT)

    deployment.wait_for_messages(other_phones)
    wait_until(lambda: len(deployment.mailbox), "the owner is told")
    assert sorted(deployment.list_messaged_phones()) == other_phones
    assert [email["Subject"] for email in deployment.mailbox] == [f"{REPORT_TITLE}: Take your tablets"]


def test_quarantined_reminder_shows_in_the_metrics_apart_from_a_stall(deployment):
    deployment.add_reminders(1, minutes_late=5, time_zone=INVALID_TIME_ZONE)

    wait_until(lambda: len(deployment.mailbox), "the owner is told")

    assert deployment.get_lag_seconds("quarantine") >= 300
    assert deployment.get_lag_seconds("opening") == 0


def test_backlog_of_a_large_account_does_not_precede_another_account(deployment):
    deployment.gateway.hold_responses()
    deployment.add_backlog(recipient_count=200)
    wait_until(lambda: deployment.gateway.held_messages, "the backlog reaches the gateway")
    [phone] = deployment.add_reminders(1)
    deployment.wait_for_opening()
    earlier_count = len(deployment.gateway.messages)

    deployment.gateway.release_responses()

    deployment.wait_for_messages([phone])
    # One claim's leases were already waiting, and the next claim includes the other account.
    assert deployment.list_messaged_phones().index(phone) < earlier_count + 2 * LEASES_PER_CONNECTION


def test_email_continues_while_the_sms_gateway_hangs(deployment):
    deployment.gateway.hold_responses()
    deployment.add_reminders(900)
    wait_until(lambda: deployment.gateway.held_messages, "the gateway hangs")

    # Each e-mail takes two polls, in which the scheduler also enqueues tasks for the SMS backlog.
    for _ in range(12):
        send_email_reminder(deployment)

    assert deployment.gateway.held_messages == deployment.gateway.messages


def test_forwarded_reply_is_texted_while_the_mail_server_hangs(deployment):
    deployment.mailbox.is_hanging = True
    deployment.add_notice("Mum didn't confirm", is_reply=False)
    wait_until(lambda: deployment.mailbox.held_count, "the mail server hangs")

    phone = deployment.add_notice('Dad replied: "I have fallen"', is_reply=True)

    deployment.wait_for_messages([phone])
    assert deployment.mailbox.held_count == 1


def test_stalled_worker_shows_in_the_metrics_until_it_continues(deployment):
    deployment.worker.send_signal(signal.SIGSTOP)
    phones = deployment.add_reminders(1, minutes_late=5)
    assert deployment.get_lag_seconds("opening") >= 300

    deployment.worker.send_signal(signal.SIGCONT)

    deployment.wait_for_messages(phones)
    assert deployment.get_lag_seconds("opening") == 0


def test_sending_continues_after_a_redis_restart(deployment):
    deployment.services.redis.kill()
    deployment.worker.wait_for_log("Connection to broker lost")
    phones = deployment.add_reminders(1)

    deployment.services.redis.start()

    deployment.wait_for_messages(phones)
    assert deployment.list_messaged_phones() == phones


def test_other_account_is_texted_while_60_000_steps_are_due(deployment):
    deployment.add_backlog(recipient_count=200, reminder_count=300)
    wait_until(lambda: deployment.gateway.messages, "the backlog reaches the gateway")

    deployment.wait_for_messages(deployment.add_reminders(1))

    assert deployment.get_lag_seconds("sms") >= 300
