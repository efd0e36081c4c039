"""Membership rules. A function that takes a RecordWriter runs under the company's lock."""

from uuid import UUID

from sqlalchemy import Select, delete, select, update
from sqlalchemy.orm import Session

from mitreline.auth.models import User
from mitreline.errors import ApiError
from mitreline.sync.records import MemberRecord
from mitreline.sync.writer import RecordWriter
from mitreline.team.invites import revoke_invites_created_by
from mitreline.team.models import Invite, Member
from mitreline.team.schemas import MemberData, MemberResponse, Role


def describe_member(member: Member) -> MemberResponse:
    return MemberResponse(
        user_id=member.id,
        company_id=member.company_id,
        role=member.role,
        display_name=member.display_name,
        email=member.email,
    )


def list_members(session: Session, company_id: UUID) -> list[Member]:
    return list(session.scalars(_select_members(company_id).order_by(Member.display_name)))


def find_member_id(session: Session, company_id: UUID, email: str) -> UUID | None:
    """Return the id of the current or former member with this email."""
    query = select(Member.id).where(Member.company_id == company_id, Member.email == email)
    return session.scalar(query)


def is_last_admin(writer: RecordWriter, user_id: UUID) -> bool:
    admins = writer.session.scalars(
        _select_members(writer.company_id).where(Member.role == "admin")
    )
    return [admin.id for admin in admins] == [user_id]


def save_member(
    writer: RecordWriter,
    user_id: UUID,
    data: MemberData,
    updated_by: UUID,
    is_removed: bool = False,
) -> None:
    record = MemberRecord(
        type="member",
        id=user_id,
        updated_at=writer.timestamp,
        updated_by=updated_by,
        deleted_at=writer.timestamp if is_removed else None,
        data=data,
    )
    writer.write_records([record])


def change_role(writer: RecordWriter, user_id: UUID, role: Role, changed_by: UUID) -> Member:
    member = _get_member(writer, user_id)
    if role != "admin":
        _release_admin_role(writer, user_id)
    member.role = role
    save_member(writer, user_id, MemberData.model_validate(member), changed_by)
    return member


def remove_member(writer: RecordWriter, user_id: UUID, removed_by: UUID) -> None:
    """End a membership. The tombstone keeps the name, for the edits that the member made."""
    data = MemberData.model_validate(_get_member(writer, user_id))
    _end_membership(writer, user_id, data, removed_by)


def erase_member(writer: RecordWriter, user_id: UUID) -> None:
    """End a membership at the member's own request, and erase their name and email."""
    member = _get_member(writer, user_id)
    writer.session.execute(
        update(Invite)
        .where(Invite.company_id == writer.company_id, Invite.email == member.email)
        .values(email=None)
    )
    data = MemberData(role=member.role, display_name="", email="")
    _end_membership(writer, user_id, data, user_id)


def _end_membership(writer: RecordWriter, user_id: UUID, data: MemberData, ended_by: UUID) -> None:
    _release_admin_role(writer, user_id)
    writer.session.execute(delete(User).where(User.id == user_id))
    save_member(writer, user_id, data, ended_by, is_removed=True)


def _release_admin_role(writer: RecordWriter, user_id: UUID) -> None:
    if is_last_admin(writer, user_id):
        raise ApiError(409, "last_admin", "The last admin cannot be demoted or removed.")
    # Otherwise a former admin could regain the role with a code that they created.
    revoke_invites_created_by(writer.session, writer.company_id, user_id)


def _get_member(writer: RecordWriter, user_id: UUID) -> Member:
    member = writer.session.scalar(_select_members(writer.company_id).where(Member.id == user_id))
    if member is None:
        raise ApiError(404, "not_found", f"The company has no member with user_id {user_id}.")
    return member


def _select_members(company_id: UUID) -> Select[Member]:
    return select(Member).join(User).where(Member.company_id == company_id)
