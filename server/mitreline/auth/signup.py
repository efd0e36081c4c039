"""Creation of an account, in a new company or in the company of an invite."""

from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from mitreline.auth.credentials import hash_password
from mitreline.auth.logins import create_login
from mitreline.auth.models import User
from mitreline.auth.schemas import AuthResponse, SignupRequest
from mitreline.errors import ApiError
from mitreline.sync.writer import RecordWriter
from mitreline.team.companies import create_company
from mitreline.team.invites import get_invite, redeem_invite
from mitreline.team.members import find_member_id, save_member
from mitreline.team.schemas import MemberData, Role


def create_account(session: Session, request: SignupRequest) -> AuthResponse:
    password_hash = hash_password(request.password)
    writer, user_id, role = _join_company(session, request)
    member = MemberData(role=role, display_name=request.display_name, email=request.email)
    save_member(writer, user_id, member, updated_by=user_id)

    user = insert(User).values(
        id=user_id, company_id=writer.company_id, email=request.email, password_hash=password_hash
    )
    if session.scalar(user.on_conflict_do_nothing().returning(User.id)) is None:
        raise ApiError(409, "email_taken", "An account with this email already exists.")
    return create_login(session, writer.company_id, user_id)


def _join_company(session: Session, request: SignupRequest) -> tuple[RecordWriter, UUID, Role]:
    """Return the company's writer, and the user_id and role of its new member."""
    if request.company_name is not None:
        user_id = uuid4()
        return create_company(session, request.company_name, user_id), user_id, "admin"

    assert request.invite_code is not None
    invite = get_invite(session, request.invite_code)
    writer = RecordWriter(session, invite.company_id)
    # A returning member keeps their id, and with it the unsynced work on their devices.
    user_id = find_member_id(session, invite.company_id, request.email) or uuid4()
    redeem_invite(session, invite.code, user_id)
    return writer, user_id, invite.role
