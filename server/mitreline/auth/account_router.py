from fastapi import APIRouter

from mitreline.auth import passwords
from mitreline.auth.dependencies import AnyMember
from mitreline.auth.schemas import PasswordChangeRequest
from mitreline.database import begin_transaction
from mitreline.errors import ApiError
from mitreline.media.tasks import queue_media_purge
from mitreline.rate_limits import ClientAddress, build_password_quotas, limit_failures
from mitreline.sync.live import publish_change
from mitreline.sync.writer import RecordWriter
from mitreline.team import members
from mitreline.team.companies import delete_company

router = APIRouter(prefix="/account", tags=["account"])


@router.post("/password", status_code=204)
def change_password(
    body: PasswordChangeRequest, caller: AnyMember, client_address: ClientAddress
) -> None:
    """Set the password and sign out the caller's other devices."""
    quotas = build_password_quotas(caller.email, client_address)
    with limit_failures(quotas), begin_transaction() as session:
        passwords.change_password(session, caller, body)
    # The signal closes the WebSockets of the revoked logins.
    publish_change(caller.company_id)


@router.delete("", status_code=204)
def delete_account(caller: AnyMember, confirm_company_deletion: bool = False) -> None:
    """Delete the caller's membership. For the last admin, delete the company and all its data."""
    with begin_transaction() as session:
        writer = RecordWriter(session, caller.company_id)
        is_last_admin = members.is_last_admin(writer, caller.user_id)
        if not is_last_admin:
            members.erase_member(writer, caller.user_id)
        elif confirm_company_deletion:
            delete_company(writer)
        else:
            message = "The last admin must set confirm_company_deletion to true."
            raise ApiError(409, "confirmation_required", message)
    publish_change(caller.company_id)
    if is_last_admin:
        queue_media_purge()
