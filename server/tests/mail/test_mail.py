"""Mail travels from the API through Redis and a real worker to a local SMTP server."""

import pytest

from tests.support.device import create_email
from tests.support.mailbox import get_code, get_text


@pytest.mark.parametrize(
    ("language", "subject", "role_name"),
    [
        ("en", "Join Glass & Co on Mitreline", "Workshop"),
        ("es", "Únete a Glass & Co en Mitreline", "Taller"),
        ("it", "Unisciti a Glass & Co su Mitreline", "Officina"),
    ],
)
def test_invite_mail_has_code_in_requested_language(admin, mailbox, language, subject, role_name):
    email = create_email()

    code = admin.create_invite("workshop", email=email, language=language)

    message = mailbox.wait_for_message(email)
    assert (message["Subject"], get_code(message)) == (subject, code)
    assert role_name in get_text(message)


@pytest.mark.parametrize(
    ("language", "subject"),
    [
        ("en", "Your Mitreline password reset code"),
        ("es", "Tu código para restablecer la contraseña de Mitreline"),
        ("it", "Il tuo codice per reimpostare la password di Mitreline"),
    ],
)
def test_reset_mail_is_in_requested_language(admin, mailbox, language, subject):
    admin.post("/auth/password-reset", json={"email": admin.member["email"], "language": language})

    assert mailbox.wait_for_message(admin.member["email"])["Subject"] == subject


def test_existing_invite_is_mailed(admin, mailbox):
    email, code = create_email(), admin.create_invite()

    admin.post(f"/invites/{code}/email", json={"email": email})

    assert get_code(mailbox.wait_for_message(email)) == code
    assert admin.get("/invites").json()[0]["email"] == email


def test_mail_is_retried_after_temporary_failure(admin, mailbox):
    email = create_email()
    mailbox.addresses_to_defer.add(email)

    code = admin.create_invite(email=email)

    assert get_code(mailbox.wait_for_message(email)) == code
    assert mailbox.addresses_to_defer == set()


def test_company_name_stays_text_in_subject(guest, mailbox):
    email = create_email()
    guest.create_company("{code}\r\nBcc: b@example.com")

    guest.create_invite(email=email)

    message = mailbox.wait_for_message(email)
    assert message["Subject"] == "Join {code} Bcc: b@example.com on Mitreline"
    assert message["Bcc"] is None
