import re
import secrets
import socket
import time
from contextlib import contextmanager
from email import message_from_bytes, policy
from ipaddress import IPv4Address
from uuid import uuid4

from sqlalchemy import text
from starlette.websockets import WebSocketDisconnect

from tests.factories import build_jpeg

WAIT_TIMEOUT_S = 90
POLL_INTERVAL_S = 0.05


class Mailbox:
    """An aiosmtpd handler that keeps the parsed messages."""

    def __init__(self):
        self.messages = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"

    def get_last_body(self, subtype="plain"):
        return self.messages[-1].get_body([subtype]).get_content()

    def get_last_code(self):
        return re.search(r"\b\d{6}\b", self.get_last_body())[0]


def wait_until(is_satisfied):
    deadline = time.monotonic() + WAIT_TIMEOUT_S
    while not is_satisfied():
        assert time.monotonic() < deadline, f"The condition is false after {WAIT_TIMEOUT_S} s."
        time.sleep(POLL_INTERVAL_S)


def is_blocking(session):
    """Return whether another transaction waits for a lock that `session` holds."""
    statement = text("""
        SELECT EXISTS (
            SELECT FROM pg_locks
            WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))
        )""")
    return session.scalar(statement)


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]


def generate_client_address():
    return str(IPv4Address("10.0.0.0") + secrets.randbelow(2**24))


def get_error(response):
    return response.status_code, response.json().get("code")


def put_weld(client, account, body, weld_id=None):
    return client.put(f"/welds/{weld_id or uuid4()}", json=body, headers=account.headers)


def post_photo(client, account, weld_id, content=None, photo_id=None):
    return client.post(
        f"/welds/{weld_id}/photos",
        data={"id": str(photo_id or uuid4()), "takenAt": "2026-07-01T10:00:00Z"},
        files={"file": ("photo.jpg", build_jpeg() if content is None else content, "image/jpeg")},
        headers=account.headers,
    )


def list_pages(client, account, path, **parameters):
    """Follow nextCursor to the end and return the items of each page."""
    pages = []
    while True:
        page = client.get(path, params=parameters, headers=account.headers).json()
        pages.append(page["items"])
        if page["nextCursor"] is None:
            return pages
        parameters["cursor"] = page["nextCursor"]


@contextmanager
def connect_socket(client, project, access_token):
    with client.websocket_connect(f"/projects/{project.id}/live") as websocket:
        websocket.send_json({"accessToken": access_token})
        yield websocket


def receive_close_code(websocket):
    try:
        while True:
            assert websocket.receive_json() == {"type": "heartbeat"}
    except WebSocketDisconnect as disconnect:
        return disconnect.code
