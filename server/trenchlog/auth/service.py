from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, update
from sqlalchemy.orm import Session

from trenchlog.auth.codes import redeem_code
from trenchlog.auth.models import AuthSession
from trenchlog.auth.schemas import SignInInput, SignInResult, TokenPair
from trenchlog.auth.tokens import TOKEN_LIFETIMES, TokenAudience, decode_token, encode_token
from trenchlog.database import get_current_time
from trenchlog.errors import ApiError, ErrorCode
from trenchlog.users.schemas import User
from trenchlog.users.service import get_or_create_user


def compute_session_expiry() -> datetime:
    return get_current_time() + TOKEN_LIFETIMES[TokenAudience.REFRESH]


def issue_tokens(user_id: UUID, auth_session_id: UUID) -> TokenPair:
    return TokenPair(
        access_token=encode_token(user_id, auth_session_id, TokenAudience.ACCESS),
        refresh_token=encode_token(user_id, auth_session_id, TokenAudience.REFRESH),
    )


def create_auth_session(session: Session, user_id: UUID) -> TokenPair:
    session.execute(
        delete(AuthSession).where(
            AuthSession.user_id == user_id, AuthSession.expires_at < get_current_time()
        )
    )
    auth_session = AuthSession(user_id=user_id, expires_at=compute_session_expiry())
    session.add(auth_session)
    session.flush()
    return issue_tokens(user_id, auth_session.id)


def sign_in(session: Session, credentials: SignInInput, client_address: str) -> SignInResult:
    redeem_code(session, credentials.email, credentials.code, client_address)
    user = get_or_create_user(session, credentials.email)
    tokens = create_auth_session(session, user.id)
    session.commit()
    return SignInResult(
        access_token=tokens.access_token,
        refresh_token=tokens.refresh_token,
        user=User.model_validate(user),
    )


def refresh_tokens(session: Session, refresh_token: str) -> TokenPair:
    """Extend the session. `refresh_token` stays valid, so a lost response can be repeated."""
    claims = decode_token(refresh_token, TokenAudience.REFRESH)
    user_id = session.scalar(
        update(AuthSession)
        .where(AuthSession.id == claims.auth_session_id)
        .values(expires_at=compute_session_expiry())
        .returning(AuthSession.user_id)
    )
    if user_id is None:
        raise ApiError(ErrorCode.INVALID_TOKEN)
    session.commit()
    return issue_tokens(user_id, claims.auth_session_id)


def sign_out(session: Session, refresh_token: str) -> None:
    claims = decode_token(refresh_token, TokenAudience.REFRESH)
    session.execute(delete(AuthSession).where(AuthSession.id == claims.auth_session_id))
    session.commit()
