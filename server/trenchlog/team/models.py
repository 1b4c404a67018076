from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from trenchlog.database import Base, get_current_time


class InviteRole(StrEnum):
    WELDER = "welder"
    VIEWER = "viewer"


class InviteStatus(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"
    REVOKED = "revoked"
    EXPIRED = "expired"


class Invite(Base):
    __tablename__ = "invites"
    __table_args__ = (
        Index(
            "ix_invites_pending",
            "project_id",
            "email",
            unique=True,
            postgresql_where=text("status = 'pending'"),
        ),
        CheckConstraint("role IN ('welder', 'viewer')", name="role"),
        CheckConstraint("status IN ('pending', 'accepted', 'revoked')", name="status"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    project_id: Mapped[UUID] = mapped_column(ForeignKey("projects.id"))
    email: Mapped[str] = mapped_column(index=True)
    role: Mapped[InviteRole]
    # Expiry is derived from expires_at, so no job has to run on time; read `status`.
    stored_status: Mapped[InviteStatus] = mapped_column("status", default=InviteStatus.PENDING)
    token_hash: Mapped[str] = mapped_column(unique=True)
    invited_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    expires_at: Mapped[datetime]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    @property
    def status(self) -> InviteStatus:
        if self.stored_status is InviteStatus.PENDING and self.expires_at <= get_current_time():
            return InviteStatus.EXPIRED
        return self.stored_status
