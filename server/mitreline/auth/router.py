from fastapi import APIRouter

from mitreline.auth import logins, passwords
from mitreline.auth.schemas import (
    AuthResponse,
    LoginRequest,
    PasswordResetConfirmation,
    PasswordResetRequest,
    RefreshRequest,
    SignupRequest,
)
from mitreline.auth.signup import create_account
from mitreline.database import begin_transaction
from mitreline.mail.tasks import queue_mail, send_reset_mail
from mitreline.rate_limits import (
    ClientAddress,
    build_code_quotas,
    build_mail_quotas,
    build_password_quotas,
    limit_failures,
    limit_successes,
)
from mitreline.sync.live import publish_change

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/signup")
def sign_up(body: SignupRequest, client_address: ClientAddress) -> AuthResponse:
    """Create a company and become its admin, or join a company with an invite code."""
    quotas = build_code_quotas(client_address) if body.invite_code is not None else []
    with limit_failures(quotas), begin_transaction() as session:
        response = create_account(session, body)
    publish_change(response.member.company_id)
    return response


@router.post("/login")
def log_in(body: LoginRequest, client_address: ClientAddress) -> AuthResponse:
    quotas = build_password_quotas(body.email, client_address)
    with limit_failures(quotas), begin_transaction() as session:
        user = logins.authenticate_user(session, body.email, body.password)
        return logins.create_login(session, user.company_id, user.id)


@router.post("/refresh")
def refresh_tokens(body: RefreshRequest) -> AuthResponse:
    with begin_transaction() as session:
        return logins.refresh_login(session, body.refresh_token)


@router.post("/logout", status_code=204)
def log_out(body: RefreshRequest) -> None:
    """Revoke the tokens of one device. An unknown token is not an error."""
    with begin_transaction() as session:
        logins.delete_login(session, body.refresh_token)


@router.post("/password-reset", status_code=204)
def request_password_reset(body: PasswordResetRequest, client_address: ClientAddress) -> None:
    """Mail a reset code. The response does not tell whether the account exists."""
    with limit_successes(build_mail_quotas("reset-mail", body.email, client_address)):
        queue_mail(send_reset_mail.s(body.email, body.language))


@router.post("/password-reset/confirm")
def confirm_password_reset(
    body: PasswordResetConfirmation, client_address: ClientAddress
) -> AuthResponse:
    """Set the password, sign out every device and sign in."""
    with limit_failures(build_code_quotas(client_address)), begin_transaction() as session:
        response = passwords.reset_password(session, body)
    # The signal closes the WebSockets of the revoked logins.
    publish_change(response.member.company_id)
    return response
