"""Recently pulled records, as JSON. After a push, every other device pulls the same ones."""

from collections import OrderedDict
from datetime import datetime
from threading import Lock
from uuid import UUID
from weakref import WeakValueDictionary

from sqlalchemy.orm import Session

from mitreline.sync.reader import VersionRow, build_records

_MAX_RECORD_COUNT = 500
_MAX_RECORD_BYTES = 16 * 1024

# Every write changes server_updated_at, so an entry never becomes stale.
_CacheKey = tuple[UUID, str, UUID, datetime]

_records: OrderedDict[_CacheKey, str] = OrderedDict()
# Makes a company's concurrent pulls wait for the first one's records, instead of reading them too.
_load_locks_by_company: WeakValueDictionary[UUID, Lock] = WeakValueDictionary()
_lock = Lock()


def load_json_records(session: Session, company_id: UUID, versions: list[VersionRow]) -> list[str]:
    """Return the JSON of each version's record, reading only the uncached ones."""
    keys = [_get_cache_key(version) for version in versions]
    with _get_load_lock(company_id):
        with _lock:
            records = {key: _records[key] for key in keys if key in _records}

        missing = [version for version in versions if _get_cache_key(version) not in records]
        missing_records = build_records(session, company_id, missing)
        for version, record in zip(missing, missing_records, strict=True):
            key = _get_cache_key(version)
            records[key] = record.model_dump_json()
            if version.size_bytes <= _MAX_RECORD_BYTES:
                _store_record(key, records[key])
    return [records[key] for key in keys]


def _get_load_lock(company_id: UUID) -> Lock:
    with _lock:
        return _load_locks_by_company.setdefault(company_id, Lock())


def _store_record(key: _CacheKey, record_json: str) -> None:
    with _lock:
        _records[key] = record_json
        if len(_records) > _MAX_RECORD_COUNT:
            _records.popitem(last=False)


def _get_cache_key(version: VersionRow) -> _CacheKey:
    return version.company_id, version.type, version.id, version.server_updated_at
