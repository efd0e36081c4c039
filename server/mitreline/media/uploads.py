from pathlib import Path
from uuid import UUID

from mitreline.errors import ApiError
from mitreline.media.files import get_file_path, publish_file
from mitreline.media.schemas import MediaData, MediaUpload
from mitreline.schemas import MIN_TIMESTAMP
from mitreline.sync.reader import find_existing_keys, read_records
from mitreline.sync.records import MediaRecord, RecordKey
from mitreline.sync.writer import RecordWriter


def save_upload(
    writer: RecordWriter, upload: MediaUpload, staged_path: Path, extension: str, user_id: UUID
) -> str:
    """Publish the staged file and return its object_key. A repeated upload keeps the first file."""
    record = _find_media_record(writer, upload) or _build_media_record(writer, upload, user_id)
    if record.data.object_key is None:
        record.data.object_key = f"{record.id}.{extension}"
        # updated_at is unchanged, so the upload cannot supersede an edit such as a delete.
        writer.write_records([record])

    path = get_file_path(writer.company_id, record.data.object_key)
    if not path.exists():
        publish_file(staged_path, path)
    return record.data.object_key


def _find_media_record(writer: RecordWriter, upload: MediaUpload) -> MediaRecord | None:
    key = RecordKey("media", upload.media_id)
    record = read_records(writer.session, writer.company_id, {key}).get(key)
    return record if isinstance(record, MediaRecord) else None


def _build_media_record(writer: RecordWriter, upload: MediaUpload, user_id: UUID) -> MediaRecord:
    """Build the record of a file that arrived first. Any pushed version will supersede it."""
    opening_key = RecordKey("opening", upload.opening_id)
    if not find_existing_keys(writer.session, writer.company_id, {opening_key}):
        raise ApiError(422, "invalid_reference", f"The company has no opening {upload.opening_id}.")
    data = MediaData(
        opening_id=upload.opening_id,
        kind=upload.kind,
        created_at=writer.timestamp,
        duration_s=upload.duration_s,
    )
    return MediaRecord(
        type="media", id=upload.media_id, updated_at=MIN_TIMESTAMP, updated_by=user_id, data=data
    )
