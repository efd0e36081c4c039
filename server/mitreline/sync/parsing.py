"""Validates the items of a push one by one, so that an invalid item does not fail the batch."""

from typing import NamedTuple
from uuid import UUID

from pydantic import ValidationError
from pydantic_core import ErrorDetails

from mitreline.schemas import Code, Schema
from mitreline.sync.consistency import find_inconsistencies
from mitreline.sync.records import RECORD_ADAPTER, RecordKey, SyncRecord

_MAX_REPORTED_PROBLEMS = 5


class InvalidRecord(NamedTuple):
    key: RecordKey | None
    message: str


class _RecordIdentity(Schema):
    type: Code
    id: UUID


def parse_record(item: object) -> SyncRecord | InvalidRecord:
    try:
        record = RECORD_ADAPTER.validate_python(item)
    except ValidationError as error:
        problems = [_describe_problem(details) for details in error.errors()]
    else:
        problems = list(find_inconsistencies(record))
        if not problems:
            return record
    return InvalidRecord(_parse_key(item), "; ".join(problems[:_MAX_REPORTED_PROBLEMS]))


def _describe_problem(details: ErrorDetails) -> str:
    return f"{'.'.join(map(str, details['loc'])) or 'record'}: {details['msg']}"


def _parse_key(item: object) -> RecordKey | None:
    try:
        identity = _RecordIdentity.model_validate(item)
    except ValidationError:
        return None
    return RecordKey(identity.type, identity.id)
