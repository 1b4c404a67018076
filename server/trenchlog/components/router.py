from typing import Annotated

from fastapi import APIRouter, Query

from trenchlog.components import service
from trenchlog.components.schemas import ComponentPage, ComponentQuery
from trenchlog.dependencies import ProjectId, UserSession

router = APIRouter(tags=["components"])


@router.get("/projects/{projectId}/components")
def list_components(
    session: UserSession, project_id: ProjectId, query: Annotated[ComponentQuery, Query()]
) -> ComponentPage:
    return service.list_components(session, project_id, query)
