from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field

from trenchlog.exports.models import ExportFormat, ExportState, ResultFilter
from trenchlog.schemas import Schema

# The bounds keep time zone conversions inside the range of `datetime`.
Day = Annotated[date, Field(ge=date(1800, 1, 1), le=date(2300, 1, 1))]


class ExportFilter(Schema):
    """Both dates are inclusive, in the project's time zone. An absent date is an open end."""

    from_date: Day | None = Field(default=None, alias="from")
    to_date: Day | None = Field(default=None, alias="to")
    result_filter: ResultFilter = ResultFilter.ALL


class ExportInput(ExportFilter):
    format: ExportFormat
    delimiter: str = Field(default=";", description="Applies to DSV only.")
    include_photos: bool = Field(default=False, description="Applies to PDF only.")


class ExportCount(Schema):
    weld_count: int
    max_weld_count: int
    max_weld_count_with_photos: int


class ExportJob(Schema):
    id: UUID
    state: ExportState
    progress: float = Field(description="The share of welds written, from 0 to 1.")
    file_name: str
    url: str | None = Field(description="A short-lived signed link, once the job is ready.")
