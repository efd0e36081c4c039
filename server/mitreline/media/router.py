import re
from typing import Annotated

from fastapi import APIRouter, Form
from fastapi.responses import FileResponse

from mitreline.auth.dependencies import AnyMember
from mitreline.body_limit import MAX_MEDIA_BYTES, check_size
from mitreline.database import begin_transaction
from mitreline.errors import ApiError
from mitreline.media.files import get_file_path, stage_file
from mitreline.media.formats import CONTENT_TYPES_BY_EXTENSION, detect_extension
from mitreline.media.schemas import MediaUpload, MediaUploadResponse
from mitreline.media.uploads import save_upload
from mitreline.sync.live import publish_change
from mitreline.sync.permissions import can_write
from mitreline.sync.writer import RecordWriter

router = APIRouter(prefix="/media", tags=["media"])

_OBJECT_KEY_PATTERN = re.compile(r"[0-9a-f-]{36}\.(?P<extension>[a-z0-9]{3,4})")
_DOWNLOAD_HEADERS = {"Cache-Control": "private, no-cache", "X-Content-Type-Options": "nosniff"}


@router.post("")
def upload_media(
    upload: Annotated[MediaUpload, Form(media_type="multipart/form-data")], caller: AnyMember
) -> MediaUploadResponse:
    """Store a photo or a voice note, and set object_key on its media record."""
    if not can_write(caller.role, "media"):
        raise ApiError(403, "forbidden", f"The role {caller.role} cannot upload media.")
    check_size(upload.file.size or 0, MAX_MEDIA_BYTES)
    extension = detect_extension(upload.kind, upload.file.file)

    with stage_file(upload.file.file) as staged_path, begin_transaction() as session:
        writer = RecordWriter(session, caller.company_id)
        object_key = save_upload(writer, upload, staged_path, extension, caller.user_id)
    publish_change(caller.company_id)
    return MediaUploadResponse(object_key=object_key)


@router.get("/{object_key}", response_class=FileResponse)
def download_media(object_key: str, caller: AnyMember) -> FileResponse:
    """Serve a file from the directory of the caller's company."""
    match = _OBJECT_KEY_PATTERN.fullmatch(object_key)
    path = get_file_path(caller.company_id, object_key)
    if match is None or not path.is_file():
        raise ApiError(404, "not_found", "The company has no file with this object_key.")
    content_type = CONTENT_TYPES_BY_EXTENSION[match["extension"]]
    return FileResponse(path, media_type=content_type, headers=_DOWNLOAD_HEADERS)
