"""Invites as their recipient reads and accepts them.

The recipient is not a member yet, so these functions take the privileged session. Each one
compares the invite's email with that of the signed-in user.
"""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, select
from sqlalchemy.orm import Session

from trenchlog.database import get_current_time
from trenchlog.errors import ApiError, ErrorCode
from trenchlog.live.publisher import publish_event
from trenchlog.live.schemas import TeamEvent
from trenchlog.pagination import PageQuery, select_page, split_page
from trenchlog.projects.access import lock_team
from trenchlog.projects.models import Membership, Project, ProjectStatus, Role
from trenchlog.team import schemas
from trenchlog.team.models import Invite, InviteStatus
from trenchlog.team.tokens import hash_invite_token
from trenchlog.users.models import User

SELECT_INVITES = (
    select(Invite, Project, User.display_name)
    .join(Project, Project.id == Invite.project_id)
    .join(User, User.id == Invite.invited_by)
)

ERROR_BY_STATUS = {
    InviteStatus.ACCEPTED: ErrorCode.INVITE_ALREADY_ACCEPTED,
    InviteStatus.REVOKED: ErrorCode.INVITE_REVOKED,
    InviteStatus.EXPIRED: ErrorCode.INVITE_EXPIRED,
}


def build_acceptable_filter(email: str | None) -> ColumnElement[bool]:
    return and_(
        Invite.email == email,
        Invite.stored_status == InviteStatus.PENDING,
        Invite.expires_at > get_current_time(),
        Project.status == ProjectStatus.ACTIVE,
    )


def build_received_invite(
    invite: Invite, project: Project, inviter_name: str | None
) -> schemas.ReceivedInvite:
    return schemas.ReceivedInvite(
        **schemas.Invite.model_validate(invite).model_dump(),
        project_id=project.id,
        project_name=project.name,
        project_status=project.status,
        site_address=project.site_address,
        inviter_name=inviter_name,
    )


def has_pending_invite(session: Session, email: str) -> bool:
    statement = SELECT_INVITES.where(build_acceptable_filter(email))
    return session.execute(statement.limit(1)).first() is not None


def list_received_invites(
    session: Session, user_id: UUID, query: PageQuery
) -> schemas.ReceivedInvitePage:
    statement = SELECT_INVITES.where(build_acceptable_filter(session.get_one(User, user_id).email))
    rows = session.execute(select_page(statement, (Invite.created_at, Invite.id), query))
    invites = [build_received_invite(*row) for row in rows]
    items, next_cursor = split_page(invites, query.limit, lambda item: (item.created_at, item.id))
    return schemas.ReceivedInvitePage(items=items, next_cursor=next_cursor)


def require_recipient(invite: Invite, user: User) -> None:
    if invite.email != user.email:
        raise ApiError(ErrorCode.INVITE_WRONG_ACCOUNT)


def find_invite(session: Session, user_id: UUID, token: str) -> schemas.ReceivedInvite:
    statement = SELECT_INVITES.where(Invite.token_hash == hash_invite_token(token))
    row = session.execute(statement).one_or_none()
    if row is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    require_recipient(row.Invite, session.get_one(User, user_id))
    return build_received_invite(*row)


def accept_invite(session: Session, user_id: UUID, invite_id: UUID) -> UUID:
    """Add the membership and return the project's id."""
    # The row lock keeps the deletion job from erasing the user in between.
    user = session.get_one(User, user_id, with_for_update={"read": True})
    project_id = session.scalar(select(Invite.project_id).filter_by(id=invite_id))
    if project_id is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    lock_team(session, project_id)
    invite = session.get_one(Invite, invite_id)
    require_recipient(invite, user)
    if error_code := ERROR_BY_STATUS.get(invite.status):
        raise ApiError(error_code)
    if session.get_one(Project, project_id).status is not ProjectStatus.ACTIVE:
        raise ApiError(ErrorCode.PROJECT_COMPLETED)
    invite.stored_status = InviteStatus.ACCEPTED
    session.add(Membership(project_id=project_id, user_id=user_id, role=Role(invite.role)))
    session.commit()
    publish_event(project_id, TeamEvent())
    return project_id
