import re
from datetime import datetime, timedelta

import pytest

from tests.support.device import get_error, run_concurrently


def list_codes(device):
    return [invite["code"] for invite in device.get("/invites").json()]


def test_invite_has_eight_characters_and_lasts_seven_days(admin):
    invite = admin.post("/invites", json={"role": "workshop"}).json()

    created_at, expires_at = (
        datetime.fromisoformat(invite[k]) for k in ("created_at", "expires_at")
    )
    assert re.fullmatch("[A-Z2-9]{8}", invite["code"])
    assert expires_at - created_at == timedelta(days=7)


def test_invited_member_gets_role_and_shared_projects(operator, records):
    assert operator.member["role"] == "workshop"
    assert records["project"]["id"] in operator.pull_records()


@pytest.mark.parametrize("separator", [" ", "-", "\N{NO-BREAK SPACE}"])
def test_field_case_16_invite_code_in_lower_case_with_separator_joins(admin, guest, separator):
    code = admin.create_invite().lower()

    response = guest.request_signup(invite_code=f" {code[:4]}{separator}{code[4:]}")

    assert response.json()["member"]["company_id"] == admin.member["company_id"]


def test_signup_rejects_used_invite_code(admin, guest):
    code = admin.create_invite()
    guest.request_signup(invite_code=code)

    assert get_error(guest.request_signup(invite_code=code)) == (400, "invite_used")


def test_signup_rejects_expired_invite_code(admin, guest, deployment):
    code = admin.create_invite()
    deployment.execute_sql("UPDATE invites SET expires_at = now() WHERE code = %s", code)

    assert get_error(guest.request_signup(invite_code=code)) == (400, "invite_expired")


def test_signup_rejects_revoked_invite_code(admin, guest):
    code = admin.create_invite()
    admin.delete(f"/invites/{code}")

    assert get_error(guest.request_signup(invite_code=code)) == (400, "invalid_invite_code")


def test_concurrent_signups_with_one_invite_code_admit_exactly_one(admin, guest):
    code = admin.create_invite()

    responses = run_concurrently(*[lambda: guest.request_signup(invite_code=code)] * 6)

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400, 400, 400]
    assert len(admin.get("/members").json()) == 2


def test_invite_list_has_only_open_invites_newest_first(admin, guest, deployment):
    used_code, expired_code, first_code, second_code = (admin.create_invite() for _ in range(4))
    guest.request_signup(invite_code=used_code)
    deployment.execute_sql("UPDATE invites SET expires_at = now() WHERE code = %s", expired_code)

    assert list_codes(admin) == [second_code, first_code]


def test_other_company_cannot_list_mail_or_revoke_invite(admin, other_admin):
    code = admin.create_invite()

    mail_response = other_admin.post(f"/invites/{code}/email", json={"email": "a@example.com"})

    assert list_codes(other_admin) == []
    assert get_error(mail_response) == (404, "not_found")
    assert get_error(other_admin.delete(f"/invites/{code}")) == (404, "not_found")


def test_demotion_revokes_invites_of_former_admin(admin):
    second_admin = admin.add_member("admin")
    second_admin.create_invite("admin")
    kept_code = admin.create_invite()

    admin.patch(f"/members/{second_admin.member['user_id']}", json={"role": "surveyor"})

    assert list_codes(admin) == [kept_code]
