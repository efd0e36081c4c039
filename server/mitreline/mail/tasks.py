from celery.canvas import Signature
from kombu.exceptions import OperationalError as BrokerError

from mitreline.auth.passwords import create_reset_code
from mitreline.database import begin_transaction
from mitreline.errors import ApiError
from mitreline.jobs import celery_app
from mitreline.mail.messages import build_invite_message, build_reset_message
from mitreline.mail.smtp import send_message
from mitreline.schemas import Language
from mitreline.team.schemas import Role

# The delay doubles from 1 s up to 10 minutes, with jitter: about half an hour in all.
_mail_task = celery_app.task(autoretry_for=(Exception,), retry_backoff=True, max_retries=15)


@_mail_task
def send_invite_mail(
    email: str, language: Language, company_name: str, role: Role, code: str
) -> None:
    send_message(email, build_invite_message(language, company_name, role, code))


@_mail_task
def send_reset_mail(email: str, language: Language) -> None:
    """Create and mail a reset code here, so that the request's timing reveals no account."""
    with begin_transaction() as session:
        code = create_reset_code(session, email)
    if code is not None:
        send_message(email, build_reset_message(language, code))


def queue_mail(job: "Signature[None]") -> None:
    try:
        job.delay()
    except BrokerError as error:
        raise ApiError(503, "mail_unavailable", "The mail queue is unavailable.") from error
