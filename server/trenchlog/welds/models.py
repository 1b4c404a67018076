from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    Computed,
    ForeignKey,
    ForeignKeyConstraint,
    Index,
    UniqueConstraint,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column

from trenchlog.components.models import ComponentType
from trenchlog.database import Base, build_enum_check, get_current_time


class WeldResult(StrEnum):
    OK = "ok"
    FAILED = "failed"
    ABORTED = "aborted"


class WeldStatus(StrEnum):
    VALID = "valid"
    INVALID = "invalid"


class Outcome(StrEnum):
    """The unit's result, unless a manager has marked the weld invalid."""

    OK = "ok"
    FAILED = "failed"
    ABORTED = "aborted"
    INVALID = "invalid"


class OutcomeFilter(StrEnum):
    """Aborted welds count and filter as failed. Invalid welds are neither ok nor failed."""

    OK = "ok"
    FAILED = "failed"
    INVALID = "invalid"


class WeldHistoryKind(StrEnum):
    NOTE = "note"
    INVALIDATION = "invalidation"


class Weld(Base):
    """The restricted role can update only status, invalid_reason and note, and cannot delete."""

    __tablename__ = "welds"
    __table_args__ = (
        # Composite keys prevent references to another project's rows, which policies hide.
        ForeignKeyConstraint(
            ["project_id", "component_id"], ["components.project_id", "components.id"]
        ),
        UniqueConstraint("project_id", "id"),
        UniqueConstraint("project_id", "unit_serial", "unit_weld_no", "unit_started_at"),
        Index("ix_welds_feed", "project_id", "started_at", "id", postgresql_include=["outcome"]),
        Index("ix_welds_welder", "project_id", "welder_id", "started_at", "id"),
        Index(
            "ix_welds_component",
            "project_id",
            "component_id",
            postgresql_include=["outcome", "traceability_code"],
        ),
        Index(
            "ix_welds_not_ok",
            "project_id",
            "started_at",
            "id",
            postgresql_where=text("outcome <> 'ok'"),
        ),
        Index(
            "ix_welds_no_position",
            "project_id",
            "started_at",
            "id",
            postgresql_where=text("lat IS NULL"),
        ),
        build_enum_check("component_type", ComponentType),
        build_enum_check("result", WeldResult),
        build_enum_check("status", WeldStatus),
        CheckConstraint("(lat IS NULL) = (lng IS NULL)", name="position"),
        CheckConstraint("(status = 'invalid') = (invalid_reason IS NOT NULL)", name="reason"),
        CheckConstraint("received_photo_count <= photo_count", name="photo_count"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    project_id: Mapped[UUID]
    component_id: Mapped[UUID]
    welder_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # The decoded fields are kept per weld, as the recording phone decoded them.
    barcode: Mapped[str]
    component_type: Mapped[ComponentType]
    diameter_mm: Mapped[int | None]
    manufacturer_code: Mapped[str | None]
    traceability_code: Mapped[str | None]
    unit_serial: Mapped[str]
    unit_weld_no: Mapped[int] = mapped_column(BigInteger)
    started_at: Mapped[datetime]
    unit_started_at: Mapped[datetime]
    duration_s: Mapped[int]
    nominal_voltage_v: Mapped[float]
    energy_kj: Mapped[float | None]
    ambient_temp_c: Mapped[float | None]
    cooling_time_s: Mapped[int | None]
    result: Mapped[WeldResult]
    error_code: Mapped[str | None]
    checklist_done: Mapped[bool]
    is_record_selected: Mapped[bool]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    gps_accuracy_m: Mapped[float | None]
    photo_count: Mapped[int]
    # Incremented by a trigger on photos.
    received_photo_count: Mapped[int] = mapped_column(server_default="0")
    status: Mapped[WeldStatus] = mapped_column(server_default=WeldStatus.VALID.value)
    invalid_reason: Mapped[str | None]
    note: Mapped[str | None]
    outcome: Mapped[Outcome] = mapped_column(
        Computed("CASE WHEN status = 'invalid' THEN 'invalid' ELSE result END", persisted=True)
    )
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class WeldHistoryEntry(Base):
    __tablename__ = "weld_history"
    __table_args__ = (
        ForeignKeyConstraint(["project_id", "weld_id"], ["welds.project_id", "welds.id"]),
        build_enum_check("kind", WeldHistoryKind),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    project_id: Mapped[UUID]
    weld_id: Mapped[UUID] = mapped_column(index=True)
    actor_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[WeldHistoryKind]
    text: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
