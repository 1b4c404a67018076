from datetime import datetime
from uuid import UUID

from pydantic import Field

from trenchlog.deletion.models import DeletionState
from trenchlog.projects.schemas import Member
from trenchlog.schemas import Schema


class SoleManagedProject(Schema):
    id: UUID
    name: str
    candidates: list[Member] = Field(description="The members who can become its manager.")


class DeletionCheck(Schema):
    sole_managed_projects: list[SoleManagedProject]


class DeletionInput(Schema):
    successors: dict[UUID, UUID] = Field(description="The new manager's user id by project id.")


class DeletionRequest(Schema):
    id: UUID
    requested_at: datetime
    state: DeletionState
