from uuid import UUID

from fastapi import APIRouter
from sqlalchemy.orm import Session

from mitreline.auth.dependencies import Admin, AnyMember
from mitreline.database import begin_transaction
from mitreline.mail.tasks import queue_mail, send_invite_mail
from mitreline.rate_limits import build_mail_quotas, limit_successes
from mitreline.schemas import Language, SingleUseCode
from mitreline.sync.live import publish_change
from mitreline.sync.writer import RecordWriter
from mitreline.team import invites, members
from mitreline.team.models import Company, Invite
from mitreline.team.schemas import (
    InviteMailRequest,
    InviteRequest,
    InviteResponse,
    MemberResponse,
    RoleChangeRequest,
)

router = APIRouter(tags=["team"])


@router.get("/members")
def list_members(caller: AnyMember) -> list[MemberResponse]:
    with begin_transaction() as session:
        return list(map(members.describe_member, members.list_members(session, caller.company_id)))


@router.patch("/members/{user_id}")
def change_role(user_id: UUID, body: RoleChangeRequest, caller: Admin) -> MemberResponse:
    with begin_transaction() as session:
        writer = RecordWriter(session, caller.company_id)
        member = members.change_role(writer, user_id, body.role, caller.user_id)
    publish_change(caller.company_id)
    return members.describe_member(member)


@router.delete("/members/{user_id}", status_code=204)
def remove_member(user_id: UUID, caller: Admin) -> None:
    with begin_transaction() as session:
        members.remove_member(RecordWriter(session, caller.company_id), user_id, caller.user_id)
    publish_change(caller.company_id)


@router.get("/invites")
def list_invites(caller: Admin) -> list[InviteResponse]:
    """List the invites that are neither used nor expired, newest first."""
    with begin_transaction() as session:
        open_invites = invites.list_open_invites(session, caller.company_id)
    return [InviteResponse.model_validate(invite) for invite in open_invites]


@router.post("/invites")
def create_invite(body: InviteRequest, caller: Admin) -> InviteResponse:
    with begin_transaction() as session:
        invite = invites.create_invite(session, caller.company_id, body.role, caller.user_id)
        if body.email is not None:
            _queue_invite_mail(session, invite, body.email, body.language)
    return InviteResponse.model_validate(invite)


@router.post("/invites/{code}/email")
def mail_invite(code: SingleUseCode, body: InviteMailRequest, caller: Admin) -> InviteResponse:
    with begin_transaction() as session:
        invite = invites.get_open_invite(session, caller.company_id, code)
        _queue_invite_mail(session, invite, body.email, body.language)
    return InviteResponse.model_validate(invite)


@router.delete("/invites/{code}", status_code=204)
def revoke_invite(code: SingleUseCode, caller: Admin) -> None:
    with begin_transaction() as session:
        session.delete(invites.get_open_invite(session, caller.company_id, code))


def _queue_invite_mail(session: Session, invite: Invite, email: str, language: Language) -> None:
    """Queue the mail inside the transaction, so that a refusal leaves the invite unchanged."""
    invite.email = email
    company = session.get_one(Company, invite.company_id)
    with limit_successes(build_mail_quotas("invite-mail", email, str(company.id))):
        queue_mail(send_invite_mail.s(email, language, company.name, invite.role, invite.code))
