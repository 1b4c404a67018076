from collections.abc import Iterable, Mapping
from datetime import datetime, time, timedelta
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    Date,
    Row,
    Text,
    bindparam,
    cast,
    func,
    literal,
    select,
    true,
    union_all,
)

from trenchlog.database import RestrictedSession, get_current_time
from trenchlog.projects.access import require_member
from trenchlog.statistics.schemas import DayCount, ProjectSummary, Statistics, StatisticsGroup
from trenchlog.users.models import User
from trenchlog.welds.filters import count_outcome
from trenchlog.welds.models import OutcomeFilter, Weld

SUMMARY_DAY_COUNT = 7

OK_COUNT = count_outcome(OutcomeFilter.OK).label("ok_count")
FAILED_COUNT = count_outcome(OutcomeFilter.FAILED).label("failed_count")

DIMENSIONS = (Weld.welder_id, Weld.component_type, Weld.diameter_mm, Weld.unit_serial)
MEASURES = (
    func.count().label("weld_count"),
    OK_COUNT,
    FAILED_COUNT,
    count_outcome(OutcomeFilter.INVALID).label("invalid_count"),
    func.sum(Weld.duration_s).label("duration_s"),
)
# A site has fewer combinations than welds, so one scan of the welds serves every dimension.
COMBINATIONS = (
    select(*DIMENSIONS, *MEASURES)
    .where(Weld.project_id == bindparam("project_id"))
    .group_by(*DIMENSIONS)
    .cte("combinations")
)
SUMS = [
    cast(func.sum(COMBINATIONS.c[measure.name]), BigInteger).label(measure.name)
    for measure in MEASURES
]
SELECT_GROUPS = union_all(
    *(
        select(
            literal(column.key).label("dimension"),
            cast(COMBINATIONS.c[column.key], Text).label("key"),
            *SUMS,
        ).group_by(COMBINATIONS.c[column.key])
        for column in DIMENSIONS
    )
)


def count_by_day(
    session: RestrictedSession, time_zone: str, *conditions: ColumnElement[bool]
) -> list[DayCount]:
    # AT TIME ZONE would read a name such as CET as an abbreviation, without summer time.
    session.execute(select(func.set_config("TimeZone", time_zone, true())))
    day = cast(Weld.started_at, Date).label("date")
    rows = session.execute(select(day, OK_COUNT, FAILED_COUNT).where(*conditions).group_by(day))
    counts = [DayCount.model_validate(row._asdict()) for row in rows]
    return sorted(counts, key=lambda count: count.date)


def get_summary(session: RestrictedSession, project_id: UUID) -> ProjectSummary:
    time_zone = require_member(session, project_id).time_zone
    today = get_current_time().astimezone(ZoneInfo(time_zone)).date()
    dates = [today - timedelta(days=offset) for offset in reversed(range(SUMMARY_DAY_COUNT))]
    start_time = datetime.combine(dates[0], time.min, ZoneInfo(time_zone))
    counts = count_by_day(
        session, time_zone, Weld.project_id == project_id, Weld.started_at >= start_time
    )
    days = {date: DayCount(date=date, ok_count=0, failed_count=0) for date in dates}
    days.update({count.date: count for count in counts if count.date in days})
    return ProjectSummary(days=list(days.values()))


def build_groups(
    rows: Iterable[Row[*tuple[Any, ...]]], dimension: str, labels: Mapping[str, str | None]
) -> list[StatisticsGroup]:
    """Return the groups of one dimension, largest first."""
    groups = [
        StatisticsGroup(
            key=row.key,
            label=labels.get(row.key),
            weld_count=row.weld_count,
            failed_count=row.failed_count,
        )
        for row in rows
        if row.dimension == dimension
    ]
    return sorted(groups, key=lambda group: (-group.weld_count, group.key or ""))


def get_statistics(session: RestrictedSession, project_id: UUID) -> Statistics:
    time_zone = require_member(session, project_id).time_zone
    rows = session.execute(SELECT_GROUPS, {"project_id": project_id}).all()
    welder_rows = [row for row in rows if row.dimension == "welder_id"]
    welders = session.scalars(select(User).where(User.id.in_(UUID(row.key) for row in welder_rows)))
    return Statistics(
        weld_count=sum(row.weld_count for row in welder_rows),
        ok_count=sum(row.ok_count for row in welder_rows),
        failed_count=sum(row.failed_count for row in welder_rows),
        invalid_count=sum(row.invalid_count for row in welder_rows),
        total_duration_s=sum(row.duration_s for row in welder_rows),
        by_welder=build_groups(
            rows, "welder_id", {str(user.id): user.display_name for user in welders}
        ),
        by_type=build_groups(rows, "component_type", {}),
        by_diameter=build_groups(rows, "diameter_mm", {}),
        by_unit=build_groups(rows, "unit_serial", {}),
        days=count_by_day(session, time_zone, Weld.project_id == project_id),
    )
