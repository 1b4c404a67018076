from functools import cache

from redis import Redis
from redis.backoff import NoBackoff
from redis.retry import Retry

from trenchlog.config import get_settings

REDIS_TIMEOUT_S = 1


@cache
def get_redis() -> Redis:
    """Return a client that fails quickly, so that a Redis outage does not stall uploads."""
    return Redis.from_url(
        get_settings().redis_url,
        socket_timeout=REDIS_TIMEOUT_S,
        socket_connect_timeout=REDIS_TIMEOUT_S,
        retry=Retry(NoBackoff(), retries=0),
    )
