import secrets
from datetime import timedelta

from trenchlog.signing import compute_keyed_hash

INVITE_LIFETIME = timedelta(days=7)


def generate_invite_token() -> str:
    # Hexadecimal, because mail programs cut a trailing "-" or "_" off a link.
    return secrets.token_hex(24)


def hash_invite_token(token: str) -> str:
    return compute_keyed_hash("invite-token", token)
