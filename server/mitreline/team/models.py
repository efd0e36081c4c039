from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text, func, text
from sqlalchemy.orm import Mapped, mapped_column

from mitreline.database import Base
from mitreline.team.schemas import Role


class Company(Base):
    __tablename__ = "companies"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    name: Mapped[str]
    triangle_points_to: Mapped[str]
    default_view_side: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    sync_timestamp: Mapped[datetime] = mapped_column(server_default=text("'epoch'"))


class CompanyOwned:
    """The key of a record's table. An id resolves only within the company that owns it.

    id leads the key. With company_id first, PostgreSQL scans all rows of a company that its
    statistics do not show yet, in place of looking up a list of ids.
    """

    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-2)
    company_id: Mapped[UUID] = mapped_column(
        ForeignKey("companies.id", ondelete="CASCADE"), primary_key=True, sort_order=-1
    )


class Member(CompanyOwned, Base):
    """A current or former member. The id is the user_id; only a current member has a User."""

    __tablename__ = "members"
    __table_args__ = (Index("ix_members_company_id", "company_id"),)

    role: Mapped[Role] = mapped_column(Text)
    display_name: Mapped[str]
    email: Mapped[str]


class Invite(Base):
    __tablename__ = "invites"

    code: Mapped[str] = mapped_column(primary_key=True)
    company_id: Mapped[UUID] = mapped_column(
        ForeignKey("companies.id", ondelete="CASCADE"), index=True
    )
    role: Mapped[Role] = mapped_column(Text)
    email: Mapped[str | None]
    created_by: Mapped[UUID]
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    used_by: Mapped[UUID | None]
