from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from mitreline.database import Base
from mitreline.team.models import CompanyOwned


class Media(CompanyOwned, Base):
    __tablename__ = "media"

    opening_id: Mapped[UUID]
    kind: Mapped[str]
    created_at: Mapped[datetime]
    duration_s: Mapped[int | None]
    object_key: Mapped[str | None]


class MediaDeletion(Base):
    """A deleted company whose files are still on disk. Unlike a job, it outlives a Redis outage."""

    __tablename__ = "media_deletions"

    company_id: Mapped[UUID] = mapped_column(primary_key=True)
