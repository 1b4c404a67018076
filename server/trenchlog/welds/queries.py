from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, select

from trenchlog.database import RestrictedSession
from trenchlog.errors import ApiError, ErrorCode
from trenchlog.pagination import select_page, split_page
from trenchlog.photos.queries import list_photos
from trenchlog.projects.access import require_member
from trenchlog.users.models import User
from trenchlog.welds import schemas
from trenchlog.welds.filters import match_code, match_outcome
from trenchlog.welds.models import Weld, WeldHistoryEntry

EQUALITY_FILTERS = {"component_id", "welder_id", "component_type", "diameter_mm", "unit_serial"}

SELECT_WELDS = select(
    Weld.__table__, select(User.display_name).where(User.id == Weld.welder_id).label("welder_name")
)
SELECT_WELD = SELECT_WELDS.where(Weld.id == bindparam("weld_id"))

SELECT_HISTORY = (
    select(WeldHistoryEntry.__table__, User.display_name.label("actor_name"))
    .outerjoin_from(WeldHistoryEntry, User)
    .where(WeldHistoryEntry.weld_id == bindparam("weld_id"))
    .order_by(WeldHistoryEntry.created_at)
)


def find_weld(session: RestrictedSession, weld_id: UUID) -> schemas.Weld | None:
    row = session.connection().execute(SELECT_WELD, {"weld_id": weld_id}).one_or_none()
    return None if row is None else schemas.Weld.model_validate(row._asdict())


def get_weld(session: RestrictedSession, weld_id: UUID) -> schemas.Weld:
    """An unknown weld and another project's weld raise the same error."""
    weld = find_weld(session, weld_id)
    if weld is None:
        raise ApiError(ErrorCode.NOT_A_MEMBER)
    return weld


def build_weld_detail(session: RestrictedSession, weld: schemas.Weld) -> schemas.WeldDetail:
    history_rows = session.execute(SELECT_HISTORY, {"weld_id": weld.id})
    return schemas.WeldDetail(
        **dict(weld),
        photos=list_photos(session, weld.id),
        history=[schemas.WeldHistoryEntry.model_validate(row) for row in history_rows],
    )


def build_conditions(query: schemas.WeldQuery) -> list[ColumnElement[bool]]:
    values = query.model_dump(by_alias=False, include=EQUALITY_FILTERS, exclude_none=True)
    conditions = [Weld.__table__.c[name] == value for name, value in values.items()]
    if query.outcome:
        conditions.append(match_outcome(query.outcome))
    if query.has_position is not None:
        conditions.append(Weld.lat.is_not(None) if query.has_position else Weld.lat.is_(None))
    if query.traceability_code:
        conditions.append(match_code(Weld.traceability_code, query.traceability_code))
    return conditions


def list_welds(
    session: RestrictedSession, project_id: UUID, query: schemas.WeldQuery
) -> schemas.WeldPage:
    require_member(session, project_id)
    statement = SELECT_WELDS.where(Weld.project_id == project_id, *build_conditions(query))
    is_newest_first = query.order is schemas.WeldOrder.NEWEST
    rows = session.connection().execute(
        select_page(statement, (Weld.started_at, Weld.id), query, is_newest_first=is_newest_first)
    )
    welds = [schemas.Weld.model_validate(row._asdict()) for row in rows]
    items, next_cursor = split_page(welds, query.limit, lambda item: (item.started_at, item.id))
    return schemas.WeldPage(items=items, next_cursor=next_cursor)
