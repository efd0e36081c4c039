"""Writes records with a fixed number of statements per record type."""

from collections import defaultdict
from collections.abc import Collection
from datetime import datetime, timedelta
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, Executable, Table, bindparam, delete, func, select, text, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from mitreline.errors import ApiError
from mitreline.sync.reader import VERSIONS
from mitreline.sync.records import SyncRecord
from mitreline.sync.tables import (
    CHILD_TABLES_BY_TYPE,
    TABLES_BY_TYPE,
    ChildTable,
    match_rows,
)
from mitreline.team.models import Company

_Row = dict[str, Any]


class RecordWriter:
    """The only way to change a company's records.

    Creating it advances the company's sync_timestamp, which locks the company's row until the
    transaction ends. Writers therefore commit in timestamp order, and no pull cursor can pass a
    change that is still uncommitted.
    """

    def __init__(self, session: Session, company_id: UUID) -> None:
        self.session = session
        self.company_id = company_id
        self.timestamp = _advance_sync_timestamp(session, company_id)

    def write_records(self, records: Collection[SyncRecord]) -> None:
        """Insert or replace records, whose keys must be distinct."""
        rows_by_type: dict[str, list[_Row]] = defaultdict(list)
        for record in records:
            row = {"company_id": self.company_id, "id": record.id, **record.data.model_dump()}
            rows_by_type[record.type].append(row)

        for record_type, rows in rows_by_type.items():
            self._upsert_rows(TABLES_BY_TYPE[record_type], rows)
            for child_table in CHILD_TABLES_BY_TYPE.get(record_type, []):
                self._replace_children(child_table, rows)
        self._upsert_rows(VERSIONS, [self._build_version_row(record) for record in records])

    def _build_version_row(self, record: SyncRecord) -> _Row:
        return {
            **record.model_dump(exclude={"data"}),
            "company_id": self.company_id,
            "server_updated_at": self.timestamp,
            "size_bytes": len(record.model_dump_json()),
        }

    def _upsert_rows(self, table: Table, rows: list[_Row]) -> None:
        if not rows:
            return
        names = tuple(name for name in rows[0] if name in table.c)
        values = [{name: row[name] for name in names} for row in rows]
        self.session.execute(_build_upsert(table, names), {"rows": values})

    def _replace_children(self, child_table: ChildTable, parents: list[_Row]) -> None:
        table, parent_column = child_table
        parameters = {"company_id": self.company_id, "ids": [parent["id"] for parent in parents]}
        self.session.execute(delete(table).where(match_rows(table, parent_column)), parameters)
        rows = [
            {**item, "company_id": self.company_id, parent_column: parent["id"], "position": index}
            for parent in parents
            for index, item in enumerate(parent[table.name])
        ]
        self._upsert_rows(table, rows)


@cache
def _build_upsert(table: Table, names: tuple[str, ...]) -> Executable:
    """Build an upsert whose parameter rows is a JSON array: one round trip for any row count."""
    row_type = text(f"NULL::{table.name}")
    rows = func.json_populate_recordset(row_type, bindparam("rows", type_=JSON)).table_valued(
        *names
    )
    statement = insert(table).from_select(names, select(rows))
    updates = {name: statement.excluded[name] for name in names if name not in table.primary_key}
    return statement.on_conflict_do_update(index_elements=table.primary_key, set_=updates)


def _advance_sync_timestamp(session: Session, company_id: UUID) -> datetime:
    next_timestamp = func.greatest(
        func.date_trunc("milliseconds", func.clock_timestamp()),
        Company.sync_timestamp + timedelta(milliseconds=1),
    )
    timestamp = session.scalar(
        update(Company)
        .where(Company.id == company_id)
        .values(sync_timestamp=next_timestamp)
        .returning(Company.sync_timestamp)
        .execution_options(synchronize_session=False)
    )
    if timestamp is None:
        raise ApiError(401, "unauthorized", "The company was deleted.")
    return timestamp
