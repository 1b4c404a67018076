from uuid import UUID

from sqlalchemy import select

from trenchlog.database import RestrictedSession
from trenchlog.photos import schemas
from trenchlog.photos.models import Photo
from trenchlog.signing import build_signed_url

ORIGINAL_PATH = "/photos/original"
THUMBNAIL_PATH = "/photos/thumbnail"


def build_photo_response(photo: Photo) -> schemas.Photo:
    return schemas.Photo(
        id=photo.id,
        weld_id=photo.weld_id,
        width=photo.width,
        height=photo.height,
        taken_at=photo.taken_at,
        url=build_signed_url(ORIGINAL_PATH, photo.storage_key),
        thumbnail_url=build_signed_url(THUMBNAIL_PATH, photo.storage_key),
    )


def list_photos(session: RestrictedSession, weld_id: UUID) -> list[schemas.Photo]:
    statement = select(Photo).filter_by(weld_id=weld_id).order_by(Photo.taken_at, Photo.id)
    return [build_photo_response(photo) for photo in session.scalars(statement)]
