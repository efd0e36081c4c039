import pytest

from tests.support.device import create_email, get_error, run_concurrently


def test_signup_with_company_name_creates_admin(guest):
    member = guest.request_signup(company_name="Glass & Co").json()["member"]

    assert (member["role"], member["display_name"]) == ("admin", "Ana")


def test_signup_trims_names(guest):
    guest.store_tokens(guest.request_signup(company_name=" Glass & Co ", display_name=" Ana "))

    records = guest.pull_records()

    assert records[guest.member["company_id"]]["data"]["name"] == "Glass & Co"
    assert records[guest.member["user_id"]]["data"]["display_name"] == "Ana"


def test_signup_stores_argon2_hash(admin, deployment):
    [(password_hash,)] = deployment.execute_sql(
        "SELECT password_hash FROM users WHERE id = %s", admin.member["user_id"]
    )

    assert password_hash.startswith("$argon2id$")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("email", "not an address"),
        ("password", "1234567"),
        ("password", "x" * 201),
        ("display_name", "   "),
        ("company_name", "a\x00b"),
    ],
)
def test_signup_names_invalid_field(guest, field, value):
    response = guest.request_signup(**{"company_name": "Glass & Co", field: value})

    assert get_error(response) == (422, "invalid_request")
    assert response.json()["fields"] == [field]


def test_signup_error_does_not_echo_password(guest):
    assert "secret" not in guest.request_signup(password="secret").text


@pytest.mark.parametrize("fields", [{}, {"company_name": "A", "invite_code": "ABCD2345"}])
def test_signup_requires_either_company_name_or_invite_code(guest, fields):
    assert get_error(guest.request_signup(**fields)) == (422, "invalid_request")


def test_signup_rejects_taken_email_in_any_case(admin, guest):
    response = guest.request_signup(email=admin.member["email"].upper(), company_name="A")

    assert get_error(response) == (409, "email_taken")


def test_concurrent_signups_with_one_email_create_one_account(guest):
    email = create_email()

    responses = run_concurrently(*[lambda: guest.request_signup(email=email, company_name="A")] * 4)

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


def test_signup_with_email_of_current_member_changes_nothing(admin, guest):
    code = admin.create_invite("workshop")

    response = guest.request_signup(email=admin.member["email"], invite_code=code)

    assert get_error(response) == (409, "email_taken")
    assert admin.get("/members").json() == [admin.member]
    assert [invite["code"] for invite in admin.get("/invites").json()] == [code]
