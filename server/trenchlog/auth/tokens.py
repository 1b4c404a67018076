from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from enum import StrEnum
from functools import cache
from uuid import UUID

import jwt

from trenchlog.config import get_settings
from trenchlog.database import get_current_time
from trenchlog.errors import ApiError, ErrorCode

ALGORITHM = "HS256"


class TokenAudience(StrEnum):
    ACCESS = "access"
    REFRESH = "refresh"


TOKEN_LIFETIMES = {
    TokenAudience.ACCESS: timedelta(minutes=15),
    TokenAudience.REFRESH: timedelta(days=90),
}


@dataclass(frozen=True)
class TokenClaims:
    user_id: UUID
    auth_session_id: UUID
    expires_at: datetime


@cache
def get_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().secret_key.get_secret_value(), ALGORITHM)


def encode_token(user_id: UUID, auth_session_id: UUID, audience: TokenAudience) -> str:
    payload = {
        "sub": str(user_id),
        "sid": str(auth_session_id),
        "aud": audience,
        "exp": get_current_time() + TOKEN_LIFETIMES[audience],
    }
    return jwt.encode(payload, get_signing_key(), ALGORITHM)


def decode_token(token: str, audience: TokenAudience) -> TokenClaims:
    try:
        payload = jwt.decode(
            token,
            get_signing_key(),
            algorithms=[ALGORITHM],
            audience=audience,
            options={"require": ["sub", "sid", "aud", "exp"]},
        )
    except jwt.InvalidTokenError:
        raise ApiError(ErrorCode.INVALID_TOKEN) from None
    expires_at = datetime.fromtimestamp(payload["exp"], UTC)
    return TokenClaims(UUID(payload["sub"]), UUID(payload["sid"]), expires_at)
