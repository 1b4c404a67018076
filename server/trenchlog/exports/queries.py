"""Reads an export's data. Every function runs under the requester's row-level security."""

from collections.abc import Iterator
from datetime import date, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, Enum, Text, cast, func, select, type_coerce

from trenchlog.components.models import Component
from trenchlog.database import RestrictedSession
from trenchlog.exports.models import ResultFilter
from trenchlog.exports.report import ComponentRow, PhotoFile, Totals, WeldRow
from trenchlog.photos.models import Photo
from trenchlog.storage import get_file_path
from trenchlog.users.models import User
from trenchlog.welds.filters import count_outcome
from trenchlog.welds.models import OutcomeFilter, Weld, WeldResult

Conditions = list[ColumnElement[bool]]

BATCH_SIZE = 2000
OUTCOME_COUNTS = (
    func.count(),
    count_outcome(OutcomeFilter.OK),
    count_outcome(OutcomeFilter.FAILED),
    count_outcome(OutcomeFilter.INVALID),
)


def build_conditions(
    project_id: UUID,
    time_zone: ZoneInfo,
    from_date: date | None,
    to_date: date | None,
    result_filter: ResultFilter,
) -> Conditions:
    conditions = [Weld.project_id == project_id]
    if from_date:
        conditions.append(Weld.started_at >= datetime.combine(from_date, time.min, time_zone))
    if to_date:
        next_day = to_date + timedelta(days=1)
        conditions.append(Weld.started_at < datetime.combine(next_day, time.min, time_zone))
    # The filter tests the unit's result and not the outcome, so it never hides an invalid weld.
    if result_filter is ResultFilter.OK:
        conditions.append(Weld.result == WeldResult.OK)
    elif result_filter is ResultFilter.FAILED:
        conditions.append(Weld.result != WeldResult.OK)
    return conditions


def count_welds(session: RestrictedSession, conditions: Conditions) -> int:
    return session.execute(select(func.count()).where(*conditions)).scalar_one()


def get_time_range(session: RestrictedSession, conditions: Conditions) -> tuple[datetime, datetime]:
    statement = select(func.min(Weld.started_at), func.max(Weld.started_at)).where(*conditions)
    first_time, last_time = session.execute(statement).one()
    return first_time, last_time


def get_totals(session: RestrictedSession, conditions: Conditions) -> Totals:
    statement = select(*OUTCOME_COUNTS, func.sum(Weld.received_photo_count)).where(*conditions)
    return Totals(*session.execute(statement).one())


def stream_welds(session: RestrictedSession, conditions: Conditions) -> Iterator[WeldRow]:
    statement = (
        select(*map(_select_weld_field, WeldRow._fields))
        .outerjoin_from(Weld, User)
        .where(*conditions)
        .order_by(Weld.started_at, Weld.id)
        .execution_options(yield_per=BATCH_SIZE)
    )
    with session.connection().execute(statement) as rows:
        yield from map(WeldRow._make, rows)


def _select_weld_field(name: str) -> ColumnElement[object]:
    """Select ids and enumerations as text; Python objects for them would slow every row."""
    if name == "welder_name":
        return User.__table__.c.display_name
    column = Weld.__table__.c[name]
    if name == "id":
        return cast(column, Text)
    return type_coerce(column, Text) if isinstance(column.type, Enum) else column


def stream_components(session: RestrictedSession, conditions: Conditions) -> Iterator[ComponentRow]:
    """Yield the components of the exported welds, with the counts of those welds."""
    statement = (
        select(
            Component.barcode,
            Component.component_type,
            Component.diameter_mm,
            Component.manufacturer_code,
            *OUTCOME_COUNTS,
        )
        .join_from(Weld, Component)
        .where(*conditions)
        .group_by(Component.project_id, Component.id)
        .order_by(Component.component_type, Component.diameter_mm, Component.barcode)
        .execution_options(yield_per=BATCH_SIZE)
    )
    with session.connection().execute(statement) as rows:
        yield from map(ComponentRow._make, rows)


def list_photo_files(session: RestrictedSession, weld_id: str) -> list[PhotoFile]:
    statement = (
        select(Photo.storage_key, Photo.taken_at)
        .filter_by(weld_id=UUID(weld_id))
        .order_by(Photo.taken_at, Photo.id)
    )
    return [PhotoFile(get_file_path(key), taken_at) for key, taken_at in session.execute(statement)]
