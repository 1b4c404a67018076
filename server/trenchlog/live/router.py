from contextlib import suppress
from enum import IntEnum
from uuid import UUID

import anyio
from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from trenchlog.auth.tokens import TokenAudience, TokenClaims, decode_token
from trenchlog.database import get_current_time, open_user_session
from trenchlog.dependencies import ProjectId
from trenchlog.errors import ApiError, ErrorCode
from trenchlog.live.hub import EventsLostError, Listener, LiveHub
from trenchlog.live.schemas import HeartbeatEvent, LiveAuthentication, ReadyEvent, TeamEvent
from trenchlog.projects.access import require_member

AUTHENTICATION_TIMEOUT_S = 10
HEARTBEAT_INTERVAL_S = 20

READY_JSON = ReadyEvent().model_dump_json()
HEARTBEAT_JSON = HeartbeatEvent().model_dump_json()
TEAM_JSON = TeamEvent().model_dump_json()

router = APIRouter()


class CloseCode(IntEnum):
    TRY_AGAIN_LATER = 1013
    INVALID_TOKEN = 4401
    NOT_A_MEMBER = 4403


async def receive_claims(socket: WebSocket) -> TokenClaims:
    """Read the token from the first message, because a URL would put it into proxy logs."""
    try:
        with anyio.fail_after(AUTHENTICATION_TIMEOUT_S):
            message = await socket.receive()
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect
        authentication = LiveAuthentication.model_validate_json(message.get("text") or "")
    except (TimeoutError, ValidationError):
        raise ApiError(ErrorCode.INVALID_TOKEN) from None
    return decode_token(authentication.access_token, TokenAudience.ACCESS)


def check_membership(claims: TokenClaims, project_id: UUID) -> None:
    with open_user_session(claims.user_id, claims.auth_session_id) as session:
        require_member(session, project_id)


async def check_access(socket: WebSocket, claims: TokenClaims, project_id: UUID) -> None:
    if claims.expires_at <= get_current_time():
        raise ApiError(ErrorCode.INVALID_TOKEN)
    async with socket.app.state.database_semaphore:
        await run_in_threadpool(check_membership, claims, project_id)


async def send_events(
    socket: WebSocket, listener: Listener, claims: TokenClaims, project_id: UUID
) -> None:
    # The check follows the subscription, so that no removal can fall between the two.
    await check_access(socket, claims, project_id)
    await socket.send_text(READY_JSON)
    while True:
        event_json = await listener.receive_event()
        # The check at each heartbeat covers sign-out, token expiry and a lost team event.
        if event_json in (TEAM_JSON, HEARTBEAT_JSON):
            await check_access(socket, claims, project_id)
        await socket.send_text(event_json)


async def queue_heartbeats(listener: Listener) -> None:
    while True:
        await anyio.sleep(HEARTBEAT_INTERVAL_S)
        listener.deliver(HEARTBEAT_JSON)


async def wait_for_disconnect(socket: WebSocket) -> None:
    while (await socket.receive())["type"] != "websocket.disconnect":
        pass
    raise WebSocketDisconnect


async def serve_socket(socket: WebSocket, project_id: UUID) -> None:
    claims = await receive_claims(socket)
    hub: LiveHub = socket.app.state.live_hub
    async with hub.listen(project_id) as listener, anyio.create_task_group() as tasks:
        tasks.start_soon(send_events, socket, listener, claims, project_id)
        tasks.start_soon(queue_heartbeats, listener)
        tasks.start_soon(wait_for_disconnect, socket)


@router.websocket("/projects/{projectId}/live")
async def stream_events(socket: WebSocket, project_id: ProjectId) -> None:
    await socket.accept()
    close_code: CloseCode | None = None
    try:
        await serve_socket(socket, project_id)
    except* ApiError as group:
        is_outsider = group.subgroup(
            lambda error: isinstance(error, ApiError) and error.code is ErrorCode.NOT_A_MEMBER
        )
        close_code = CloseCode.NOT_A_MEMBER if is_outsider else CloseCode.INVALID_TOKEN
    except* (EventsLostError, OperationalError):
        close_code = CloseCode.TRY_AGAIN_LATER
    except* WebSocketDisconnect:
        close_code = None
    if close_code is not None:
        with suppress(WebSocketDisconnect):
            await socket.close(close_code)
