"""Changing a password, with the current one or with a mailed code."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from mitreline.auth.credentials import generate_code, hash_password, hash_secret, verify_password
from mitreline.auth.dependencies import Caller
from mitreline.auth.logins import create_login, find_user
from mitreline.auth.models import Login, PasswordReset, User
from mitreline.auth.schemas import AuthResponse, PasswordChangeRequest, PasswordResetConfirmation
from mitreline.errors import ApiError

RESET_CODE_LIFETIME = timedelta(minutes=30)


def change_password(session: Session, caller: Caller, request: PasswordChangeRequest) -> None:
    user = find_user(session, caller.email)
    if user is None or not verify_password(request.current_password, user.password_hash):
        raise ApiError(400, "wrong_password", "The current_password is wrong.")
    _set_password(session, user, request.new_password, kept_login_id=caller.login_id)


def create_reset_code(session: Session, email: str) -> str | None:
    """Return a new code, or None if no account has this email. Earlier codes stay valid."""
    user = find_user(session, email)
    if user is None:
        return None
    code = generate_code()
    expires_at = datetime.now(UTC) + RESET_CODE_LIFETIME
    session.add(PasswordReset(user_id=user.id, code_hash=hash_secret(code), expires_at=expires_at))
    return code


def reset_password(session: Session, request: PasswordResetConfirmation) -> AuthResponse:
    user = find_user(session, request.email)
    if user is None or not _is_reset_code_valid(session, user.id, request.code):
        raise ApiError(400, "invalid_reset_code", "The code is wrong, used or expired.")
    _set_password(session, user, request.new_password, kept_login_id=None)
    return create_login(session, user.company_id, user.id)


def _is_reset_code_valid(session: Session, user_id: UUID, code: str) -> bool:
    query = select(PasswordReset).where(
        PasswordReset.user_id == user_id,
        PasswordReset.code_hash == hash_secret(code),
        PasswordReset.expires_at > func.now(),
    )
    return session.scalar(query) is not None


def _set_password(session: Session, user: User, password: str, kept_login_id: UUID | None) -> None:
    user.password_hash = hash_password(password)
    session.execute(delete(PasswordReset).where(PasswordReset.user_id == user.id))
    session.execute(delete(Login).where(Login.user_id == user.id, Login.id != kept_login_id))
