"""FastAPI dependencies. They are coroutines where possible, which saves a thread switch each."""

from collections.abc import AsyncIterator
from ipaddress import IPv6Address, IPv6Network, ip_address
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path, Request
from fastapi.concurrency import run_in_threadpool
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.orm import Session

from trenchlog.auth.tokens import TokenAudience, TokenClaims, decode_token
from trenchlog.database import RestrictedSession, open_privileged_session, open_user_session
from trenchlog.errors import ApiError, ErrorCode

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64

bearer_scheme = HTTPBearer(auto_error=False)


async def limit_database_concurrency(request: Request) -> AsyncIterator[None]:
    """Queue requests on the event loop instead of on the connection pool.

    Threads that wait for a connection could otherwise occupy the whole thread pool, while the
    requests that hold the connections wait for a thread.
    """
    async with request.app.state.database_semaphore:
        yield


DatabasePermit = Annotated[None, Depends(limit_database_concurrency, scope="function")]


async def close_session(session: Session) -> None:
    if session.in_transaction():
        await run_in_threadpool(session.close)
    else:
        session.close()


async def get_access_claims(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> TokenClaims:
    """Verify the token only. A user session opened with the claims also detects revocation."""
    if credentials is None:
        raise ApiError(ErrorCode.INVALID_TOKEN)
    return decode_token(credentials.credentials, TokenAudience.ACCESS)


AccessClaims = Annotated[TokenClaims, Depends(get_access_claims)]


async def provide_user_session(
    claims: AccessClaims, _: DatabasePermit
) -> AsyncIterator[RestrictedSession]:
    session = open_user_session(claims.user_id, claims.auth_session_id)
    try:
        yield session
    finally:
        await close_session(session)


async def provide_privileged_session(_: DatabasePermit) -> AsyncIterator[Session]:
    session = open_privileged_session()
    try:
        yield session
    finally:
        await close_session(session)


# Neither session commits by itself: a service commits before the response is built.
UserSession = Annotated[RestrictedSession, Depends(provide_user_session, scope="function")]
PrivilegedSession = Annotated[Session, Depends(provide_privileged_session, scope="function")]


def get_current_user_id(session: UserSession) -> UUID:
    """Authenticate a route that does its work in the privileged session."""
    # Beginning the transaction verifies that the sign-in is not revoked.
    session.connection()
    return session.user_id


async def get_client_address(request: Request) -> str:
    """Return the rate-limit key of the client; uvicorn resolves a trusted X-Forwarded-For."""
    host = request.client.host if request.client else ""
    try:
        address = ip_address(host)
    except ValueError:
        return host
    if isinstance(address, IPv6Address):
        subnet = IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
        return str(address.ipv4_mapped or subnet)
    return host


CurrentUserId = Annotated[UUID, Depends(get_current_user_id)]
ClientAddress = Annotated[str, Depends(get_client_address)]
ProjectId = Annotated[UUID, Path(alias="projectId")]
WeldId = Annotated[UUID, Path(alias="weldId")]
