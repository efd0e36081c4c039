"""Reads the records that changed after a cursor, one page at a time."""

from collections.abc import Sequence
from datetime import UTC, datetime
from uuid import UUID

import orjson
from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

from mitreline.errors import ApiError
from mitreline.schemas import MIN_TIMESTAMP
from mitreline.sync.models import DatabaseEpoch
from mitreline.sync.reader import VERSIONS, VersionRow
from mitreline.sync.record_cache import load_json_records
from mitreline.sync.schemas import PullResponse
from mitreline.sync.tables import TYPES_PARENTS_FIRST
from mitreline.team.models import Company

# A page ends with the transaction that reaches either size, so it never splits one timestamp.
_PAGE_RECORD_COUNT = 500
_PAGE_BYTES = 1024 * 1024

_SYNC_STATE_QUERY = select(
    Company.sync_timestamp, select(DatabaseEpoch.id).scalar_subquery()
).where(Company.id == bindparam("company_id"))

_CHANGES_QUERY = select(VERSIONS).where(
    VERSIONS.c.company_id == bindparam("company_id"),
    VERSIONS.c.server_updated_at > bindparam("start"),
)
_FIRST_CHANGES_QUERY = _CHANGES_QUERY.order_by(VERSIONS.c.server_updated_at).limit(
    _PAGE_RECORD_COUNT
)


def read_page(session: Session, company_id: UUID, since: datetime | None) -> bytes:
    """Return the PullResponse after since, as JSON. The session must read a single snapshot."""
    sync_timestamp, database_epoch = _read_sync_state(session, company_id)
    versions, page_end = _read_versions(session, company_id, since or MIN_TIMESTAMP)
    cursor = page_end or sync_timestamp
    versions.sort(key=lambda version: TYPES_PARENTS_FIRST.index(version.type))
    records = [orjson.Fragment(each) for each in load_json_records(session, company_id, versions)]
    page = PullResponse(
        records=[],
        cursor=cursor,
        has_more=cursor < sync_timestamp,
        remaining_count=None if since else _count_changes(session, company_id, cursor),
        server_time=datetime.now(UTC),
        database_epoch=database_epoch,
    )
    return orjson.dumps({**page.model_dump(mode="json"), "records": records})


def _read_sync_state(session: Session, company_id: UUID) -> tuple[datetime, UUID]:
    row = session.execute(_SYNC_STATE_QUERY, {"company_id": company_id}).first()
    if row is None:
        raise ApiError(401, "unauthorized", "The company was deleted.")
    return row[0], row[1]


def _read_versions(
    session: Session, company_id: UUID, start: datetime
) -> tuple[list[VersionRow], datetime | None]:
    """Return the versions of a page, and its last timestamp if the page is full."""
    parameters = {"company_id": company_id, "start": start}
    versions = session.execute(_FIRST_CHANGES_QUERY, parameters).all()
    if page_end := _find_page_end(versions):
        query = _CHANGES_QUERY.where(VERSIONS.c.server_updated_at <= page_end)
        versions = session.execute(query, parameters).all()
    return list(versions), page_end


def _find_page_end(versions: Sequence[VersionRow]) -> datetime | None:
    total_bytes = 0
    for record_count, version in enumerate(versions, start=1):
        total_bytes += version.size_bytes
        if record_count == _PAGE_RECORD_COUNT or total_bytes >= _PAGE_BYTES:
            page_end: datetime = version.server_updated_at
            return page_end
    return None


def _count_changes(session: Session, company_id: UUID, start: datetime) -> int:
    query = _CHANGES_QUERY.with_only_columns(func.count())
    return session.execute(query, {"company_id": company_id, "start": start}).scalar_one()
