from datetime import date, datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from trenchlog.database import Base, build_enum_check, get_current_time


class ProjectStatus(StrEnum):
    ACTIVE = "active"
    COMPLETED = "completed"


class Role(StrEnum):
    MANAGER = "manager"
    WELDER = "welder"
    VIEWER = "viewer"


class Project(Base):
    __tablename__ = "projects"
    __table_args__ = (build_enum_check("status", ProjectStatus),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    site_address: Mapped[str | None]
    client_name: Mapped[str | None]
    start_date: Mapped[date | None]
    notes: Mapped[str | None]
    time_zone: Mapped[str]
    status: Mapped[ProjectStatus] = mapped_column(default=ProjectStatus.ACTIVE)
    completed_at: Mapped[datetime | None]
    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class Membership(Base):
    __tablename__ = "memberships"
    __table_args__ = (build_enum_check("role", Role),)

    project_id: Mapped[UUID] = mapped_column(ForeignKey("projects.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    role: Mapped[Role]
    added_at: Mapped[datetime] = mapped_column(default=get_current_time)


class ProjectParticipant(Base):
    """Every present or past member, recorded by a trigger on memberships.

    The policy on users reads it, so that a removed member's welds keep their author's name.
    """

    __tablename__ = "project_participants"

    project_id: Mapped[UUID] = mapped_column(ForeignKey("projects.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
