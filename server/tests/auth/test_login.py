from datetime import timedelta

import jwt
import pytest

from mitreline.auth.tokens import TOKEN_LIFETIMES
from tests.support.device import create_email, get_error


def test_field_case_16_login_accepts_email_with_spaces_and_capitals(guest):
    guest.request_signup(email="office@example.com", company_name="Glass & Co")

    response = guest.request_login(" Office@Example.com ")

    assert response.json()["member"]["email"] == "office@example.com"


def test_login_rejects_wrong_password(admin, guest):
    response = guest.request_login(admin.member["email"], "wrong password")

    assert get_error(response) == (401, "invalid_credentials")


def test_login_answers_unknown_email_like_wrong_password(guest):
    assert get_error(guest.request_login(create_email())) == (401, "invalid_credentials")


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer nonsense"}])
def test_request_without_valid_token_is_unauthorized(guest, headers):
    assert get_error(guest.get("/sync/pull", headers=headers)) == (401, "unauthorized")


def test_expired_access_token_is_unauthorized(guest, monkeypatch):
    monkeypatch.setitem(TOKEN_LIFETIMES, "access", timedelta(seconds=-1))
    guest.create_company()

    assert get_error(guest.get("/sync/pull")) == (401, "unauthorized")


def test_token_signed_with_another_key_is_unauthorized(admin):
    payload = jwt.decode(admin.tokens["access_token"], options={"verify_signature": False})
    token = jwt.encode(payload, jwt.Key.from_secret("k" * 32, "HS256"))
    headers = {"Authorization": f"Bearer {token}"}

    assert get_error(admin.get("/sync/pull", headers=headers)) == (401, "unauthorized")


def test_refresh_token_is_not_an_access_token(admin):
    headers = {"Authorization": f"Bearer {admin.tokens['refresh_token']}"}

    assert get_error(admin.get("/sync/pull", headers=headers)) == (401, "unauthorized")


def test_logout_revokes_both_tokens(admin):
    admin.post("/auth/logout", json={"refresh_token": admin.tokens["refresh_token"]})

    assert get_error(admin.get("/sync/pull")) == (401, "unauthorized")
    assert admin.request_refresh(admin.tokens["refresh_token"]).status_code == 401


def test_logout_keeps_other_devices_signed_in(admin, guest):
    guest.log_in(admin.member["email"])

    admin.post("/auth/logout", json={"refresh_token": admin.tokens["refresh_token"]})

    assert guest.get("/sync/pull").status_code == 200


def test_logout_accepts_unknown_token(guest):
    assert guest.post("/auth/logout", json={"refresh_token": "unknown"}).status_code == 204
