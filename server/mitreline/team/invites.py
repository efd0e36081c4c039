from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import Select, delete, func, select
from sqlalchemy.orm import Session

from mitreline.auth.credentials import generate_code
from mitreline.errors import ApiError
from mitreline.team.models import Invite
from mitreline.team.schemas import Role

INVITE_LIFETIME = timedelta(days=7)


def create_invite(session: Session, company_id: UUID, role: Role, created_by: UUID) -> Invite:
    now = datetime.now(UTC)
    invite = Invite(
        code=generate_code(),
        company_id=company_id,
        role=role,
        created_by=created_by,
        created_at=now,
        expires_at=now + INVITE_LIFETIME,
    )
    session.add(invite)
    return invite


def select_open_invites() -> Select[Invite]:
    return select(Invite).where(Invite.used_by.is_(None), Invite.expires_at > func.now())


def list_open_invites(session: Session, company_id: UUID) -> list[Invite]:
    query = select_open_invites().where(Invite.company_id == company_id)
    return list(session.scalars(query.order_by(Invite.created_at.desc())))


def get_open_invite(session: Session, company_id: UUID, code: str) -> Invite:
    query = select_open_invites().where(Invite.company_id == company_id, Invite.code == code)
    invite = session.scalar(query.with_for_update())
    if invite is None:
        raise ApiError(404, "not_found", f"The company has no open invite with code {code}.")
    return invite


def get_invite(session: Session, code: str, is_locked: bool = False) -> Invite:
    invite = session.get(Invite, code, with_for_update=is_locked, populate_existing=True)
    if invite is None:
        raise ApiError(400, "invalid_invite_code", "The invite_code is unknown or revoked.")
    return invite


def redeem_invite(session: Session, code: str, user_id: UUID) -> None:
    invite = get_invite(session, code, is_locked=True)
    if invite.used_by is not None:
        raise ApiError(400, "invite_used", "The invite_code was already used.")
    if invite.expires_at <= datetime.now(UTC):
        raise ApiError(400, "invite_expired", "The invite_code is expired.")
    invite.used_by = user_id


def revoke_invites_created_by(session: Session, company_id: UUID, user_id: UUID) -> None:
    session.execute(
        delete(Invite).where(
            Invite.company_id == company_id, Invite.created_by == user_id, Invite.used_by.is_(None)
        )
    )
