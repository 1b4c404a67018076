"""Deletion requests. A user who has one counts as neither manager nor successor."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from trenchlog.auth.models import AuthSession
from trenchlog.database import get_current_time
from trenchlog.deletion import schemas
from trenchlog.deletion.models import DeletionRequest
from trenchlog.errors import ApiError, ErrorCode
from trenchlog.live.publisher import publish_event
from trenchlog.live.schemas import TeamEvent
from trenchlog.projects.access import lock_team
from trenchlog.projects.models import Membership, Project, Role
from trenchlog.projects.schemas import Member
from trenchlog.projects.service import SELECT_MEMBERS
from trenchlog.users.models import User
from trenchlog.users.service import lock_signed_in_user


def lock_teams(session: Session, user_id: UUID) -> Sequence[UUID]:
    """Lock the user's projects, sorted to prevent a deadlock, and return their ids."""
    project_ids = session.scalars(
        select(Membership.project_id).filter_by(user_id=user_id).order_by(Membership.project_id)
    ).all()
    for project_id in project_ids:
        lock_team(session, project_id)
    return project_ids


def list_sole_managed_projects(session: Session, user_id: UUID) -> Sequence[Project]:
    return session.scalars(
        select(Project)
        .join(Membership)
        .where(
            Membership.user_id == user_id,
            Membership.role == Role.MANAGER,
            func.has_other_manager(Project.id, user_id).is_(False),
        )
        .order_by(Project.name, Project.id)
    ).all()


def list_candidates(session: Session, project_id: UUID, user_id: UUID) -> list[Member]:
    rows = session.execute(
        SELECT_MEMBERS.where(
            Membership.project_id == project_id,
            User.id != user_id,
            User.deletion_requested_at.is_(None),
        ).order_by(User.display_name, User.id)
    )
    return [Member.model_validate(row) for row in rows]


def check_deletion(session: Session, user_id: UUID) -> schemas.DeletionCheck:
    return schemas.DeletionCheck(
        sole_managed_projects=[
            schemas.SoleManagedProject(
                id=project.id,
                name=project.name,
                candidates=list_candidates(session, project.id, user_id),
            )
            for project in list_sole_managed_projects(session, user_id)
        ]
    )


def promote_successors(session: Session, user_id: UUID, successors: dict[UUID, UUID]) -> None:
    offered_pairs = {
        (project.id, candidate.user_id)
        for project in check_deletion(session, user_id).sole_managed_projects
        for candidate in project.candidates
    }
    for project_id, successor_id in successors.items():
        if (project_id, successor_id) not in offered_pairs:
            raise ApiError(ErrorCode.INVALID_SUCCESSOR)
        session.get_one(Membership, (project_id, successor_id)).role = Role.MANAGER


def request_deletion(
    session: Session, user_id: UUID, successors: dict[UUID, UUID]
) -> schemas.DeletionRequest:
    """A repeated request keeps the time of the first."""
    user = lock_signed_in_user(session, user_id)
    project_ids = lock_teams(session, user_id)
    promote_successors(session, user_id, successors)
    request = session.scalar(select(DeletionRequest).filter_by(user_id=user_id))
    if request is None:
        request = DeletionRequest(user_id=user_id, requested_at=get_current_time())
        session.add(request)
    user.deletion_requested_at = request.requested_at
    session.execute(delete(AuthSession).filter_by(user_id=user_id))
    session.commit()
    # A team event also makes the user's open sockets check their revoked sign-in.
    for project_id in project_ids:
        publish_event(project_id, TeamEvent())
    return schemas.DeletionRequest.model_validate(request)


def cancel_deletion(session: Session, user_id: UUID) -> User:
    user = lock_signed_in_user(session, user_id)
    user.deletion_requested_at = None
    session.execute(delete(DeletionRequest).filter_by(user_id=user_id))
    session.commit()
    return user
