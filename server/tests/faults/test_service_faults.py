from collections import Counter
from datetime import timedelta

from benchmarks.harness.processes import wait_until
from benchmarks.harness.services import POSTGRES_IMMEDIATE_SHUTDOWN


def restart_redis(system):
    system.sms_worker.wait_for_log(" ready.")  # A worker that is still starting has no connection to lose.
    system.services.redis.kill()
    system.sms_worker.wait_for_log("Connection to broker lost")
    system.services.redis.start()
    system.services.wait_until_ready()


def finish_burst_and_send_more(system, phones):
    """The later reminders need new tasks, so they show that scheduler and workers have reconnected."""
    system.gateway.release_responses()
    system.wait_for_messages(phones)
    later_phones = system.add_reminders(100)
    system.wait_for_messages(later_phones)
    return phones | later_phones


def test_flushed_redis_loses_and_duplicates_nothing(system):
    phones = system.start_burst()

    system.runtime.redis.flushall()

    phones = finish_burst_and_send_more(system, phones)
    assert system.count_messages() == Counter(phones)


def test_restarted_redis_loses_and_duplicates_nothing(system):
    phones = system.start_burst()

    restart_redis(system)

    phones = finish_burst_and_send_more(system, phones)
    assert system.count_messages() == Counter(phones)


def test_sends_that_finish_while_postgres_is_down_are_not_repeated(system):
    phones = system.start_burst()

    system.services.postgres.stop(POSTGRES_IMMEDIATE_SHUTDOWN)
    system.gateway.release_responses()
    wait_until(lambda: not system.gateway.held_messages, "the gateway has responded")
    system.scheduler.wait_for_log("poll failed")
    system.services.postgres.start()
    system.services.wait_until_ready()

    phones = finish_burst_and_send_more(system, phones)
    assert system.count_messages() == Counter(phones)


def test_reminder_due_in_six_hours_is_sent_once_by_two_workers_after_a_redis_restart(system):
    system.start_worker("delivery,sms")
    [phone] = system.add_reminders(1, due_in=timedelta(hours=6))
    system.wait_for_messages(system.add_reminders(1))

    system.clock.advance_time(hours=3)
    restart_redis(system)
    system.wait_for_messages(system.add_reminders(1))
    assert system.count_messages()[phone] == 0

    system.clock.advance_time(hours=3)
    system.wait_for_messages({phone})
    system.wait_for_messages(system.add_reminders(1))
    assert system.count_messages()[phone] == 1
