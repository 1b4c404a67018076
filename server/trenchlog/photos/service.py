from hashlib import sha256
from pathlib import Path
from uuid import UUID

from psycopg.errors import CheckViolation, InsufficientPrivilege
from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import DBAPIError

from trenchlog import storage
from trenchlog.database import RestrictedSession, get_current_time
from trenchlog.errors import ApiError, ErrorCode
from trenchlog.live.publisher import publish_event
from trenchlog.live.schemas import WeldEvent
from trenchlog.photos import schemas
from trenchlog.photos.images import render_upright_jpeg, verify_jpeg
from trenchlog.photos.models import Photo
from trenchlog.photos.queries import build_photo_response
from trenchlog.projects.access import require_member, require_weld_permission
from trenchlog.welds.models import Weld
from trenchlog.welds.queries import get_weld

THUMBNAIL_EDGE_PX = 480

SELECT_UPLOAD_TARGET = select(Weld.project_id, Weld.welder_id).where(
    Weld.id == bindparam("weld_id")
)
INSERT_PHOTO = insert(Photo).on_conflict_do_nothing().execution_options(preserve_rowcount=True)


def insert_photo(session: RestrictedSession, photo: Photo) -> bool:
    """Return False if the policies or photo_count refuse the photo, or its id is already stored."""
    values = {column.name: getattr(photo, column.name) for column in Photo.__table__.columns}
    try:
        return session.connection().execute(INSERT_PHOTO, values).rowcount == 1
    except DBAPIError as error:
        if not isinstance(error.orig, InsufficientPrivilege | CheckViolation):
            raise
        session.rollback()
        return False


def resolve_repeated_upload(session: RestrictedSession, photo: Photo) -> schemas.Photo:
    """Return the stored photo if the upload repeats it exactly; otherwise raise the cause."""
    stored = session.get(Photo, photo.id)
    if stored is None:
        require_weld_permission(require_member(session, photo.project_id))
        weld = get_weld(session, photo.weld_id)
        if weld.received_photo_count == weld.photo_count:
            raise ApiError(ErrorCode.PHOTO_LIMIT_REACHED)
        # The id belongs to a project that the policies hide.
        raise ApiError(ErrorCode.PHOTO_CONFLICT)
    if (stored.weld_id, stored.sha256) != (photo.weld_id, photo.sha256):
        raise ApiError(ErrorCode.PHOTO_CONFLICT)
    return build_photo_response(stored)


def save_photo(
    session: RestrictedSession, weld_id: UUID, upload: schemas.PhotoUpload
) -> schemas.Photo:
    target = session.connection().execute(SELECT_UPLOAD_TARGET, {"weld_id": weld_id}).one_or_none()
    if target is None:
        raise ApiError(ErrorCode.NOT_A_MEMBER)
    if target.welder_id != session.user_id:
        raise ApiError(ErrorCode.NOT_WELD_AUTHOR)
    content = upload.file.file.read()
    width, height = verify_jpeg(content)
    photo = Photo(
        id=upload.id,
        project_id=target.project_id,
        weld_id=weld_id,
        storage_key=f"photos/{target.project_id}/{upload.id}.jpg",
        sha256=sha256(content).hexdigest(),
        width=width,
        height=height,
        taken_at=upload.taken_at,
        created_at=get_current_time(),
    )
    if not insert_photo(session, photo):
        return resolve_repeated_upload(session, photo)
    weld = get_weld(session, weld_id)
    # The uncommitted row excludes other writers of this key, and the file is durable before
    # the commit, so a stored row always has its bytes.
    storage.write_file(photo.storage_key, content)
    session.commit()
    publish_event(weld.project_id, WeldEvent(weld=weld))
    return build_photo_response(photo)


def get_thumbnail_path(storage_key: str) -> Path:
    """Render the thumbnail on its first request, which keeps the work out of the upload."""
    thumbnail_key = f"thumbnails/{storage_key}"
    path = storage.get_file_path(thumbnail_key)
    if not path.is_file():
        content = render_upright_jpeg(storage.require_file(storage_key), THUMBNAIL_EDGE_PX)
        storage.write_file(thumbnail_key, content)
    return path
