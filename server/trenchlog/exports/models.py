from datetime import date, datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from trenchlog.database import Base, build_enum_check, get_current_time
from trenchlog.translation import Language


class ExportFormat(StrEnum):
    CSV = "csv"
    DSV = "dsv"
    XLS = "xls"
    PDF = "pdf"


class ResultFilter(StrEnum):
    ALL = "all"
    OK = "ok"
    FAILED = "failed"


class ExportState(StrEnum):
    PENDING = "pending"
    READY = "ready"
    FAILED = "failed"


class ExportJob(Base):
    """The restricted role can insert and read a user's own jobs; only the worker updates them."""

    __tablename__ = "export_jobs"
    __table_args__ = (
        build_enum_check("format", ExportFormat),
        build_enum_check("result_filter", ResultFilter),
        build_enum_check("state", ExportState),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    project_id: Mapped[UUID] = mapped_column(ForeignKey("projects.id"))
    requested_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    format: Mapped[ExportFormat]
    delimiter: Mapped[str | None]
    from_date: Mapped[date | None]
    to_date: Mapped[date | None]
    result_filter: Mapped[ResultFilter]
    include_photos: Mapped[bool]
    language: Mapped[Language]
    file_name: Mapped[str]
    file_key: Mapped[str | None]
    state: Mapped[ExportState] = mapped_column(default=ExportState.PENDING)
    progress: Mapped[float] = mapped_column(default=0)
    # A job that is still pending at this time has failed. The worker extends it as it progresses.
    deadline_at: Mapped[datetime]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
