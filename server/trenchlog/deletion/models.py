from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from trenchlog.database import Base, build_enum_check


class DeletionState(StrEnum):
    OPEN = "open"
    DONE = "done"


class DeletionRequest(Base):
    """Cancelling deletes the row. users.deletion_requested_at is set for as long as it exists."""

    __tablename__ = "deletion_requests"
    __table_args__ = (build_enum_check("state", DeletionState),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), unique=True)
    requested_at: Mapped[datetime]
    state: Mapped[DeletionState] = mapped_column(default=DeletionState.OPEN)
