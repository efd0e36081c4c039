"""Reads records with a fixed number of queries per record type."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row, select
from sqlalchemy.orm import Session

from mitreline.sync.models import RecordVersion
from mitreline.sync.records import RECORD_ADAPTER, RecordKey, SyncRecord, get_key
from mitreline.sync.tables import (
    CHILD_TABLES_BY_TYPE,
    TABLES_BY_TYPE,
    get_table,
    match_company,
    match_ids,
)

VERSIONS = get_table(RecordVersion)

VersionRow = Row[*tuple[Any, ...]]


def find_versions(session: Session, keys: Collection[RecordKey]) -> list[VersionRow]:
    """Return the version rows for keys, of whichever company."""
    if not keys:
        return []
    query = select(VERSIONS).where(match_ids(VERSIONS.c.id, [key.id for key in keys]))
    return [row for row in session.execute(query) if (row.type, row.id) in keys]


def find_existing_keys(
    session: Session, company_id: UUID, keys: Collection[RecordKey]
) -> set[RecordKey]:
    rows = find_versions(session, keys)
    return {RecordKey(row.type, row.id) for row in rows if row.company_id == company_id}


def read_records(
    session: Session, company_id: UUID, keys: Collection[RecordKey]
) -> dict[RecordKey, SyncRecord]:
    versions = [row for row in find_versions(session, keys) if row.company_id == company_id]
    return {get_key(record): record for record in build_records(session, company_id, versions)}


def build_records(
    session: Session, company_id: UUID, versions: Sequence[VersionRow]
) -> list[SyncRecord]:
    """Join each version row with its data, keeping the order."""
    ids_by_type: dict[str, list[UUID]] = defaultdict(list)
    for version in versions:
        ids_by_type[version.type].append(version.id)
    data_by_type = {
        record_type: _read_data(session, company_id, record_type, ids)
        for record_type, ids in ids_by_type.items()
    }
    return [
        RECORD_ADAPTER.validate_python({**row._asdict(), "data": data_by_type[row.type][row.id]})
        for row in versions
    ]


def _read_data(
    session: Session, company_id: UUID, record_type: str, ids: list[UUID]
) -> dict[UUID, dict[str, Any]]:
    table = TABLES_BY_TYPE[record_type]
    query = select(table).where(match_company(table, company_id), match_ids(table.c.id, ids))
    data_by_id = {row.id: row._asdict() for row in session.execute(query)}

    for child, parent_column in CHILD_TABLES_BY_TYPE.get(record_type, []):
        for data in data_by_id.values():
            data[child.name] = []
        child_query = (
            select(child)
            .where(match_company(child, company_id), match_ids(child.c[parent_column], ids))
            .order_by(child.c[parent_column], child.c.position)
        )
        for row in session.execute(child_query):
            item = row._asdict()
            data_by_id[item[parent_column]][child.name].append(item)
    return data_by_id
