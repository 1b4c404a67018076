from uuid import UUID

from psycopg.errors import CheckViolation
from sqlalchemy.exc import IntegrityError

from trenchlog.database import RestrictedSession
from trenchlog.errors import ApiError, ErrorCode
from trenchlog.live.publisher import publish_event
from trenchlog.live.schemas import TeamEvent
from trenchlog.projects.access import (
    authorize_manager_write,
    lock_team,
    require_active,
    require_manager,
    require_member,
)
from trenchlog.projects.models import Membership, Role


def get_membership(session: RestrictedSession, project_id: UUID, user_id: UUID) -> Membership:
    membership = session.get(Membership, (project_id, user_id))
    if membership is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    return membership


def commit_membership_change(session: RestrictedSession, project_id: UUID) -> None:
    """The trigger require_remaining_manager holds the last-manager rule."""
    try:
        session.commit()
    except IntegrityError as error:
        if isinstance(error.orig, CheckViolation):
            raise ApiError(ErrorCode.LAST_MANAGER) from None
        raise
    publish_event(project_id, TeamEvent())


def change_role(session: RestrictedSession, project_id: UUID, user_id: UUID, role: Role) -> None:
    authorize_manager_write(session, project_id)
    get_membership(session, project_id, user_id).role = role
    commit_membership_change(session, project_id)


def remove_member(session: RestrictedSession, project_id: UUID, user_id: UUID) -> None:
    lock_team(session, project_id)
    require_access = require_member if user_id == session.user_id else require_manager
    require_active(require_access(session, project_id))
    session.delete(get_membership(session, project_id, user_id))
    commit_membership_change(session, project_id)
