from hashlib import sha256
from pathlib import Path
from uuid import UUID

from psycopg.errors import CheckViolation
from sqlalchemy import bindparam, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError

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

SELECT_UPLOAD_TARGET = select(
    Weld.project_id,
    Weld.welder_id,
    Weld.project_id.in_(select(func.list_weldable_project_ids())).label("can_record_welds"),
    (Weld.received_photo_count < Weld.photo_count).label("is_photo_missing"),
).where(Weld.id == bindparam("weld_id"))
INSERT_PHOTO = insert(Photo).on_conflict_do_nothing().execution_options(preserve_rowcount=True)


def insert_photo(session: RestrictedSession, photo: Photo) -> bool:
    """Return False if the photo's id is already stored."""
    values = {column.name: getattr(photo, column.name) for column in Photo.__table__.columns}
    try:
        return session.connection().execute(INSERT_PHOTO, values).rowcount == 1
    except IntegrityError as error:
        # A concurrent upload of another photo raised received_photo_count to photo_count.
        if isinstance(error.orig, CheckViolation):
            raise ApiError(ErrorCode.PHOTO_LIMIT_REACHED) from None
        raise


def confirm_repeated_upload(stored: Photo | None, weld_id: UUID, digest: str) -> schemas.Photo:
    if stored is None or (stored.weld_id, stored.sha256) != (weld_id, digest):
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
    digest = sha256(content).hexdigest()
    if not (target.can_record_welds and target.is_photo_missing):
        if stored := session.get(Photo, upload.id):
            return confirm_repeated_upload(stored, weld_id, digest)
        require_weld_permission(require_member(session, target.project_id))
        raise ApiError(ErrorCode.PHOTO_LIMIT_REACHED)

    width, height = verify_jpeg(content)
    photo = Photo(
        id=upload.id,
        project_id=target.project_id,
        weld_id=weld_id,
        storage_key=f"photos/{target.project_id}/{upload.id}.jpg",
        sha256=digest,
        width=width,
        height=height,
        taken_at=upload.taken_at,
        created_at=get_current_time(),
    )
    if not insert_photo(session, photo):
        return confirm_repeated_upload(session.get(Photo, upload.id), weld_id, digest)
    # The uncommitted row excludes other writers of this key, and the file is durable before
    # the commit, so a stored row always has its bytes.
    storage.write_file(photo.storage_key, content)
    weld = get_weld(session, weld_id)
    session.commit()
    publish_event(weld.project_id, WeldEvent(weld=weld))
    return build_photo_response(photo)


def get_original_path(storage_key: str) -> Path:
    path = storage.get_file_path(storage_key)
    if not path.is_file():
        raise ApiError(ErrorCode.NOT_FOUND)
    return path


def get_thumbnail_path(storage_key: str) -> Path:
    """Render the thumbnail on its first request, which keeps the work out of the upload."""
    thumbnail_key = f"thumbnails/{storage_key}"
    path = storage.get_file_path(thumbnail_key)
    if not path.is_file():
        content = render_upright_jpeg(get_original_path(storage_key), THUMBNAIL_EDGE_PX)
        storage.write_file(thumbnail_key, content)
    return path
