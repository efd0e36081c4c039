from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from mitreline.schemas import (
    Code,
    LeafCount,
    Line,
    Name,
    Notes,
    Schema,
    ShortText,
    StockLength,
    Version,
)

OpeningType = Literal["window", "door", "shutter", "blind", "composite"]
HingeType = Literal["side_hung", "top_hung", "tilt_turn"]
ProfileRole = Literal["frame", "sash", "transom", "mullion", "bead", "other"]
AssemblySide = Literal["internal", "external", "both"]
Angle = Literal[45, 90]
Scope = Literal["opening", "section", "fixed", "sliding", "hinged", "section_boundary", "top_light"]

Formula = Annotated[Line, StringConstraints(min_length=1)]
ConstantName = Annotated[str, StringConstraints(max_length=40, pattern=r"^[A-Za-z][A-Za-z0-9_]*$")]


class Profile(Schema):
    id: UUID
    code: Code
    name: ShortText = ""
    role: ProfileRole
    scope: Scope = "opening"
    leaf_count: LeafCount | None = None
    qty_formula: Formula = "1"
    formula: Formula
    angle_deg: Angle
    end_angle_deg: Angle | None = Field(default=None, description="Null means angle_deg.")
    stock_length_mm: StockLength
    side: AssemblySide = "both"


class PaneRule(Schema):
    scope: Scope
    leaf_count: LeafCount | None = None
    qty_formula: Formula = "1"
    width_formula: Formula
    height_formula: Formula


class SeriesData(Schema):
    name: Name
    material: ShortText
    source: Literal["official", "custom"] = "custom"
    version: Version = 1
    manufacturer: Name | None = None
    source_citation: Line = ""
    notes: Notes = ""
    opening_types: list[OpeningType] = Field(
        default=["window", "door", "shutter", "blind", "composite"], min_length=1, max_length=5
    )
    hinge_types: list[HingeType] = Field(
        default=["side_hung", "top_hung", "tilt_turn"], max_length=3
    )
    constants: dict[ConstantName, float] = Field(default={}, max_length=100)
    profiles: list[Profile] = Field(max_length=200)
    pane_rules: list[PaneRule] = Field(default=[], max_length=50)
