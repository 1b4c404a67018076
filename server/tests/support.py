import secrets
import socket
from email import message_from_bytes, policy
from ipaddress import IPv4Address


class Mailbox:
    """An aiosmtpd handler that keeps the parsed messages."""

    def __init__(self):
        self.messages = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"

    def get_last_body(self, subtype="plain"):
        return self.messages[-1].get_body([subtype]).get_content()


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]


def generate_client_address():
    return str(IPv4Address("10.0.0.0") + secrets.randbelow(2**24))


def get_error(response):
    return response.status_code, response.json().get("code")
