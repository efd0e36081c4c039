"""Recently pulled records. After a push, every other device of the company pulls the same ones."""

from collections import OrderedDict
from datetime import datetime
from threading import Lock
from uuid import UUID

from sqlalchemy.orm import Session

from mitreline.sync.reader import VersionRow, build_records
from mitreline.sync.records import SyncRecord

_MAX_RECORD_COUNT = 500
_MAX_RECORD_BYTES = 16 * 1024

# Every write changes server_updated_at, so an entry never becomes stale.
_CacheKey = tuple[UUID, str, UUID, datetime]

_records: OrderedDict[_CacheKey, SyncRecord] = OrderedDict()
_lock = Lock()


def load_records(
    session: Session, company_id: UUID, versions: list[VersionRow]
) -> list[SyncRecord]:
    """Like build_records, but reads only the uncached versions. Do not mutate the result."""
    keys = [_get_cache_key(version) for version in versions]
    with _lock:
        records = {key: _records[key] for key in keys if key in _records}

    missing = [version for version, key in zip(versions, keys, strict=True) if key not in records]
    for version, record in zip(missing, build_records(session, company_id, missing), strict=True):
        records[_get_cache_key(version)] = record
        if version.size_bytes <= _MAX_RECORD_BYTES:
            _store_record(_get_cache_key(version), record)
    return [records[key] for key in keys]


def _store_record(key: _CacheKey, record: SyncRecord) -> None:
    with _lock:
        _records[key] = record
        if len(_records) > _MAX_RECORD_COUNT:
            _records.popitem(last=False)


def _get_cache_key(version: VersionRow) -> _CacheKey:
    return version.company_id, version.type, version.id, version.server_updated_at
