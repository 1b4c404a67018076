from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid5

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from trenchlog.database import Base, build_enum_check, get_current_time


class ComponentType(StrEnum):
    COUPLER = "coupler"
    TEE = "tee"
    ELBOW = "elbow"
    REDUCER = "reducer"
    SADDLE = "saddle"
    SOCKET = "socket"
    UNKNOWN = "unknown"


def derive_component_id(project_id: UUID, barcode: str) -> UUID:
    """A derived id lets one statement store a weld and its component without a lookup."""
    return uuid5(project_id, barcode)


class Component(Base):
    """One product in one project. Identical fittings share a barcode, and so a component."""

    __tablename__ = "components"
    __table_args__ = (
        UniqueConstraint("project_id", "barcode"),
        build_enum_check("component_type", ComponentType),
    )

    project_id: Mapped[UUID] = mapped_column(ForeignKey("projects.id"), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    barcode: Mapped[str]
    component_type: Mapped[ComponentType]
    diameter_mm: Mapped[int | None]
    manufacturer_code: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
