from datetime import datetime
from uuid import UUID

from fastapi import UploadFile
from pydantic import Field

from trenchlog.schemas import Schema, Timestamp


class PhotoUpload(Schema):
    id: UUID = Field(description="Generated on the device; the idempotency key.")
    taken_at: Timestamp
    file: UploadFile = Field(description="A JPEG image.")


class Photo(Schema):
    id: UUID
    weld_id: UUID
    width: int
    height: int
    taken_at: datetime
    url: str = Field(description="A signed link that expires after 15 minutes.")
    thumbnail_url: str
