from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from mitreline.database import Base


class RecordVersion(Base):
    """The sync metadata of one record of any type. Its data is in the table of that type."""

    __tablename__ = "record_versions"
    __table_args__ = (Index("ix_record_versions_cursor", "company_id", "server_updated_at"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    company_id: Mapped[UUID] = mapped_column(
        ForeignKey("companies.id", ondelete="CASCADE"), primary_key=True
    )
    type: Mapped[str] = mapped_column(primary_key=True)
    updated_at: Mapped[datetime]
    updated_by: Mapped[UUID | None]
    deleted_at: Mapped[datetime | None]
    server_updated_at: Mapped[datetime]
    size_bytes: Mapped[int]


class DatabaseEpoch(Base):
    """A single row whose id changes when the database is restored from a backup."""

    __tablename__ = "database_epoch"

    id: Mapped[UUID] = mapped_column(primary_key=True)
