from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from mitreline.catalog.schemas import Angle
from mitreline.schemas import Code, Name, PieceLength, Schema, ShortText, StockLength, Timestamp

MAX_PIECES_PER_PLAN = 20000

UnitIndex = Annotated[int, Field(ge=0, lt=3_000_000)]


class PieceCheckData(Schema):
    """One physical piece. The record's id is uuid5(cut_piece_id, str(unit_index))."""

    opening_id: UUID
    cut_piece_id: UUID
    unit_index: UnitIndex
    checked: bool


class OpeningStageData(Schema):
    """The stage that a member set. The record's id is the opening's calculation_id."""

    opening_id: UUID
    stage: Literal["cut", "assembling", "done"]


class PlanGroup(Schema):
    """The pieces that may share a bar: one profile in one colour and finish."""

    manufacturer: Name | None
    series_id: UUID | None = Field(description="Set only when manufacturer is null.")
    code: Code
    stock_length_mm: StockLength
    color: Name
    finish: ShortText


class PlannedPart(Schema):
    """A copy of a cut piece, so that a plan stays readable after a recalculation."""

    cut_piece_id: UUID
    opening_id: UUID
    name: ShortText
    length_mm: PieceLength
    angle_deg: Angle
    end_angle_deg: Angle


class PlannedPiece(Schema):
    cut_piece_id: UUID
    unit_index: UnitIndex


class Bar(Schema):
    stock_mm: PieceLength
    offcut_id: UUID | None = Field(
        default=None, description="The stock offcut that is cut. Null for a new bar."
    )
    pieces: list[PlannedPiece] = Field(min_length=1, max_length=12000)
    offcut_mm: int = Field(ge=0, le=12000)


class BarPlanData(Schema):
    """The bars of one plan group."""

    project_id: UUID
    created_at: Timestamp
    group: PlanGroup
    stock_length_mm: StockLength
    kerf_mm: int = Field(ge=0, le=10)
    end_trim_mm: int = Field(default=0, ge=0, le=200)
    parts: list[PlannedPart] = Field(max_length=MAX_PIECES_PER_PLAN)
    bars: list[Bar] = Field(max_length=MAX_PIECES_PER_PLAN)
    oversize_piece_ids: list[UUID] = Field(default=[], max_length=MAX_PIECES_PER_PLAN)
    waste_pct: float = Field(ge=0, le=100)
    is_optimal: bool
    ffd_bar_count: int = Field(
        ge=0, le=MAX_PIECES_PER_PLAN, description="New bars that first-fit decreasing needs."
    )


class OffcutData(Schema):
    group: PlanGroup
    profile_name: ShortText = ""
    length_mm: PieceLength
    reserved_by_bar_plan_id: UUID | None = None
