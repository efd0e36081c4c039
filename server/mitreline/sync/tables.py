"""Where each record type is stored. Columns have the names of the fields of its data."""

from typing import Any, NamedTuple, cast
from uuid import UUID

from sqlalchemy import ColumnElement, Table, Uuid, any_, literal
from sqlalchemy.dialects.postgresql import ARRAY

from mitreline.catalog.models import Profile, Series
from mitreline.database import Base
from mitreline.media.models import Media
from mitreline.projects.models import (
    Client,
    CutPiece,
    Opening,
    Project,
    Section,
    SurveySignature,
    Variant,
)
from mitreline.team.models import Company, Member
from mitreline.workshop.models import BarPlan, Offcut, OpeningStage, PieceCheck


class ChildTable(NamedTuple):
    """A table with one row per item of a list field. The field has the table's name."""

    table: Table
    parent_column: str


def get_table(model: type[Base]) -> Table:
    return cast(Table, model.__table__)


TABLES_BY_TYPE = {
    "company": get_table(Company),
    "member": get_table(Member),
    "client": get_table(Client),
    "series": get_table(Series),
    "project": get_table(Project),
    "variant": get_table(Variant),
    "opening": get_table(Opening),
    "media": get_table(Media),
    "survey_signature": get_table(SurveySignature),
    "piece_check": get_table(PieceCheck),
    "opening_stage": get_table(OpeningStage),
    "bar_plan": get_table(BarPlan),
    "offcut": get_table(Offcut),
}

# Every type follows the types that it requires.
TYPES_PARENTS_FIRST = list(TABLES_BY_TYPE)

CHILD_TABLES_BY_TYPE = {
    "series": [ChildTable(get_table(Profile), "series_id")],
    "opening": [
        ChildTable(get_table(Section), "opening_id"),
        ChildTable(get_table(CutPiece), "opening_id"),
    ],
}


def match_company(table: Table, company_id: UUID) -> ColumnElement[bool]:
    column = table.c.id if table is TABLES_BY_TYPE["company"] else table.c.company_id
    return column == company_id


def match_ids(column: ColumnElement[Any], ids: list[UUID]) -> ColumnElement[bool]:
    """Compare with one array parameter. IN would need a parameter per id, and allows 65,535."""
    return column == any_(literal(ids, ARRAY(Uuid)))
