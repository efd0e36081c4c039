"""An aiosmtpd handler that prints each message as text. The default one prints it in base64."""

from email import message_from_bytes, policy

from aiosmtpd.smtp import SMTP, Envelope, Session


class MailPrinter:
    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        print(f"\nMail to {message['To']}: {message['Subject']}\n")
        for part in message.walk():
            if part.get_content_type() == "text/plain":
                print(part.get_content())
        return "250 OK"
