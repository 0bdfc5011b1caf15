import signal
from collections import Counter

from belfry.reminders.delivery.models import AttemptResult

LEASE_EXPIRY_MINUTES = 45
"""Longer than `LEASES_PER_CONNECTION` times the entrypoint's `SMS_TIMEOUT_SECONDS`."""


def test_killed_worker_duplicates_only_its_sends_in_flight(system):
    phones = system.start_burst()

    system.sms_worker.kill()
    phones_in_flight = system.get_phones_in_flight()
    system.gateway.release_responses()
    system.clock.advance_time(minutes=LEASE_EXPIRY_MINUTES)
    system.sms_worker.start()

    system.wait_for_messages(phones)
    assert system.count_messages() <= Counter(phones) + Counter(phones_in_flight)


def test_worker_replaces_its_killed_pool_processes(system):
    phones = system.start_burst()
    main_process, *pool_processes = system.sms_worker.list_processes()

    # The replacements must start after the clock has advanced, or their leases would expire too.
    main_process.suspend()
    for process in pool_processes:
        process.kill()
    phones_in_flight = system.get_phones_in_flight()
    system.gateway.release_responses()
    system.clock.advance_time(minutes=LEASE_EXPIRY_MINUTES)
    main_process.resume()

    system.wait_for_messages(phones)
    assert system.count_messages() <= Counter(phones) + Counter(phones_in_flight)


def test_acknowledged_reminder_is_not_repeated_after_a_crash(system):
    phones = system.start_burst()
    system.sms_worker.kill()

    phones_in_flight = system.get_phones_in_flight()
    system.acknowledge_reminders(phones_in_flight)
    system.gateway.release_responses()
    system.clock.advance_time(minutes=LEASE_EXPIRY_MINUTES)
    system.sms_worker.start()

    system.wait_for_accepted_attempts(len(phones - phones_in_flight))
    assert system.count_messages() == Counter(phones)


def test_terminated_worker_finishes_its_leases_and_leaves_the_backlog(system):
    phones = system.start_burst()

    system.sms_worker.send_signal(signal.SIGTERM)
    system.sms_worker.wait_for_log("Warm shutdown")
    system.gateway.release_responses()

    assert system.sms_worker.wait_for_exit() == 0
    assert system.count_attempts(AttemptResult.SENDING) == 0
    assert system.count_messages() < Counter(phones)


def test_killed_scheduler_loses_nothing(system):
    phones = system.start_burst()

    system.scheduler.kill()
    system.gateway.release_responses()
    system.wait_for_messages(phones)
    phones |= system.add_reminders(100)
    system.scheduler.start()

    system.wait_for_messages(phones)
    assert system.count_messages() == Counter(phones)
