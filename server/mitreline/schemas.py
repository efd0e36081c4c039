"""The base model and the constrained field types that all API schemas share."""

from datetime import UTC, datetime
from typing import Annotated, Literal

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    EmailStr,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)

# PostgreSQL cannot store U+0000 in text or jsonb.
_WITHOUT_NUL = r"^[^\x00]*$"

Name = Annotated[str, StringConstraints(min_length=1, max_length=120, pattern=_WITHOUT_NUL)]
ShortText = Annotated[str, StringConstraints(max_length=120, pattern=_WITHOUT_NUL)]
Code = Annotated[str, StringConstraints(min_length=1, max_length=40, pattern=_WITHOUT_NUL)]
Line = Annotated[str, StringConstraints(max_length=500, pattern=_WITHOUT_NUL)]
Notes = Annotated[str, StringConstraints(max_length=5000, pattern=_WITHOUT_NUL)]

StockLength = Annotated[int, Field(ge=500, le=12000)]
PieceLength = Annotated[int, Field(ge=1, le=12000)]
LeafCount = Annotated[int, Field(ge=1, le=4)]
Version = Annotated[int, Field(ge=1, le=1_000_000)]

Language = Literal["en", "es", "it"]

MIN_TIMESTAMP = datetime(1970, 1, 1, tzinfo=UTC)
_MAX_TIMESTAMP = datetime(9000, 1, 1, tzinfo=UTC)


def _normalize_timestamp(value: datetime) -> datetime:
    if not MIN_TIMESTAMP <= value < _MAX_TIMESTAMP:
        raise ValueError(f"The year must be from 1970 to 8999, not {value.year}.")
    return value.astimezone(UTC).replace(microsecond=value.microsecond // 1000 * 1000)


def _format_timestamp(value: datetime) -> str:
    return value.isoformat(timespec="milliseconds").replace("+00:00", "Z")


def _normalize_code(value: str) -> str:
    return "".join(value.replace("-", " ").split()).upper()


# UTC with milliseconds, the form of JavaScript's toISOString, so that clients can compare text.
Timestamp = Annotated[
    AwareDatetime,
    AfterValidator(_normalize_timestamp),
    PlainSerializer(_format_timestamp, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
TrimmedName = Annotated[Name, StringConstraints(strip_whitespace=True)]
EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]
SingleUseCode = Annotated[Code, AfterValidator(_normalize_code)]


class Schema(BaseModel):
    model_config = ConfigDict(
        from_attributes=True, allow_inf_nan=False, json_schema_serialization_defaults_required=True
    )
