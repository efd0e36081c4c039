from typing import Literal
from uuid import UUID

from pydantic import Field, SkipValidation

from mitreline.schemas import Schema, Timestamp
from mitreline.sync.records import SyncRecord

PushStatus = Literal["applied", "superseded", "rejected"]


class PushRequest(Schema):
    # Each record is validated on its own, so that one invalid record does not fail the batch.
    records: list[SkipValidation[SyncRecord]] = Field(max_length=500)


class RecordError(Schema):
    code: Literal["invalid_record", "forbidden", "invalid_reference"]
    message: str


class PushResult(Schema):
    """The outcome for the record at the same index of the request."""

    type: str | None
    id: str | None
    status: PushStatus
    record: SyncRecord | None = Field(description="The stored version, if there is one.")
    error: RecordError | None


class PushResponse(Schema):
    results: list[PushResult]


class PullResponse(Schema):
    records: list[SyncRecord]
    cursor: Timestamp
    has_more: bool
    remaining_count: int | None = Field(
        description="The records after this page. Null unless since was omitted."
    )
    server_time: Timestamp
    database_epoch: UUID
