import asyncio
from uuid import uuid4

from belfry.core.limits.work_limiter import WorkKind, WorkLimiter

BUSY_USER_ID, OTHER_USER_ID = uuid4(), uuid4()


def run_requests(requests):
    """Return the requests in the order in which they started, and the most that ran at once."""
    limiter, started_requests, running_requests, running_counts = WorkLimiter(), [], [], []

    async def run_request(request):
        async with limiter.acquire_slot(*request):
            started_requests.append(request)
            running_requests.append(request)
            running_counts.append(len(running_requests))
            await asyncio.sleep(0)
            running_requests.remove(request)

    async def run_all():
        await asyncio.gather(*map(run_request, requests))

    asyncio.run(run_all())
    return started_requests, max(running_counts)


def test_request_does_not_wait_behind_another_accounts_backlog():
    other_request = (OTHER_USER_ID, WorkKind.FILE)

    started_requests, _count = run_requests([(BUSY_USER_ID, WorkKind.FILE)] * 10 + [other_request])

    assert started_requests.index(other_request) == 1


def test_account_runs_one_request_at_a_time_across_all_kinds():
    _started_requests, max_running_count = run_requests([(BUSY_USER_ID, kind) for kind in WorkKind])

    assert max_running_count == 1


def test_request_does_not_wait_behind_its_accounts_backlog_of_another_kind():
    note_message = (BUSY_USER_ID, WorkKind.NOTE_MESSAGE)

    started_requests, _count = run_requests([(BUSY_USER_ID, WorkKind.FILE)] * 10 + [note_message])

    assert started_requests.index(note_message) == 1


def test_requests_for_one_record_run_one_at_a_time():
    note_id = uuid4()

    _started_requests, max_running_count = run_requests(
        [(user_id, WorkKind.NOTE_MESSAGE, note_id) for user_id in (BUSY_USER_ID, OTHER_USER_ID)]
    )

    assert max_running_count == 1
