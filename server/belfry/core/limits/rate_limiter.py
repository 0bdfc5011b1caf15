import math
import time

from limits import parse
from limits.storage import RedisStorage
from limits.strategies import MovingWindowRateLimiter

from belfry.core.errors import RateLimitError


class RateLimiter:
    """Moving windows in Redis. A `limit` uses the notation of `limits`, such as "5 per 15 minutes"."""

    def __init__(self, redis_url: str, key_prefix: str, timeout_seconds: float) -> None:
        storage = RedisStorage(redis_url, key_prefix=key_prefix, socket_timeout=timeout_seconds)
        self._windows = MovingWindowRateLimiter(storage)

    def enforce_limit(self, name: str, limit: str, key: str) -> None:
        """Count one request for `key`, or raise `RateLimitError` if it would exceed `limit`."""
        item = parse(limit)
        if not self._windows.hit(item, name, key):
            reset_time = self._windows.get_window_stats(item, name, key).reset_time
            raise RateLimitError(name, max(1, math.ceil(reset_time - time.time())))

    def reset_limit(self, name: str, limit: str, key: str) -> None:
        self._windows.clear(parse(limit), name, key)
