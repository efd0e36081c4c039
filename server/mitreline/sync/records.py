"""The records that push and pull exchange. A record is the unit of last write wins."""

from typing import Annotated, Literal, NamedTuple
from uuid import UUID

from pydantic import Field, TypeAdapter

from mitreline.catalog.schemas import SeriesData
from mitreline.media.schemas import MediaData
from mitreline.projects.schemas import (
    ClientData,
    OpeningData,
    ProjectData,
    SurveySignatureData,
    VariantData,
)
from mitreline.schemas import Schema, Timestamp
from mitreline.team.schemas import CompanyData, MemberData
from mitreline.workshop.schemas import BarPlanData, OffcutData, OpeningStageData, PieceCheckData


class BaseRecord(Schema):
    id: UUID
    updated_at: Timestamp
    updated_by: UUID | None = Field(default=None, description="Taken from the token in a push.")
    deleted_at: Timestamp | None = None


class CompanyRecord(BaseRecord):
    type: Literal["company"]
    data: CompanyData


class MemberRecord(BaseRecord):
    type: Literal["member"]
    data: MemberData


class ClientRecord(BaseRecord):
    type: Literal["client"]
    data: ClientData


class ProjectRecord(BaseRecord):
    type: Literal["project"]
    data: ProjectData


class VariantRecord(BaseRecord):
    type: Literal["variant"]
    data: VariantData


class SeriesRecord(BaseRecord):
    type: Literal["series"]
    data: SeriesData


class OpeningRecord(BaseRecord):
    type: Literal["opening"]
    data: OpeningData


class MediaRecord(BaseRecord):
    type: Literal["media"]
    data: MediaData


class SurveySignatureRecord(BaseRecord):
    type: Literal["survey_signature"]
    data: SurveySignatureData


class PieceCheckRecord(BaseRecord):
    type: Literal["piece_check"]
    data: PieceCheckData


class OpeningStageRecord(BaseRecord):
    type: Literal["opening_stage"]
    data: OpeningStageData


class BarPlanRecord(BaseRecord):
    type: Literal["bar_plan"]
    data: BarPlanData


class OffcutRecord(BaseRecord):
    type: Literal["offcut"]
    data: OffcutData


SyncRecord = Annotated[
    CompanyRecord
    | MemberRecord
    | ClientRecord
    | ProjectRecord
    | VariantRecord
    | SeriesRecord
    | OpeningRecord
    | MediaRecord
    | SurveySignatureRecord
    | PieceCheckRecord
    | OpeningStageRecord
    | BarPlanRecord
    | OffcutRecord,
    Field(discriminator="type"),
]

RECORD_ADAPTER: TypeAdapter[SyncRecord] = TypeAdapter(SyncRecord)


class RecordKey(NamedTuple):
    type: str
    id: UUID


def get_key(record: SyncRecord) -> RecordKey:
    return RecordKey(record.type, record.id)
