from typing import Literal

from fastapi import APIRouter
from redis import RedisError
from sqlalchemy import select

from trenchlog.dependencies import PrivilegedSession
from trenchlog.redis_client import get_redis
from trenchlog.schemas import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    status: Literal["ok", "degraded"]


@router.get("/health")
def get_health(session: PrivilegedSession) -> Health:
    """Answer 503 without PostgreSQL, and `degraded` without Redis, since uploads still work."""
    session.execute(select(1))
    try:
        get_redis().ping()
    except RedisError:
        return Health(status="degraded")
    return Health(status="ok")
