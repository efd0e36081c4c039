from tests.support.device import create_email, get_error


def fail_login(device, email, count):
    return [device.request_login(email, "wrong password") for _ in range(count)]


def test_login_is_refused_after_ten_failures(admin, guest):
    failures = fail_login(guest, admin.member["email"], 10)

    response = guest.request_login(admin.member["email"])

    assert {failure.status_code for failure in failures} == {401}
    assert get_error(response) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= 900


def test_failures_from_another_address_do_not_lock_account(admin, guest):
    fail_login(guest, admin.member["email"], 11)

    assert admin.request_login(admin.member["email"]).status_code == 200


def test_successful_logins_are_not_limited(admin):
    assert {admin.request_login(admin.member["email"]).status_code for _ in range(12)} == {200}


def test_password_change_shares_login_limit(admin):
    fail_login(admin, admin.member["email"], 10)

    body = {"current_password": "wrong password", "new_password": "new password"}

    assert get_error(admin.post("/account/password", json=body)) == (429, "rate_limited")


def test_invite_codes_are_refused_after_twenty_failures(guest):
    statuses = [guest.request_signup(invite_code="AAAAAAAA").status_code for _ in range(21)]

    assert statuses == [400] * 20 + [429]


def test_reset_codes_are_refused_after_twenty_failures(admin):
    body = {"email": admin.member["email"], "code": "AAAAAAAA", "new_password": "new password"}

    statuses = [
        admin.post("/auth/password-reset/confirm", json=body).status_code for _ in range(21)
    ]

    assert statuses == [400] * 20 + [429]


def test_recipient_gets_five_reset_mails_per_hour(guest):
    body = {"email": create_email()}

    statuses = [guest.post("/auth/password-reset", json=body).status_code for _ in range(6)]

    assert statuses == [204] * 5 + [429]


def test_refused_invite_mail_creates_no_invite(admin, mailbox):
    body = {"role": "surveyor", "email": create_email()}

    statuses = [admin.post("/invites", json=body).status_code for _ in range(6)]

    assert statuses == [200] * 5 + [429]
    assert len(admin.get("/invites").json()) == 5
