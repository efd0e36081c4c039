"""The base model and the constrained field types that all API schemas share."""

from typing import Annotated

from pydantic import BaseModel, ConfigDict, Field, StringConstraints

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


class Schema(BaseModel):
    model_config = ConfigDict(
        from_attributes=True, allow_inf_nan=False, json_schema_serialization_defaults_required=True
    )
