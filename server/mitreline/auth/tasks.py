from sqlalchemy import delete, func

from mitreline.auth.models import Login, PasswordReset
from mitreline.database import begin_transaction
from mitreline.jobs import celery_app
from mitreline.team.invites import INVITE_LIFETIME
from mitreline.team.models import Invite


@celery_app.task
def purge_expired_credentials() -> None:
    """Delete expired logins, with their refresh tokens, and expired reset codes and invites."""
    with begin_transaction() as session:
        session.execute(delete(Login).where(Login.expires_at < func.now()))
        session.execute(delete(PasswordReset).where(PasswordReset.expires_at < func.now()))
        # Kept for another lifetime, so that a late signup gets invite_expired.
        session.execute(delete(Invite).where(Invite.expires_at < func.now() - INVITE_LIFETIME))
