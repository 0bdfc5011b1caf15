import asyncio
from uuid import uuid4

from belfry.core.errors import RateLimitError
from belfry.core.work_limiter import MAX_REQUESTS_PER_ACCOUNT, WorkLimiter

BUSY_USER_ID, OTHER_USER_ID = uuid4(), uuid4()


async def run_requests(limiter, user_ids):
    """Return the user ids in the order in which their requests started, and the errors."""
    started_ids = []

    async def run_request(user_id):
        async with limiter.acquire_slot(user_id):
            started_ids.append(user_id)
            await asyncio.sleep(0)

    results = await asyncio.gather(*map(run_request, user_ids), return_exceptions=True)
    return started_ids, [type(result) for result in results if result]


def test_request_does_not_wait_behind_another_accounts_backlog():
    started_ids, _errors = asyncio.run(
        run_requests(WorkLimiter("work"), [BUSY_USER_ID] * 10 + [OTHER_USER_ID])
    )

    assert started_ids.index(OTHER_USER_ID) == 1


def test_request_over_the_accounts_limit_is_refused():
    user_ids = [BUSY_USER_ID] * (MAX_REQUESTS_PER_ACCOUNT + 1)

    _started_ids, errors = asyncio.run(run_requests(WorkLimiter("work"), user_ids))

    assert errors == [RateLimitError]


def test_finished_requests_do_not_count_against_the_limit():
    limiter, user_ids = WorkLimiter("work"), [BUSY_USER_ID] * MAX_REQUESTS_PER_ACCOUNT
    asyncio.run(run_requests(limiter, user_ids))

    assert asyncio.run(run_requests(limiter, user_ids)) == (user_ids, [])
