"""Imports every table, for Alembic and for processes that do not load the routers."""

from trenchlog.auth.models import AuthSession, SignInCode
from trenchlog.components.models import Component
from trenchlog.database import Base
from trenchlog.deletion.models import DeletionRequest
from trenchlog.exports.models import ExportJob
from trenchlog.photos.models import Photo
from trenchlog.projects.models import Membership, Project, ProjectParticipant
from trenchlog.team.models import Invite
from trenchlog.users.models import User
from trenchlog.welds.models import Weld, WeldHistoryEntry

__all__ = [
    "AuthSession",
    "Base",
    "Component",
    "DeletionRequest",
    "ExportJob",
    "Invite",
    "Membership",
    "Photo",
    "Project",
    "ProjectParticipant",
    "SignInCode",
    "User",
    "Weld",
    "WeldHistoryEntry",
]
