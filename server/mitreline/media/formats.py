"""The accepted file formats, recognized by their content rather than the declared type."""

from typing import BinaryIO, NamedTuple

from mitreline.errors import ApiError
from mitreline.media.schemas import MediaKind


class MediaFormat(NamedTuple):
    kind: MediaKind
    extension: str
    content_type: str
    signature: bytes
    signature_offset: int = 0


_FORMATS = [
    MediaFormat("photo", "jpg", "image/jpeg", b"\xff\xd8\xff"),
    MediaFormat("photo", "png", "image/png", b"\x89PNG\r\n\x1a\n"),
    MediaFormat("voice", "m4a", "audio/mp4", b"ftyp", signature_offset=4),
    MediaFormat("voice", "webm", "audio/webm", b"\x1a\x45\xdf\xa3"),
]
_HEADER_BYTES = 8

CONTENT_TYPES_BY_EXTENSION = {item.extension: item.content_type for item in _FORMATS}


def detect_extension(kind: MediaKind, file: BinaryIO) -> str:
    header = file.read(_HEADER_BYTES)
    file.seek(0)
    formats = [item for item in _FORMATS if item.kind == kind]
    for item in formats:
        if header.startswith(item.signature, item.signature_offset):
            return item.extension
    content_types = " or ".join(item.content_type for item in formats)
    raise ApiError(415, "unsupported_media_type", f"A file of kind {kind} must be {content_types}.")
