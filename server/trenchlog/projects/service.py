from uuid import UUID

from sqlalchemy import bindparam, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import DataError

from trenchlog.database import RestrictedSession
from trenchlog.errors import ApiError, ErrorCode, build_field_error
from trenchlog.live.publisher import publish_event
from trenchlog.live.schemas import ProjectEvent
from trenchlog.pagination import PageQuery, select_page, split_page
from trenchlog.projects import schemas
from trenchlog.projects.access import authorize_manager_write, require_member
from trenchlog.projects.models import Membership, Project, Role
from trenchlog.rate_limits import RateLimit
from trenchlog.users.models import User
from trenchlog.welds.models import Weld

CREATIONS_PER_USER = RateLimit("project-creations-per-user", "100 per hour")

SELECT_PROJECTS = (
    select(
        *Project.__table__.columns,
        Membership.role,
        select(func.count()).where(Weld.project_id == Project.id).label("weld_count"),
        select(func.max(Weld.started_at))
        .where(Weld.project_id == Project.id)
        .label("last_weld_at"),
    )
    .join_from(Project, Membership)
    .where(Membership.user_id == bindparam("user_id"))
)

SELECT_MEMBERS = select(
    Membership.user_id,
    User.display_name,
    User.email,
    User.company,
    Membership.role,
    Membership.added_at,
).join_from(Membership, User)


def list_projects(session: RestrictedSession, query: PageQuery) -> schemas.ProjectPage:
    sort_key = (Project.created_at, Project.id)
    statement = select_page(SELECT_PROJECTS, sort_key, query, is_newest_first=True)
    rows = session.execute(statement, {"user_id": session.user_id})
    projects = [schemas.Project.model_validate(row) for row in rows]
    items, next_cursor = split_page(projects, query.limit, lambda item: (item.created_at, item.id))
    return schemas.ProjectPage(items=items, next_cursor=next_cursor)


def get_project(session: RestrictedSession, project_id: UUID) -> schemas.Project:
    statement = SELECT_PROJECTS.where(Project.id == project_id)
    row = session.execute(statement, {"user_id": session.user_id}).one_or_none()
    if row is None:
        raise ApiError(ErrorCode.NOT_A_MEMBER)
    return schemas.Project.model_validate(row)


def require_database_time_zone(session: RestrictedSession, time_zone: str) -> None:
    """Statistics group by day in PostgreSQL, whose time zone list can differ from Python's."""
    try:
        session.execute(select(func.timezone(time_zone, func.now())))
    except DataError:
        raise build_field_error("timeZone") from None


def create_project(session: RestrictedSession, body: schemas.ProjectCreate) -> schemas.Project:
    CREATIONS_PER_USER.consume(session.user_id)
    require_database_time_zone(session, body.time_zone)
    # RETURNING would fail, because the policies hide the row until its creator is a member.
    result = session.connection().execute(
        insert(Project)
        .values(**body.model_dump(by_alias=False), created_by=session.user_id)
        .on_conflict_do_nothing()
        .execution_options(preserve_rowcount=True)
    )
    if result.rowcount == 0:
        if session.scalar(select(Project.created_by).filter_by(id=body.id)) != session.user_id:
            raise ApiError(ErrorCode.PROJECT_CONFLICT)
        # The user can edit the form between a lost response and the retry.
        return update_project(session, body.id, body)
    session.add(Membership(project_id=body.id, user_id=session.user_id, role=Role.MANAGER))
    session.flush()
    project = get_project(session, body.id)
    session.commit()
    return project


def update_project(
    session: RestrictedSession, project_id: UUID, body: schemas.ProjectInput
) -> schemas.Project:
    authorize_manager_write(session, project_id)
    values = body.model_dump(by_alias=False, include=set(schemas.ProjectInput.model_fields))
    session.execute(update(Project).filter_by(id=project_id).values(values))
    project = get_project(session, project_id)
    session.commit()
    publish_event(project_id, ProjectEvent())
    return project


def list_members(
    session: RestrictedSession, project_id: UUID, query: PageQuery
) -> schemas.MemberPage:
    require_member(session, project_id)
    statement = SELECT_MEMBERS.where(Membership.project_id == project_id)
    rows = session.execute(select_page(statement, (Membership.added_at, Membership.user_id), query))
    members = [schemas.Member.model_validate(row) for row in rows]
    items, next_cursor = split_page(
        members, query.limit, lambda item: (item.added_at, item.user_id)
    )
    return schemas.MemberPage(items=items, next_cursor=next_cursor)
