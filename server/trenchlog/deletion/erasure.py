from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, delete, select
from sqlalchemy.orm import Session

from trenchlog.auth.codes import hash_email
from trenchlog.auth.models import AuthSession, SignInCode
from trenchlog.database import get_current_time, open_privileged_session
from trenchlog.deletion.models import DeletionRequest, DeletionState
from trenchlog.deletion.service import list_sole_managed_projects, lock_teams
from trenchlog.live.publisher import publish_event
from trenchlog.live.schemas import ProjectEvent, TeamEvent
from trenchlog.projects.models import Membership, ProjectStatus
from trenchlog.team.completion import set_project_status
from trenchlog.team.models import Invite
from trenchlog.users.service import lock_user

GRACE_PERIOD = timedelta(days=14)


def select_due_requests() -> Select[DeletionRequest]:
    return select(DeletionRequest).where(
        DeletionRequest.state == DeletionState.OPEN,
        DeletionRequest.requested_at <= get_current_time() - GRACE_PERIOD,
    )


def list_due_user_ids() -> list[UUID]:
    with open_privileged_session() as session:
        return [request.user_id for request in session.scalars(select_due_requests())]


def leave_projects(session: Session, user_id: UUID) -> None:
    """A project with no other manager is completed and keeps the anonymous row as manager."""
    retained_ids = [project.id for project in list_sole_managed_projects(session, user_id)]
    for project_id in retained_ids:
        set_project_status(session, project_id, ProjectStatus.COMPLETED)
    session.execute(
        delete(Membership).where(
            Membership.user_id == user_id, Membership.project_id.not_in(retained_ids)
        )
    )


def erase_user(user_id: UUID) -> None:
    """Leave an anonymous row for the user's welds. Does nothing unless a request is due."""
    with open_privileged_session() as session:
        user = lock_user(session, user_id)
        request = session.scalar(select_due_requests().filter_by(user_id=user_id))
        if request is None or user.email is None:
            return
        project_ids = lock_teams(session, user_id)
        leave_projects(session, user_id)
        session.execute(delete(Invite).filter_by(email=user.email))
        session.execute(delete(SignInCode).filter_by(email_hash=hash_email(user.email)))
        session.execute(delete(AuthSession).filter_by(user_id=user_id))
        user.email = user.display_name = user.company = None
        request.state = DeletionState.DONE
        session.commit()
    for project_id in project_ids:
        publish_event(project_id, ProjectEvent())
        publish_event(project_id, TeamEvent())
