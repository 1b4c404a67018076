from fastapi import APIRouter

from trenchlog.dependencies import ProjectId, UserSession
from trenchlog.statistics import service
from trenchlog.statistics.schemas import ProjectSummary, Statistics

router = APIRouter(prefix="/projects/{projectId}", tags=["statistics"])


@router.get("/summary")
def get_summary(session: UserSession, project_id: ProjectId) -> ProjectSummary:
    return service.get_summary(session, project_id)


@router.get("/statistics")
def get_statistics(session: UserSession, project_id: ProjectId) -> Statistics:
    return service.get_statistics(session, project_id)
