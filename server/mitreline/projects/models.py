from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, ForeignKeyConstraint, Integer
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from mitreline.database import Base
from mitreline.team.models import CompanyOwned


class Client(CompanyOwned, Base):
    __tablename__ = "clients"

    name: Mapped[str]
    phone: Mapped[str | None]
    notes: Mapped[str]


class Project(CompanyOwned, Base):
    __tablename__ = "projects"

    client_id: Mapped[UUID]
    name: Mapped[str]
    site_address: Mapped[str]


class Variant(CompanyOwned, Base):
    __tablename__ = "variants"

    project_id: Mapped[UUID]
    name: Mapped[str]
    color: Mapped[str]
    finish: Mapped[str]


class Opening(CompanyOwned, Base):
    __tablename__ = "openings"

    project_id: Mapped[UUID]
    variant_id: Mapped[UUID]
    series_id: Mapped[UUID]
    created_at: Mapped[datetime]
    type: Mapped[str]
    ref: Mapped[str]
    room: Mapped[str]
    width_mm: Mapped[int]
    height_mm: Mapped[int]
    additional_width_readings_mm: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    additional_height_readings_mm: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    qty: Mapped[int]
    diag1_mm: Mapped[int | None]
    diag2_mm: Mapped[int | None]
    tolerance_mm: Mapped[int]
    gap_left_mm: Mapped[int]
    gap_right_mm: Mapped[int]
    gap_top_mm: Mapped[int]
    gap_bottom_mm: Mapped[int]
    mount_side: Mapped[str]
    view_side: Mapped[str]
    hinge: Mapped[str]
    glazing: Mapped[str]
    notes: Mapped[str]
    calculation_id: Mapped[UUID]
    series_version: Mapped[int]
    series_name: Mapped[str]
    series_manufacturer: Mapped[str | None]
    panes: Mapped[list[Any]] = mapped_column(JSON)
    calculation_errors: Mapped[list[Any]] = mapped_column(JSON)


class OpeningChild(Base):
    """The key of a list item that travels inside an opening record."""

    __abstract__ = True

    opening_id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    company_id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    position: Mapped[int] = mapped_column(primary_key=True, sort_order=-1)
    id: Mapped[UUID] = mapped_column(sort_order=-1)


def _build_opening_key() -> ForeignKeyConstraint:
    return ForeignKeyConstraint(
        ["company_id", "opening_id"], ["openings.company_id", "openings.id"], ondelete="CASCADE"
    )


class Section(OpeningChild):
    __tablename__ = "sections"
    __table_args__ = (_build_opening_key(),)

    kind: Mapped[str]
    width_mm: Mapped[int]
    leaf_count: Mapped[int]
    hinge: Mapped[str | None]
    hinge_type: Mapped[str | None]
    swing_direction: Mapped[str | None]
    top_light_height_mm: Mapped[int | None]


class CutPiece(OpeningChild):
    __tablename__ = "cut_pieces"
    __table_args__ = (_build_opening_key(),)

    profile_id: Mapped[UUID]
    code: Mapped[str]
    name: Mapped[str]
    role: Mapped[str]
    side: Mapped[str]
    length_mm: Mapped[int]
    qty: Mapped[int]
    angle_deg: Mapped[int]
    end_angle_deg: Mapped[int]
    stock_length_mm: Mapped[int]


class SurveySignature(CompanyOwned, Base):
    __tablename__ = "survey_signatures"

    project_id: Mapped[UUID]
    signer_name: Mapped[str]
    signed_at: Mapped[datetime]
    svg_path: Mapped[str]
    openings_hash: Mapped[str]
