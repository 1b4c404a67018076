from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.orm import Session

from trenchlog.database import RestrictedSession, get_current_time
from trenchlog.live.publisher import publish_event
from trenchlog.live.schemas import ProjectEvent
from trenchlog.projects import schemas
from trenchlog.projects.access import (
    authorize_manager_write,
    lock_team,
    require_manager,
)
from trenchlog.projects.models import Project, ProjectStatus
from trenchlog.projects.service import get_project
from trenchlog.team.schemas import CompletionCheck, IncompleteWeld
from trenchlog.users.models import User
from trenchlog.welds.models import Weld

MAX_LISTED_WELD_COUNT = 20


def check_completion(session: RestrictedSession, project_id: UUID) -> CompletionCheck:
    require_manager(session, project_id)
    rows = session.execute(
        select(
            Weld.id,
            Weld.unit_weld_no,
            User.display_name.label("welder_name"),
            Weld.photo_count,
            Weld.received_photo_count,
            func.count().over().label("incomplete_weld_count"),
            func.sum(Weld.photo_count - Weld.received_photo_count)
            .over()
            .label("missing_photo_count"),
        )
        .join_from(Weld, User)
        .where(Weld.project_id == project_id, Weld.received_photo_count < Weld.photo_count)
        .order_by(Weld.started_at.desc(), Weld.id)
        .limit(MAX_LISTED_WELD_COUNT)
    ).all()
    return CompletionCheck(
        missing_photo_count=rows[0].missing_photo_count if rows else 0,
        incomplete_weld_count=rows[0].incomplete_weld_count if rows else 0,
        incomplete_welds=[IncompleteWeld.model_validate(row) for row in rows],
    )


def set_project_status(session: Session, project_id: UUID, status: ProjectStatus) -> None:
    """Leave a project that already has `status` unchanged, with its completed_at."""
    completed_at = get_current_time() if status is ProjectStatus.COMPLETED else None
    session.execute(
        update(Project)
        .where(Project.id == project_id, Project.status != status)
        .values(status=status, completed_at=completed_at)
    )


def commit_status_change(session: RestrictedSession, project_id: UUID) -> schemas.Project:
    project = get_project(session, project_id)
    session.commit()
    publish_event(project_id, ProjectEvent())
    return project


def complete_project(session: RestrictedSession, project_id: UUID) -> schemas.Project:
    authorize_manager_write(session, project_id)
    set_project_status(session, project_id, ProjectStatus.COMPLETED)
    return commit_status_change(session, project_id)


def reopen_project(session: RestrictedSession, project_id: UUID) -> schemas.Project:
    lock_team(session, project_id)
    require_manager(session, project_id)
    set_project_status(session, project_id, ProjectStatus.ACTIVE)
    return commit_status_change(session, project_id)
