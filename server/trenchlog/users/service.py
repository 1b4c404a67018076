from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from trenchlog.database import RestrictedSession
from trenchlog.errors import ApiError, ErrorCode
from trenchlog.team.received_invites import has_pending_invite
from trenchlog.users import schemas
from trenchlog.users.models import User


def get_or_create_user(session: Session, email: str) -> User:
    user = session.scalar(select(User).where(User.email == email))
    if user is None:
        user = User(email=email, can_create_projects=not has_pending_invite(session, email))
        session.add(user)
        session.flush()
    return user


def lock_user(session: Session, user_id: UUID) -> User:
    """Serialize profile edits, deletion requests and the erasure."""
    return session.get_one(User, user_id, with_for_update={"key_share": True})


def lock_signed_in_user(session: Session, user_id: UUID) -> User:
    user = lock_user(session, user_id)
    if user.email is None:
        # The erasure committed while this request waited for the lock.
        raise ApiError(ErrorCode.INVALID_TOKEN)
    return user


def get_profile(session: RestrictedSession) -> schemas.User:
    return schemas.User.model_validate(session.get_one(User, session.user_id))


def update_profile(session: RestrictedSession, profile: schemas.ProfileInput) -> schemas.User:
    user = lock_signed_in_user(session, session.user_id)
    user.display_name = profile.display_name
    user.company = profile.company
    user.can_create_projects = profile.can_create_projects
    session.commit()
    return schemas.User.model_validate(user)
