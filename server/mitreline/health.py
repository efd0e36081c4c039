from fastapi import APIRouter
from sqlalchemy import select

from mitreline.database import begin_transaction
from mitreline.redis_client import is_redis_available
from mitreline.schemas import Schema
from mitreline.sync.models import DatabaseEpoch

router = APIRouter(tags=["health"])


class HealthResponse(Schema):
    is_redis_available: bool


@router.get("/health")
def get_health() -> HealthResponse:
    """Answer 200 while the database works. Only mail and live updates need Redis."""
    with begin_transaction() as session:
        session.execute(select(DatabaseEpoch.id)).one()
    return HealthResponse(is_redis_available=is_redis_available())
