import asyncio

from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from pydantic import NameEmail

from mitreline.config import get_settings
from mitreline.mail.messages import Message

_SMTP_TIMEOUT_SECONDS = 20


def send_message(recipient: str, message: Message) -> None:
    settings = get_settings()
    configuration = ConnectionConfig(
        MAIL_SERVER=settings.smtp_host,
        MAIL_PORT=settings.smtp_port,
        MAIL_STARTTLS=settings.smtp_security == "starttls",
        MAIL_SSL_TLS=settings.smtp_security == "tls",
        USE_CREDENTIALS=bool(settings.smtp_username),
        MAIL_USERNAME=settings.smtp_username,
        MAIL_PASSWORD=settings.smtp_password,
        MAIL_FROM=settings.mail_from,
        MAIL_FROM_NAME="Mitreline",
        TIMEOUT=_SMTP_TIMEOUT_SECONDS,
    )
    mail = MessageSchema(
        recipients=[NameEmail("", recipient)],
        subject=message.subject,
        body=message.body,
        subtype=MessageType.plain,
    )
    asyncio.run(FastMail(configuration).send_message(mail))
