import pytest

from tests.support.device import PASSWORD, create_email, get_error
from tests.support.mailbox import get_code


def change_password(device, current_password=PASSWORD):
    body = {"current_password": current_password, "new_password": "new password"}
    return device.post("/account/password", json=body)


def confirm_reset(device, email, code):
    body = {"email": email, "code": code, "new_password": "new password"}
    return device.post("/auth/password-reset/confirm", json=body)


@pytest.fixture
def email(admin):
    return admin.member["email"]


@pytest.fixture
def reset_code(guest, email, mailbox):
    guest.post("/auth/password-reset", json={"email": email}).raise_for_status()
    return get_code(mailbox.wait_for_message(email))


def test_password_change_replaces_password(admin, guest, email):
    change_password(admin)

    assert guest.request_login(email).status_code == 401
    assert guest.request_login(email, "new password").status_code == 200


def test_password_change_signs_out_only_other_devices(admin, guest, email):
    guest.log_in(email)

    change_password(admin)

    assert (admin.get("/members").status_code, guest.get("/members").status_code) == (200, 401)


def test_password_change_requires_current_password(admin):
    assert get_error(change_password(admin, "wrong password")) == (400, "wrong_password")


def test_reset_code_replaces_password(guest, email, reset_code):
    confirm_reset(guest, email, f" {reset_code.lower()} ")

    assert guest.request_login(email).status_code == 401
    assert guest.request_login(email, "new password").status_code == 200


def test_reset_signs_in_and_signs_out_other_devices(admin, guest, email, reset_code):
    guest.store_tokens(confirm_reset(guest, email, reset_code))

    assert (guest.get("/members").status_code, admin.get("/members").status_code) == (200, 401)


def test_reset_code_works_once(guest, email, reset_code):
    confirm_reset(guest, email, reset_code)

    assert get_error(confirm_reset(guest, email, reset_code)) == (400, "invalid_reset_code")


def test_reset_code_works_only_for_its_account(guest, other_admin, reset_code):
    response = confirm_reset(guest, other_admin.member["email"], reset_code)

    assert get_error(response) == (400, "invalid_reset_code")


def test_expired_reset_code_is_rejected(guest, email, reset_code, deployment):
    deployment.execute_sql("UPDATE password_resets SET expires_at = now()")

    assert get_error(confirm_reset(guest, email, reset_code)) == (400, "invalid_reset_code")


def test_reset_request_for_unknown_email_succeeds_without_mail(guest, email, mailbox):
    unknown_email = create_email()

    response = guest.post("/auth/password-reset", json={"email": unknown_email})
    # The worker runs one job at a time, so the later mail proves that the first job is done.
    guest.post("/auth/password-reset", json={"email": email})
    mailbox.wait_for_message(email)

    assert response.status_code == 204
    assert mailbox.list_messages(unknown_email) == []
