"""Rate limits that all API processes share through Redis. Without Redis they answer 503."""

import math
import time
from functools import cache

from limits import parse
from limits.storage import RedisStorage
from limits.strategies import FixedWindowRateLimiter

from trenchlog.config import get_settings
from trenchlog.errors import ApiError, ErrorCode
from trenchlog.redis_client import get_redis
from trenchlog.signing import compute_keyed_hash


@cache
def get_limiter() -> FixedWindowRateLimiter:
    pool = get_redis().connection_pool
    return FixedWindowRateLimiter(RedisStorage(get_settings().redis_url, connection_pool=pool))


class RateLimit:
    """A named rate such as "5 per 15 minutes", counted per subject (email, address, user id)."""

    def __init__(self, name: str, rate: str) -> None:
        self.name = name
        self.rate = parse(rate)

    def consume(self, subject: object) -> None:
        """Count one event, and raise if it exceeds the limit."""
        if not get_limiter().hit(self.rate, self._build_key(subject)):
            raise self._build_error(subject)

    def check(self, subject: object) -> None:
        """Raise if the limit is exhausted, without counting an event."""
        if not get_limiter().test(self.rate, self._build_key(subject)):
            raise self._build_error(subject)

    def reset(self, subject: object) -> None:
        get_limiter().clear(self.rate, self._build_key(subject))

    def _build_key(self, subject: object) -> str:
        # The hash keeps emails and addresses out of Redis.
        return compute_keyed_hash(f"rate-limit:{self.name}", str(subject))

    def _build_error(self, subject: object) -> ApiError:
        window = get_limiter().get_window_stats(self.rate, self._build_key(subject))
        retry_after_s = max(1, math.ceil(window.reset_time - time.time()))
        return ApiError(ErrorCode.RATE_LIMITED, headers={"Retry-After": str(retry_after_s)})
