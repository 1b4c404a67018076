from pathlib import PurePath
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query, Response
from fastapi.responses import FileResponse

from trenchlog.dependencies import PrivilegedSession, ProjectId, UserSession
from trenchlog.exports import service
from trenchlog.exports.schemas import ExportCount, ExportFilter, ExportInput, ExportJob
from trenchlog.signing import read_signed_value
from trenchlog.storage import require_file
from trenchlog.translation import RequestLanguage

MEDIA_TYPES = {
    ".csv": "text/csv",
    ".dsv": "text/plain",
    ".xlsx": "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
    ".pdf": "application/pdf",
}

router = APIRouter(tags=["exports"])


@router.get("/projects/{projectId}/export-count")
def count_export_welds(
    session: UserSession, project_id: ProjectId, export_filter: Annotated[ExportFilter, Query()]
) -> ExportCount:
    """Count the welds that an export with this filter would contain."""
    return service.count_welds(session, project_id, export_filter)


@router.post(
    "/projects/{projectId}/exports",
    status_code=202,
    response_model=ExportJob,
    responses={204: {"description": "No weld matches, so no job is created."}},
)
def create_export(
    session: UserSession, project_id: ProjectId, request: ExportInput, language: RequestLanguage
) -> ExportJob | Response:
    return service.create_job(session, project_id, request, language) or Response(status_code=204)


@router.get("/projects/{projectId}/exports/{exportId}")
def get_export(
    session: UserSession, project_id: ProjectId, job_id: Annotated[UUID, Path(alias="exportId")]
) -> ExportJob:
    return service.get_job(session, project_id, job_id)


@router.get(
    service.DOWNLOAD_PATH,
    response_class=FileResponse,
    responses={200: {"content": {media_type: {} for media_type in MEDIA_TYPES.values()}}},
)
def download_export(session: PrivilegedSession, token: str) -> FileResponse:
    job_id = UUID(read_signed_value(service.DOWNLOAD_PATH, token))
    file_key, file_name = service.get_download(session, job_id)
    return FileResponse(
        require_file(file_key),
        filename=file_name,
        media_type=MEDIA_TYPES[PurePath(file_name).suffix],
        headers={"X-Content-Type-Options": "nosniff"},
    )
