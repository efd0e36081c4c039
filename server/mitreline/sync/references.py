"""The references between records. A tombstone is a valid target, since it can be restored."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from mitreline.catalog.models import OfficialSeries
from mitreline.sync.reader import find_versions
from mitreline.sync.records import RecordKey, SyncRecord

# A bar plan and an offcut refer to each other, so either may arrive first. Such a reference is
# refused only if its target belongs to another company.
_FORWARD_REFERENCE_TYPES = {"bar_plan", "offcut"}


def list_references(record: SyncRecord) -> list[RecordKey]:
    return [RecordKey(type_, id_) for type_, id_ in _list_reference_fields(record) if id_]


def _list_reference_fields(record: SyncRecord) -> list[tuple[str, UUID | None]]:
    match record.type:
        case "project":
            return [("client", record.data.client_id)]
        case "variant" | "survey_signature":
            return [("project", record.data.project_id)]
        case "opening":
            return [
                ("project", record.data.project_id),
                ("variant", record.data.variant_id),
                ("series", record.data.series_id),
            ]
        case "media" | "piece_check" | "opening_stage":
            return [("opening", record.data.opening_id)]
        case "bar_plan":
            return [
                ("project", record.data.project_id),
                ("series", record.data.group.series_id),
                *(("opening", part.opening_id) for part in record.data.parts),
                *(("offcut", bar.offcut_id) for bar in record.data.bars),
            ]
        case "offcut":
            return [
                ("series", record.data.group.series_id),
                ("bar_plan", record.data.reserved_by_bar_plan_id),
            ]
        case "company" | "member" | "client" | "series":
            return []


def list_official_keys(session: Session) -> set[RecordKey]:
    return {RecordKey("series", id_) for id_ in session.scalars(select(OfficialSeries.id))}


def find_valid_targets(
    session: Session, company_id: UUID, records: Collection[SyncRecord]
) -> set[RecordKey]:
    """Return the references of records that are valid before any of them is written."""
    references = {key for record in records for key in list_references(record)}
    rows = find_versions(session, references)
    own_keys = {RecordKey(row.type, row.id) for row in rows if row.company_id == company_id}
    unknown_keys = references - {RecordKey(row.type, row.id) for row in rows}
    return own_keys | {key for key in unknown_keys if key.type in _FORWARD_REFERENCE_TYPES}
