from typing import Annotated, Literal
from uuid import UUID

from fastapi import UploadFile
from pydantic import Field

from mitreline.schemas import Schema, ShortText, Timestamp

MediaKind = Literal["photo", "voice"]
Duration = Annotated[int, Field(ge=0, le=600)]


class MediaData(Schema):
    opening_id: UUID
    kind: MediaKind
    created_at: Timestamp
    duration_s: Duration | None = None
    object_key: ShortText | None = Field(
        default=None, description="Set by the server once the file is stored. Ignored in a push."
    )


class MediaUpload(Schema):
    media_id: UUID = Field(
        description="The id of the media record, so that a retry stores one file."
    )
    opening_id: UUID
    kind: MediaKind
    duration_s: Duration | None = None
    file: UploadFile


class MediaUploadResponse(Schema):
    object_key: str
