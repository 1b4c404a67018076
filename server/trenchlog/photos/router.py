from pathlib import Path
from typing import Annotated, Any

from fastapi import APIRouter, Form
from fastapi.concurrency import run_in_threadpool
from fastapi.responses import FileResponse

from trenchlog.dependencies import UserSession, WeldId
from trenchlog.photos import service
from trenchlog.photos.queries import ORIGINAL_PATH, THUMBNAIL_PATH
from trenchlog.photos.schemas import Photo, PhotoUpload
from trenchlog.signing import LINK_LIFETIME, read_signed_value
from trenchlog.storage import require_file

MAX_UPLOAD_BYTES = 10 * 1024 * 1024
JPEG_RESPONSE: dict[int | str, dict[str, Any]] = {200: {"content": {"image/jpeg": {}}}}

router = APIRouter(tags=["photos"])


def build_image_response(path: Path) -> FileResponse:
    headers = {
        "Cache-Control": f"private, max-age={LINK_LIFETIME.seconds}",
        "X-Content-Type-Options": "nosniff",
    }
    return FileResponse(path, media_type="image/jpeg", headers=headers)


@router.post(
    "/welds/{weldId}/photos",
    max_body_size=MAX_UPLOAD_BYTES,
    form_limits={"max_files": 1, "max_fields": 10},
)
async def save_photo(
    session: UserSession,
    weld_id: WeldId,
    upload: Annotated[PhotoUpload, Form(media_type="multipart/form-data")],
) -> Photo:
    """Store a photo under its device-generated id. An identical repeat returns the stored photo."""
    # A synchronous route would switch threads a second time, to validate its response.
    return await run_in_threadpool(service.save_photo, session, weld_id, upload)


@router.get(ORIGINAL_PATH, response_class=FileResponse, responses=JPEG_RESPONSE)
def download_photo(token: str) -> FileResponse:
    return build_image_response(require_file(read_signed_value(ORIGINAL_PATH, token)))


@router.get(THUMBNAIL_PATH, response_class=FileResponse, responses=JPEG_RESPONSE)
def download_thumbnail(token: str) -> FileResponse:
    storage_key = read_signed_value(THUMBNAIL_PATH, token)
    return build_image_response(service.get_thumbnail_path(storage_key))
