from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from trenchlog.database import Base, get_current_time


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Null once the account is erased, so that nobody can sign in to it.
    email: Mapped[str | None] = mapped_column(unique=True)
    display_name: Mapped[str | None]
    company: Mapped[str | None]
    can_create_projects: Mapped[bool] = mapped_column(default=True)
    deletion_requested_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
