import logging
import time

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from trenchlog.errors import ApiError, ErrorCode

access_logger = logging.getLogger("trenchlog.access")


def is_not_socket_request(record: logging.LogRecord) -> bool:
    return '"WebSocket ' not in str(record.msg)


def disable_uvicorn_request_log() -> None:
    """uvicorn logs the client's address and the whole URL, for sockets in its error log."""
    logging.getLogger("uvicorn.access").disabled = True
    logging.getLogger("uvicorn.error").addFilter(is_not_socket_request)


class AccessLogMiddleware:
    """Logs the route template instead of the URL, which can hold a token or a signed link."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        start_time = time.perf_counter()
        status_code = 500

        async def send_and_record_status(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
            await send(message)

        try:
            await self.app(scope, receive, send_and_record_status)
        finally:
            route_path = scope["route"].path if "route" in scope else "(no route)"
            duration_ms = (time.perf_counter() - start_time) * 1000
            access_logger.info(
                "%s %s %d %.1f ms", scope["method"], route_path, status_code, duration_ms
            )


class BodyLimitErrorMiddleware:
    """Replaces the plain-text 413 of Starlette's body limit with the API's error shape."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if message["type"] == "http.response.start" and message["status"] == 413:
                is_replaced = True
                await ApiError(ErrorCode.BODY_TOO_LARGE).build_response()(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, send_or_replace)


class NoStoreMiddleware:
    """Sets a default `Cache-Control`, because a phone's HTTP cache outlives a sign-out."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_header(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message).setdefault("Cache-Control", "no-store")
            await send(message)

        await self.app(scope, receive, send_with_header)
