import pytest
from fastapi_mail.errors import ConnectionErrors

from mitreline.config import Settings
from mitreline.mail import smtp
from mitreline.mail.messages import Message
from tests.support.device import create_email


def test_default_security_refuses_server_without_starttls(mailbox, monkeypatch):
    monkeypatch.delenv("SMTP_SECURITY")
    monkeypatch.setattr(smtp, "get_settings", Settings)

    with pytest.raises(ConnectionErrors, match="STARTTLS"):
        smtp.send_message(create_email(), Message("Subject", "Body"))
