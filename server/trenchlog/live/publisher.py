import logging
from functools import cache
from uuid import UUID

from redis import RedisError

from trenchlog.live.schemas import ProjectEvent, TeamEvent, WeldEvent
from trenchlog.redis_client import get_redis
from trenchlog.signing import compute_keyed_hash

logger = logging.getLogger(__name__)


@cache
def get_channel_name() -> str:
    """Pub/sub ignores database numbers, so the secret key separates deployments on one Redis."""
    return f"trenchlog:live:{compute_keyed_hash('live-channel', '')[:16]}"


def publish_event(project_id: UUID, event: WeldEvent | ProjectEvent | TeamEvent) -> None:
    """Call this after the commit. It never raises: without Redis, clients poll instead."""
    try:
        get_redis().publish(get_channel_name(), f"{project_id} {event.model_dump_json()}")
    except RedisError as error:
        logger.warning("Publishing a %s event failed: %s", event.type, error)
