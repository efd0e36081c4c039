from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, Double
from sqlalchemy.orm import Mapped, mapped_column

from mitreline.database import Base
from mitreline.team.models import CompanyOwned


class PieceCheck(CompanyOwned, Base):
    __tablename__ = "piece_checks"

    opening_id: Mapped[UUID]
    cut_piece_id: Mapped[UUID]
    unit_index: Mapped[int]
    checked: Mapped[bool]


class OpeningStage(CompanyOwned, Base):
    __tablename__ = "opening_stages"

    opening_id: Mapped[UUID]
    stage: Mapped[str]


class BarPlan(CompanyOwned, Base):
    __tablename__ = "bar_plans"

    project_id: Mapped[UUID]
    created_at: Mapped[datetime]
    group: Mapped[dict[str, Any]] = mapped_column(JSON)
    stock_length_mm: Mapped[int]
    kerf_mm: Mapped[int]
    end_trim_mm: Mapped[int]
    parts: Mapped[list[Any]] = mapped_column(JSON)
    bars: Mapped[list[Any]] = mapped_column(JSON)
    oversize_piece_ids: Mapped[list[str]] = mapped_column(JSON)
    waste_pct: Mapped[float] = mapped_column(Double)
    is_optimal: Mapped[bool]
    ffd_bar_count: Mapped[int]


class Offcut(CompanyOwned, Base):
    __tablename__ = "offcuts"

    group: Mapped[dict[str, Any]] = mapped_column(JSON)
    profile_name: Mapped[str]
    length_mm: Mapped[int]
    reserved_by_bar_plan_id: Mapped[UUID | None]
