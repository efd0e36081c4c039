import hashlib
from typing import Annotated

from fastapi import APIRouter, Header, Response
from sqlalchemy import select

from mitreline.auth.dependencies import AnyMember
from mitreline.catalog.models import OfficialSeries
from mitreline.database import begin_transaction
from mitreline.schemas import Schema
from mitreline.sync.records import SeriesRecord

router = APIRouter(prefix="/catalog", tags=["catalog"])


class CatalogResponse(Schema):
    records: list[SeriesRecord]


@router.get(
    "/series",
    response_model=CatalogResponse,
    responses={304: {"description": "The catalog still matches If-None-Match."}},
)
def list_official_series(
    _caller: AnyMember, response: Response, if_none_match: Annotated[str, Header()] = ""
) -> CatalogResponse | Response:
    with begin_transaction() as session:
        versions = session.execute(
            select(OfficialSeries.id, OfficialSeries.updated_at).order_by(OfficialSeries.id)
        ).all()
        etag = f'"{hashlib.sha256(repr(versions).encode()).hexdigest()[:32]}"'
        # A substring test also matches the W/ form that a compressing proxy produces.
        if etag in if_none_match:
            return Response(status_code=304, headers={"ETag": etag})
        rows = session.scalars(select(OfficialSeries).order_by(OfficialSeries.id)).all()

    response.headers["ETag"] = etag
    records = [
        SeriesRecord(type="series", id=row.id, updated_at=row.updated_at, data=row.data)
        for row in rows
    ]
    return CatalogResponse(records=records)
