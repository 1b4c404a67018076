from collections import Counter
from collections.abc import Mapping, Sequence
from datetime import datetime, time, timedelta
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, Date, Row, cast, func, select

from trenchlog.database import RestrictedSession, get_current_time
from trenchlog.projects.access import require_member
from trenchlog.statistics.schemas import DayCount, ProjectSummary, Statistics, StatisticsGroup
from trenchlog.users.models import User
from trenchlog.welds.filters import count_outcome
from trenchlog.welds.models import OutcomeFilter, Weld

SUMMARY_DAY_COUNT = 7

OK_COUNT = count_outcome(OutcomeFilter.OK).label("ok_count")
FAILED_COUNT = count_outcome(OutcomeFilter.FAILED).label("failed_count")


def count_by_day(
    session: RestrictedSession, time_zone: str, *conditions: ColumnElement[bool]
) -> list[DayCount]:
    day = cast(func.timezone(time_zone, Weld.started_at), Date).label("date")
    rows = session.execute(select(day, OK_COUNT, FAILED_COUNT).where(*conditions).group_by(day))
    return sorted((DayCount.model_validate(row) for row in rows), key=lambda count: count.date)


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


def sum_groups(
    rows: Sequence[Row[*tuple[Any, ...]]], column_name: str, labels: Mapping[Any, str | None]
) -> list[StatisticsGroup]:
    """Sum `rows` by one of their grouping columns, largest group first."""
    weld_counts: Counter[object] = Counter()
    failed_counts: Counter[object] = Counter()
    for row in rows:
        key = getattr(row, column_name)
        weld_counts[key] += row.weld_count
        failed_counts[key] += row.failed_count
    groups = [
        StatisticsGroup(
            key=None if key is None else str(key),
            label=labels.get(key),
            weld_count=weld_count,
            failed_count=failed_counts[key],
        )
        for key, weld_count in weld_counts.items()
    ]
    return sorted(groups, key=lambda group: (-group.weld_count, group.key or ""))


def get_statistics(session: RestrictedSession, project_id: UUID) -> Statistics:
    time_zone = require_member(session, project_id).time_zone
    # A site has few combinations of these columns, so one scan serves all four groupings.
    dimensions = (Weld.welder_id, Weld.component_type, Weld.diameter_mm, Weld.unit_serial)
    rows: Sequence[Row[*tuple[Any, ...]]] = session.execute(
        select(
            *dimensions,
            func.count().label("weld_count"),
            OK_COUNT,
            FAILED_COUNT,
            count_outcome(OutcomeFilter.INVALID).label("invalid_count"),
            func.sum(Weld.duration_s).label("duration_s"),
        )
        .where(Weld.project_id == project_id)
        .group_by(*dimensions)
    ).all()
    welders = session.scalars(select(User).where(User.id.in_({row.welder_id for row in rows})))
    return Statistics(
        weld_count=sum(row.weld_count for row in rows),
        ok_count=sum(row.ok_count for row in rows),
        failed_count=sum(row.failed_count for row in rows),
        invalid_count=sum(row.invalid_count for row in rows),
        total_duration_s=sum(row.duration_s for row in rows),
        by_welder=sum_groups(rows, "welder_id", {user.id: user.display_name for user in welders}),
        by_type=sum_groups(rows, "component_type", {}),
        by_diameter=sum_groups(rows, "diameter_mm", {}),
        by_unit=sum_groups(rows, "unit_serial", {}),
        days=count_by_day(session, time_zone, Weld.project_id == project_id),
    )
