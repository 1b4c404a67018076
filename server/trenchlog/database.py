import time
from datetime import UTC, datetime
from enum import StrEnum
from functools import cache
from typing import Any, ClassVar
from uuid import UUID

import psycopg
from sqlalchemy import (
    CheckConstraint,
    Connection,
    DateTime,
    Double,
    Engine,
    Enum,
    MetaData,
    Text,
    create_engine,
    event,
    make_url,
    text,
)
from sqlalchemy.exc import InvalidatePoolError
from sqlalchemy.orm import DeclarativeBase, Session, SessionTransaction
from sqlalchemy.pool import ConnectionPoolEntry

from trenchlog.config import get_settings
from trenchlog.errors import ApiError, ErrorCode

CONNECT_TIMEOUT_S = 5
PING_INTERVAL_S = 0.5

# PostgreSQL checks table privileges before it evaluates set_config, so the same round trip can
# still read auth_sessions, which the restricted role cannot.
RESTRICT_TRANSACTION = text("""
    SELECT EXISTS (SELECT FROM auth_sessions WHERE id = :auth_session_id),
           set_config('trenchlog.user_id', :user_id, true),
           set_config('role', 'trenchlog_app', true)
""")


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        float: Double,
        datetime: DateTime(timezone=True),
        # Comparing a native enum is not leakproof, so row-level security would disable its indexes.
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=20,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


def build_enum_check(column_name: str, members: type[StrEnum]) -> CheckConstraint:
    values = ", ".join(f"'{member}'" for member in members)
    return CheckConstraint(f"{column_name} IN ({values})", name=column_name)


def get_current_time() -> datetime:
    return datetime.now(UTC)


def ping_connection(connection: psycopg.Connection, entry: ConnectionPoolEntry, _: object) -> None:
    """Replace a broken connection like `pool_pre_ping`, without its round trip per request."""
    now = time.monotonic()
    if now - entry.info.setdefault("ping_time", now) >= PING_INTERVAL_S:
        entry.info["ping_time"] = now
        try:
            connection.autocommit = True
            connection.execute("", prepare=False)
            connection.autocommit = False
        except psycopg.OperationalError as error:
            raise InvalidatePoolError from error


def create_database_engine(database_url: str, pool_size: int = 1) -> Engine:
    engine = create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_size=pool_size,
        # A request can hold a restricted and a privileged session at the same time.
        max_overflow=pool_size,
        hide_parameters=True,
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_S,
            # JIT compilation takes longer than any query of this application.
            "options": "-c TimeZone=UTC -c jit=off",
        },
    )
    event.listen(engine, "checkout", ping_connection)
    return engine


@cache
def get_engine() -> Engine:
    """Create the engine on first use, so that a forked worker has its own connections."""
    settings = get_settings()
    return create_database_engine(settings.database_url, settings.database_pool_size)


class RestrictedSession(Session):
    """Runs every transaction as the restricted role, under the policies for `user_id`."""

    def __init__(self, user_id: UUID, auth_session_id: UUID | None) -> None:
        super().__init__(get_engine(), expire_on_commit=False)
        self.user_id = user_id
        self.auth_session_id = auth_session_id


@event.listens_for(RestrictedSession, "after_begin")
def restrict_transaction(
    session: RestrictedSession, _: SessionTransaction, connection: Connection
) -> None:
    is_signed_in = connection.scalar(
        RESTRICT_TRANSACTION,
        {"user_id": str(session.user_id), "auth_session_id": session.auth_session_id},
    )
    if session.auth_session_id is not None and not is_signed_in:
        raise ApiError(ErrorCode.INVALID_TOKEN)


def open_user_session(user_id: UUID, auth_session_id: UUID | None = None) -> RestrictedSession:
    """With `auth_session_id`, each transaction also verifies that this sign-in is not revoked."""
    return RestrictedSession(user_id, auth_session_id)


def open_privileged_session() -> Session:
    """Bypass row-level security: for sign-in, invites, signed downloads and periodic jobs."""
    return Session(get_engine(), expire_on_commit=False)
