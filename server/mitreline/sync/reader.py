"""Reads records with a fixed number of queries per record type."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Executable, Row, select
from sqlalchemy.orm import Session

from mitreline.sync.models import RecordVersion
from mitreline.sync.records import RECORD_ADAPTER, RecordKey, SyncRecord, get_key
from mitreline.sync.tables import (
    ANY_OF_IDS,
    CHILD_TABLES_BY_TYPE,
    TABLES_BY_TYPE,
    ChildTable,
    get_table,
    match_rows,
)

VERSIONS = get_table(RecordVersion)
_VERSIONS_QUERY = select(VERSIONS).where(VERSIONS.c.id == ANY_OF_IDS)

VersionRow = Row[*tuple[Any, ...]]


def find_versions(session: Session, keys: Collection[RecordKey]) -> list[VersionRow]:
    """Return the version rows for keys, of whichever company."""
    if not keys:
        return []
    rows = session.execute(_VERSIONS_QUERY, {"ids": [key.id for key in keys]}).all()
    return [row for row in rows if (row.type, row.id) in keys]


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
    parameters = {"company_id": company_id, "ids": ids}
    rows = _fetch_rows(session, _build_data_query(record_type), parameters)
    data_by_id = {row["id"]: row for row in rows}

    for child_table in CHILD_TABLES_BY_TYPE.get(record_type, []):
        field = child_table.table.name
        for data in rows:
            data[field] = []
        for item in _fetch_rows(session, _build_child_query(child_table), parameters):
            data_by_id[item[child_table.parent_column]][field].append(item)
    return data_by_id


def _fetch_rows(
    session: Session, query: Executable, parameters: dict[str, Any]
) -> list[dict[str, Any]]:
    result = session.execute(query, parameters)
    names = list(result.keys())
    return [dict(zip(names, row, strict=True)) for row in result.all()]


@cache
def _build_data_query(record_type: str) -> Executable:
    table = TABLES_BY_TYPE[record_type]
    return select(table).where(match_rows(table, "id"))


@cache
def _build_child_query(child_table: ChildTable) -> Executable:
    table, parent_column = child_table
    query = select(table).where(match_rows(table, parent_column))
    return query.order_by(table.c[parent_column], table.c.position)
