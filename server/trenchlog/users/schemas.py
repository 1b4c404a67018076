from datetime import datetime
from uuid import UUID

from trenchlog.schemas import Name, OptionalName, Schema


class ProfileInput(Schema):
    display_name: Name
    company: OptionalName
    can_create_projects: bool


class User(Schema):
    id: UUID
    email: str
    display_name: str | None
    company: str | None
    can_create_projects: bool
    deletion_requested_at: datetime | None
    created_at: datetime
