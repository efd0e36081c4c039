"""Applies pushed records by last write wins."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy.orm import Session

from mitreline.auth.dependencies import Caller
from mitreline.sync.parsing import InvalidRecord
from mitreline.sync.permissions import can_write
from mitreline.sync.reader import read_records
from mitreline.sync.records import MediaRecord, RecordKey, SyncRecord, get_key
from mitreline.sync.references import find_valid_targets, list_official_keys, list_references
from mitreline.sync.schemas import PushResult, PushStatus, RecordError
from mitreline.sync.tables import TYPES_PARENTS_FIRST
from mitreline.sync.writer import RecordWriter


class Push(NamedTuple):
    caller: Caller
    items: list[SyncRecord | InvalidRecord]


class PushOutcome(NamedTuple):
    results_by_push: list[list[PushResult]]
    has_changes: bool


class _Decision(NamedTuple):
    status: PushStatus
    error: RecordError | None = None


def apply_pushes(session: Session, company_id: UUID, pushes: list[Push]) -> PushOutcome:
    """Resolve pushes one after the other, and write the winning records together."""
    batch = _Batch(session, company_id, [item for push in pushes for item in push.items])
    results_by_push = [batch.resolve_push(push) for push in pushes]
    batch.writer.write_records(batch.changed_records.values())
    return PushOutcome(results_by_push, has_changes=bool(batch.changed_records))


class _Batch:
    """The stored state that items can affect, updated in memory as they are resolved."""

    def __init__(
        self, session: Session, company_id: UUID, items: list[SyncRecord | InvalidRecord]
    ) -> None:
        records = [item for item in items if not isinstance(item, InvalidRecord)]
        keys = {key for key in map(_get_item_key, items) if key}
        # A record is never erased, so these reads need not hold the company's lock.
        self.official_keys = list_official_keys(session)
        self.valid_targets = find_valid_targets(session, company_id, records)
        self.valid_targets |= self.official_keys

        self.writer = RecordWriter(session, company_id)
        self.current_records = read_records(session, company_id, keys)
        self.changed_records: dict[RecordKey, SyncRecord] = {}

    def resolve_push(self, push: Push) -> list[PushResult]:
        """Return one result per item, in the order of the items."""
        caller, items = push
        indexes = sorted(range(len(items)), key=lambda index: _get_type_order(items[index]))
        decisions = {index: self._resolve_item(caller, items[index]) for index in indexes}
        return [
            PushResult(
                type=key.type if key else None,
                id=str(key.id) if key else None,
                status=decisions[index].status,
                record=self.current_records.get(key) if key else None,
                error=decisions[index].error,
            )
            for index, key in enumerate(map(_get_item_key, items))
        ]

    def _resolve_item(self, caller: Caller, item: SyncRecord | InvalidRecord) -> _Decision:
        if isinstance(item, InvalidRecord):
            return _Decision("rejected", RecordError(code="invalid_record", message=item.message))

        key = get_key(item)
        stored = self.current_records.get(key)
        _set_server_fields(caller, item, stored)
        if stored and _is_same_version(item, stored):
            return _Decision("applied")
        if message := self._find_permission_problem(caller, item):
            return _Decision("rejected", RecordError(code="forbidden", message=message))
        if stored and item.updated_at <= stored.updated_at:
            return _Decision("superseded")
        if message := self._find_reference_problem(item):
            return _Decision("rejected", RecordError(code="invalid_reference", message=message))

        self.current_records[key] = self.changed_records[key] = item
        return _Decision("applied")

    def _find_permission_problem(self, caller: Caller, record: SyncRecord) -> str | None:
        if not can_write(caller.role, record.type):
            return f"The role {caller.role} cannot write a record of type {record.type}."
        if record.type == "company" and record.id != caller.company_id:
            return "The id of a company record must be the caller's company_id."
        if record.type == "series" and (
            record.data.source == "official" or get_key(record) in self.official_keys
        ):
            return "An official series is read-only."
        return None

    def _find_reference_problem(self, record: SyncRecord) -> str | None:
        for key in list_references(record):
            if key not in self.valid_targets and key not in self.current_records:
                return f"The company has no {key.type} with id {key.id}."
        return None


def _set_server_fields(caller: Caller, record: SyncRecord, stored: SyncRecord | None) -> None:
    record.updated_by = caller.user_id
    if record.type == "media":
        record.data.object_key = stored.data.object_key if isinstance(stored, MediaRecord) else None


def _get_item_key(item: SyncRecord | InvalidRecord) -> RecordKey | None:
    return item.key if isinstance(item, InvalidRecord) else get_key(item)


def _is_same_version(record: SyncRecord, stored: SyncRecord) -> bool:
    return (
        record.updated_at == stored.updated_at
        and record.deleted_at == stored.deleted_at
        and record.data == stored.data
    )


def _get_type_order(item: SyncRecord | InvalidRecord) -> int:
    return 0 if isinstance(item, InvalidRecord) else TYPES_PARENTS_FIRST.index(item.type)
