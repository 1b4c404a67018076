from typing import Annotated

from fastapi import APIRouter, Query

from trenchlog.dependencies import ProjectId, UserSession
from trenchlog.pagination import PageQuery
from trenchlog.projects import service
from trenchlog.projects.schemas import MemberPage, Project, ProjectCreate, ProjectInput, ProjectPage

router = APIRouter(prefix="/projects", tags=["projects"])


@router.get("")
def list_projects(session: UserSession, query: Annotated[PageQuery, Query()]) -> ProjectPage:
    return service.list_projects(session, query)


@router.post("")
def create_project(session: UserSession, body: ProjectCreate) -> Project:
    return service.create_project(session, body)


@router.get("/{projectId}")
def get_project(session: UserSession, project_id: ProjectId) -> Project:
    return service.get_project(session, project_id)


@router.put("/{projectId}")
def update_project(session: UserSession, project_id: ProjectId, body: ProjectInput) -> Project:
    return service.update_project(session, project_id, body)


@router.get("/{projectId}/members")
def list_members(
    session: UserSession, project_id: ProjectId, query: Annotated[PageQuery, Query()]
) -> MemberPage:
    return service.list_members(session, project_id, query)
