from typing import Annotated, Literal
from uuid import UUID

from pydantic import AwareDatetime, Field

from mitreline.schemas import Schema, ShortText

MediaKind = Literal["photo", "voice"]
Duration = Annotated[int, Field(ge=0, le=600)]


class MediaData(Schema):
    opening_id: UUID
    kind: MediaKind
    created_at: AwareDatetime
    duration_s: Duration | None = None
    object_key: ShortText | None = Field(
        default=None, description="Set by the server once the file is stored. Ignored in a push."
    )
