from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, ForeignKeyConstraint, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from mitreline.database import Base
from mitreline.team.models import CompanyOwned


class OfficialSeries(Base):
    """A read-only series that all companies share. It is only ever served whole."""

    __tablename__ = "official_series"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    updated_at: Mapped[datetime]
    data: Mapped[dict[str, Any]] = mapped_column(JSON)


class Series(CompanyOwned, Base):
    __tablename__ = "series"

    name: Mapped[str]
    material: Mapped[str]
    source: Mapped[str]
    version: Mapped[int]
    manufacturer: Mapped[str | None]
    source_citation: Mapped[str]
    notes: Mapped[str]
    opening_types: Mapped[list[str]] = mapped_column(ARRAY(Text))
    hinge_types: Mapped[list[str]] = mapped_column(ARRAY(Text))
    # json, unlike jsonb, keeps the order of the keys.
    constants: Mapped[dict[str, float]] = mapped_column(JSON)
    pane_rules: Mapped[list[Any]] = mapped_column(JSON)


class Profile(Base):
    __tablename__ = "profiles"
    __table_args__ = (
        ForeignKeyConstraint(
            ["company_id", "series_id"], ["series.company_id", "series.id"], ondelete="CASCADE"
        ),
    )

    series_id: Mapped[UUID] = mapped_column(primary_key=True)
    company_id: Mapped[UUID] = mapped_column(primary_key=True)
    position: Mapped[int] = mapped_column(primary_key=True)
    id: Mapped[UUID]
    code: Mapped[str]
    name: Mapped[str]
    role: Mapped[str]
    scope: Mapped[str]
    leaf_count: Mapped[int | None]
    qty_formula: Mapped[str]
    formula: Mapped[str]
    angle_deg: Mapped[int]
    end_angle_deg: Mapped[int | None]
    stock_length_mm: Mapped[int]
    side: Mapped[str]
