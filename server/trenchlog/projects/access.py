"""Role checks that give a precise error. Row-level security enforces the same rules."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

from trenchlog.database import RestrictedSession
from trenchlog.errors import ApiError, ErrorCode
from trenchlog.projects.models import Membership, Project, ProjectStatus, Role

SELECT_ACCESS = (
    select(Membership.role, Project.status, Project.time_zone)
    .join_from(Membership, Project)
    .where(
        Membership.project_id == bindparam("project_id"),
        Membership.user_id == bindparam("user_id"),
    )
)


@dataclass(frozen=True)
class ProjectAccess:
    role: Role
    status: ProjectStatus
    time_zone: str


def require_member(session: RestrictedSession, project_id: UUID) -> ProjectAccess:
    parameters = {"project_id": project_id, "user_id": session.user_id}
    row = session.connection().execute(SELECT_ACCESS, parameters).one_or_none()
    if row is None:
        raise ApiError(ErrorCode.NOT_A_MEMBER)
    return ProjectAccess(*row)


def require_manager(session: RestrictedSession, project_id: UUID) -> ProjectAccess:
    access = require_member(session, project_id)
    if access.role is not Role.MANAGER:
        raise ApiError(ErrorCode.ROLE_NOT_ALLOWED)
    return access


def require_active(access: ProjectAccess) -> None:
    if access.status is not ProjectStatus.ACTIVE:
        raise ApiError(ErrorCode.PROJECT_COMPLETED)


def require_weld_permission(access: ProjectAccess) -> None:
    if access.role is Role.VIEWER:
        raise ApiError(ErrorCode.ROLE_NOT_ALLOWED)
    require_active(access)


def lock_team(session: Session, project_id: UUID) -> None:
    """Serialize the changes to a project's status and team until the transaction ends.

    Call it before the role check, so that the check sees the preceding change.
    """
    session.execute(select(func.lock_team(project_id)))


def authorize_manager_write(session: RestrictedSession, project_id: UUID) -> None:
    """Require a manager of an active project, and keep both true until the transaction ends."""
    lock_team(session, project_id)
    require_active(require_manager(session, project_id))
