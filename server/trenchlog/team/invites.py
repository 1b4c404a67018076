"""Invites as a manager sends, lists and revokes them."""

from uuid import UUID

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import select

from trenchlog.auth.tokens import TokenClaims
from trenchlog.database import RestrictedSession, get_current_time, open_user_session
from trenchlog.errors import ApiError, ErrorCode
from trenchlog.live.publisher import publish_event
from trenchlog.live.schemas import TeamEvent
from trenchlog.mail.content import MailContent
from trenchlog.mail.smtp import send_mail
from trenchlog.pagination import PageQuery, select_page, split_page
from trenchlog.projects.access import (
    authorize_manager_write,
    require_manager,
)
from trenchlog.projects.models import Membership, Project
from trenchlog.rate_limits import RateLimit
from trenchlog.team import schemas
from trenchlog.team.invite_content import build_invite_mail
from trenchlog.team.models import Invite, InviteStatus
from trenchlog.team.tokens import INVITE_LIFETIME, generate_invite_token, hash_invite_token
from trenchlog.translation import Language
from trenchlog.users.models import User

INVITES_PER_SENDER = RateLimit("invites-per-sender", "60 per hour")
INVITES_PER_SENDER_AND_RECIPIENT = RateLimit("invites-per-sender-and-recipient", "10 per hour")


def list_invites(
    session: RestrictedSession, project_id: UUID, query: PageQuery
) -> schemas.InvitePage:
    require_manager(session, project_id)
    statement = select(Invite).filter_by(project_id=project_id, stored_status=InviteStatus.PENDING)
    rows = session.scalars(select_page(statement, (Invite.created_at, Invite.id), query))
    invites = [schemas.Invite.model_validate(row) for row in rows]
    items, next_cursor = split_page(invites, query.limit, lambda item: (item.created_at, item.id))
    return schemas.InvitePage(items=items, next_cursor=next_cursor)


def require_invitable(session: RestrictedSession, project_id: UUID, email: str) -> None:
    authorize_manager_write(session, project_id)
    member_id = session.scalar(
        select(User.id)
        .join(Membership)
        .where(Membership.project_id == project_id, User.email == email)
    )
    if member_id is not None:
        raise ApiError(ErrorCode.ALREADY_A_MEMBER)


def prepare_mail(
    claims: TokenClaims, project_id: UUID, body: schemas.InviteInput, token: str, language: Language
) -> MailContent:
    with open_user_session(claims.user_id, claims.auth_session_id) as session:
        require_invitable(session, project_id, body.email)
        INVITES_PER_SENDER.consume(claims.user_id)
        INVITES_PER_SENDER_AND_RECIPIENT.consume(f"{claims.user_id} {body.email}")
        inviter = session.get_one(User, claims.user_id)
        project = session.get_one(Project, project_id)
        return build_invite_mail(inviter, project, body, token, language)


def save_invite(
    claims: TokenClaims, project_id: UUID, body: schemas.InviteInput, token: str
) -> schemas.Invite:
    with open_user_session(claims.user_id, claims.auth_session_id) as session:
        require_invitable(session, project_id, body.email)
        key = {"project_id": project_id, "email": body.email, "stored_status": InviteStatus.PENDING}
        invite = session.scalar(select(Invite).filter_by(**key)) or Invite(**key)
        invite.role = body.role
        invite.token_hash = hash_invite_token(token)
        invite.invited_by = claims.user_id
        invite.expires_at = get_current_time() + INVITE_LIFETIME
        session.add(invite)
        session.commit()
    publish_event(project_id, TeamEvent())
    return schemas.Invite.model_validate(invite)


async def send_invite(
    claims: TokenClaims, project_id: UUID, body: schemas.InviteInput, language: Language
) -> schemas.Invite:
    """Send the mail first, with no database connection held, and store the invite afterwards.

    A failed mail therefore leaves no invite that looks sent, and keeps an earlier link valid.
    """
    token = generate_invite_token()
    content = await run_in_threadpool(prepare_mail, claims, project_id, body, token, language)
    await send_mail(body.email, content)
    return await run_in_threadpool(save_invite, claims, project_id, body, token)


def revoke_invite(session: RestrictedSession, project_id: UUID, invite_id: UUID) -> None:
    authorize_manager_write(session, project_id)
    invite = session.scalar(select(Invite).filter_by(id=invite_id, project_id=project_id))
    if invite is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    if invite.status is InviteStatus.ACCEPTED:
        raise ApiError(ErrorCode.INVITE_ALREADY_ACCEPTED)
    invite.stored_status = InviteStatus.REVOKED
    session.commit()
    publish_event(project_id, TeamEvent())
