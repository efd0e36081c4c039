from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from mitreline.catalog.schemas import Angle, AssemblySide, HingeType, OpeningType, ProfileRole
from mitreline.schemas import (
    Code,
    LeafCount,
    Line,
    Name,
    Notes,
    PieceLength,
    Schema,
    ShortText,
    StockLength,
    Timestamp,
    Version,
)
from mitreline.team.schemas import Side

Dimension = Annotated[int, Field(ge=200, le=6000)]
Diagonal = Annotated[int, Field(ge=200, le=9000)]
FittingGap = Annotated[int, Field(ge=-200, le=200)]
PieceCount = Annotated[int, Field(ge=1, le=3_000_000)]
SectionIndex = Annotated[int, Field(ge=0, le=29)]


class ClientData(Schema):
    name: Name
    phone: Code | None = None
    notes: Notes = ""


class ProjectData(Schema):
    client_id: UUID
    name: Name
    site_address: Line = ""


class VariantData(Schema):
    project_id: UUID
    name: Name
    color: Name
    finish: ShortText = ""


class Section(Schema):
    """One column of an opening. The list order is left to right, seen from view_side."""

    id: UUID
    kind: Literal["fixed", "sliding", "hinged"]
    width_mm: int = Field(ge=100, le=6000)
    leaf_count: LeafCount = 1
    hinge: Literal["left", "right"] | None = Field(
        default=None, description="Overrides the opening's hinge."
    )
    hinge_type: HingeType | None = None
    swing_direction: Literal["inward", "outward"] | None = None
    top_light_height_mm: Annotated[int, Field(ge=100, le=5900)] | None = None


class CutPiece(Schema):
    """A calculated piece, with a copy of the profile fields that lists and plans need."""

    id: UUID
    profile_id: UUID
    code: Code
    name: ShortText
    role: ProfileRole
    side: AssemblySide
    length_mm: PieceLength
    qty: PieceCount
    angle_deg: Angle
    end_angle_deg: Angle
    stock_length_mm: StockLength


class Pane(Schema):
    pane_number: int = Field(ge=1, le=60, description="The number of its cell in the drawing.")
    width_mm: PieceLength
    height_mm: PieceLength
    qty: PieceCount


class CalculationError(Schema):
    code: Literal[
        "invalid_length",
        "invalid_quantity",
        "invalid_formula",
        "invalid_pane",
        "invalid_frame_size",
        "section_sum_mismatch",
        "missing_mullion_profile",
        "missing_transom_profile",
        "unsupported_section",
    ]
    profile_code: Code | None = None
    profile_name: ShortText | None = None
    section_index: SectionIndex | None = None
    value: float | None = Field(default=None, description="The result that was out of range.")


class OpeningData(Schema):
    project_id: UUID
    variant_id: UUID
    series_id: UUID
    created_at: Timestamp
    type: OpeningType
    ref: Code
    room: ShortText = ""
    width_mm: Dimension
    height_mm: Dimension
    additional_width_readings_mm: list[Dimension] = Field(default=[], max_length=2)
    additional_height_readings_mm: list[Dimension] = Field(default=[], max_length=2)
    qty: int = Field(ge=1, le=99)
    diag1_mm: Diagonal | None = None
    diag2_mm: Diagonal | None = None
    tolerance_mm: int = Field(default=0, ge=0, le=50)
    gap_left_mm: FittingGap = 0
    gap_right_mm: FittingGap = 0
    gap_top_mm: FittingGap = 0
    gap_bottom_mm: FittingGap = 0
    mount_side: Side
    view_side: Side = "internal"
    hinge: Literal["left", "right", "none"]
    glazing: ShortText = ""
    notes: Notes = ""
    sections: list[Section] = Field(min_length=1, max_length=30)

    calculation_id: UUID
    series_version: Version
    series_name: Name
    series_manufacturer: Name | None = None
    cut_pieces: list[CutPiece] = Field(default=[], max_length=12000)
    panes: list[Pane] = Field(default=[], max_length=3000)
    calculation_errors: list[CalculationError] = Field(default=[], max_length=300)


class SurveySignatureData(Schema):
    project_id: UUID
    signer_name: Name
    signed_at: Timestamp
    svg_path: Annotated[
        str, StringConstraints(min_length=1, max_length=100_000, pattern=r"^[MLQ0-9 .,-]*$")
    ]
    openings_hash: Name
