from dataclasses import replace
from datetime import timedelta
from unittest.mock import Mock

import pytest

from belfry.core.job import Job
from belfry.entrypoints.scheduling.celery_app import create_celery_app
from belfry.entrypoints.scheduling.scheduler import Scheduler
from belfry.reminders.delivery.jobs import JOBS as DELIVERY_JOBS
from dev.databases import delete_redis_keys
from tests.query_log import record_queries


def create_job(count_due_tasks, name="example"):
    return Job(name, lambda _runtime: None, count_due_tasks, poll_interval=timedelta(0))


@pytest.fixture
def poll_jobs(runtime):
    """Poll once and return the length of the Celery queue."""

    def _poll_jobs(*jobs):
        with create_celery_app(runtime) as celery_app:
            Scheduler(runtime, celery_app, jobs).poll_jobs()
        return runtime.redis.llen(runtime.build_redis_key("celery:background"))

    return _poll_jobs


def test_nothing_is_enqueued_when_nothing_is_due(poll_jobs):
    assert poll_jobs(create_job(lambda _transaction: 0)) == 0


def test_one_statement_polls_all_delivery_jobs(runtime, poll_jobs):
    with record_queries(runtime) as statements:
        poll_jobs(*DELIVERY_JOBS)

    assert len(statements) == 1


def test_waiting_tasks_are_not_enqueued_again(poll_jobs):
    job = create_job(lambda _transaction: 2)
    poll_jobs(job)

    assert poll_jobs(job) == 2


def test_task_is_enqueued_again_after_redis_loses_it(poll_jobs, settings):
    job = create_job(lambda _transaction: 1)
    poll_jobs(job)
    delete_redis_keys(settings)

    assert poll_jobs(job) == 1


def test_failing_poll_does_not_block_other_jobs(poll_jobs):
    failing_job = create_job(lambda _transaction: 1 // 0, name="failing")

    assert poll_jobs(failing_job, create_job(lambda _transaction: 1)) == 1


def test_task_is_enqueued_again_after_a_worker_takes_it_and_dies(runtime, poll_jobs):
    job = create_job(lambda _transaction: 1)
    poll_jobs(job)
    runtime.redis.rpop(runtime.build_redis_key("celery:background"))

    assert poll_jobs(job) == 1


def test_outage_is_logged_at_its_start_and_end(runtime, caplog):
    caplog.set_level("INFO", logger="belfry")
    job = create_job(Mock(side_effect=[ConnectionError, ConnectionError, ConnectionError, 0, 0]))
    scheduler = Scheduler(runtime, create_celery_app(runtime), [job])

    for _ in range(5):
        scheduler.poll_jobs()

    assert caplog.messages == ["poll failed", "poll recovered"]


def test_daily_job_is_polled_again_soon_after_a_failure(runtime, clock):
    count_due_tasks = Mock(side_effect=[ConnectionError, 0])
    job = replace(create_job(count_due_tasks), poll_interval=timedelta(days=1))
    scheduler = Scheduler(runtime, create_celery_app(runtime), [job])
    scheduler.poll_jobs()
    clock.advance_time(minutes=1)

    scheduler.poll_jobs()

    assert count_due_tasks.call_count == 2
