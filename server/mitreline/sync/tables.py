"""Where each record type is stored. Columns have the names of the fields of its data."""

from typing import NamedTuple, cast

from sqlalchemy import ColumnElement, Table, Uuid, any_, bindparam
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

ANY_OF_IDS = any_(bindparam("ids", type_=ARRAY(Uuid)))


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


def match_rows(table: Table, id_column: str) -> ColumnElement[bool]:
    """Match the rows given by the parameters company_id and ids.

    ids is bound as one array. IN would need a parameter per id, and PostgreSQL allows 65,535.
    """
    company_column = table.c.id if table is TABLES_BY_TYPE["company"] else table.c.company_id
    return (company_column == bindparam("company_id")) & (table.c[id_column] == ANY_OF_IDS)
