"""Keyed hashes and signed links. A value made for one purpose is invalid for any other."""

import hmac
from datetime import timedelta

from itsdangerous import BadData, URLSafeTimedSerializer

from trenchlog.config import get_settings
from trenchlog.errors import ApiError, ErrorCode

LINK_LIFETIME = timedelta(minutes=15)


def compute_keyed_hash(purpose: str, value: str) -> str:
    key = get_settings().secret_key.get_secret_value()
    return hmac.digest(key.encode(), f"{purpose}\0{value}".encode(), "sha256").hex()


def create_serializer(purpose: str) -> URLSafeTimedSerializer:
    return URLSafeTimedSerializer(
        get_settings().secret_key.get_secret_value(),
        salt=purpose,
        signer_kwargs={"digest_method": "sha256", "key_derivation": "hmac"},
    )


def build_signed_url(path: str, value: str) -> str:
    """Return the absolute URL of `path` with a `token` parameter that is valid only there."""
    return get_settings().build_public_url(f"{path}?token={create_serializer(path).dumps(value)}")


def read_signed_value(path: str, token: str) -> str:
    try:
        return str(create_serializer(path).loads(token, max_age=int(LINK_LIFETIME.total_seconds())))
    except BadData:
        raise ApiError(ErrorCode.INVALID_LINK) from None
