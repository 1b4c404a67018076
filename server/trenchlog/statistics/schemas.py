import datetime

from pydantic import Field

from trenchlog.schemas import Schema


class DayCount(Schema):
    date: datetime.date
    ok_count: int
    failed_count: int


class ProjectSummary(Schema):
    days: list[DayCount] = Field(
        description="The last 7 days in the project's time zone, today last."
    )


class StatisticsGroup(Schema):
    key: str | None = Field(description="The weld list's filter value; null for no diameter.")
    label: str | None = Field(description="The welder's name; null in the other groupings.")
    weld_count: int
    failed_count: int


class Statistics(Schema):
    weld_count: int
    ok_count: int
    failed_count: int
    invalid_count: int
    total_duration_s: int
    days: list[DayCount] = Field(description="The days that have welds, oldest first.")
    by_welder: list[StatisticsGroup]
    by_type: list[StatisticsGroup]
    by_diameter: list[StatisticsGroup]
    by_unit: list[StatisticsGroup]
