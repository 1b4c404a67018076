from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKeyConstraint
from sqlalchemy.orm import Mapped, mapped_column

from trenchlog.database import Base, get_current_time


class Photo(Base):
    __tablename__ = "photos"
    __table_args__ = (
        ForeignKeyConstraint(["project_id", "weld_id"], ["welds.project_id", "welds.id"]),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    project_id: Mapped[UUID]
    weld_id: Mapped[UUID] = mapped_column(index=True)
    storage_key: Mapped[str]
    sha256: Mapped[str]
    # The upright dimensions, after the EXIF orientation is applied.
    width: Mapped[int]
    height: Mapped[int]
    taken_at: Mapped[datetime]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
