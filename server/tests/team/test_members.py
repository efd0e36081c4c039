import pytest

from tests.support.device import get_error, get_rejection, run_concurrently
from tests.support.factories import build_client


def get_member_path(device):
    return f"/members/{device.member['user_id']}"


def test_member_list_has_own_company_by_name(admin, operator, surveyor, other_admin):
    members = admin.get("/members").json()

    assert [(member["display_name"], member["role"]) for member in members] == [
        ("Ana", "admin"),
        ("Sara", "surveyor"),
        ("Walter", "workshop"),
    ]


def test_role_change_applies_to_existing_token(admin, surveyor):
    admin.patch(get_member_path(surveyor), json={"role": "workshop"})

    assert get_rejection(surveyor.push_record(build_client())) == ("rejected", "forbidden")


def test_role_change_reaches_pull(admin, surveyor):
    cursor = surveyor.pull_page()["cursor"]

    admin.patch(get_member_path(surveyor), json={"role": "admin"})

    assert [record["data"]["role"] for record in surveyor.pull_page(cursor)["records"]] == ["admin"]


@pytest.mark.parametrize("role", ["surveyor", "workshop"])
def test_only_admin_manages_team(admin, role):
    member, code = admin.add_member(role), admin.create_invite()

    responses = [
        member.get("/invites"),
        member.post("/invites", json={"role": "admin"}),
        member.post(f"/invites/{code}/email", json={"email": "a@example.com"}),
        member.delete(f"/invites/{code}"),
        member.patch(get_member_path(member), json={"role": "admin"}),
        member.delete(get_member_path(admin)),
    ]

    assert {get_error(response) for response in responses} == {(403, "forbidden")}


def test_other_company_cannot_change_or_remove_member(surveyor, other_admin):
    path = get_member_path(surveyor)

    assert get_error(other_admin.patch(path, json={"role": "admin"})) == (404, "not_found")
    assert get_error(other_admin.delete(path)) == (404, "not_found")


def test_last_admin_cannot_be_demoted(admin):
    response = admin.patch(get_member_path(admin), json={"role": "surveyor"})

    assert get_error(response) == (409, "last_admin")


def test_last_admin_cannot_be_removed_after_other_admin_left(admin):
    admin.delete(get_member_path(admin.add_member("admin")))

    assert get_error(admin.delete(get_member_path(admin))) == (409, "last_admin")


def test_concurrent_demotions_leave_one_admin(admin):
    second_admin = admin.add_member("admin")

    run_concurrently(
        lambda: admin.patch(get_member_path(admin), json={"role": "surveyor"}),
        lambda: second_admin.patch(get_member_path(second_admin), json={"role": "surveyor"}),
    )

    assert sorted(member["role"] for member in admin.get("/members").json()) == [
        "admin",
        "surveyor",
    ]


def test_removal_revokes_tokens(admin, surveyor):
    admin.delete(get_member_path(surveyor))

    assert get_error(surveyor.get("/sync/pull")) == (401, "unauthorized")
    assert surveyor.request_refresh(surveyor.tokens["refresh_token"]).status_code == 401


def test_removed_member_is_tombstone_with_name(admin, surveyor):
    admin.delete(get_member_path(surveyor))

    record = admin.pull_records()[surveyor.member["user_id"]]

    assert record["deleted_at"] is not None
    assert record["data"]["display_name"] == "Sara"
    assert admin.get("/members").json() == [admin.member]


def test_removed_member_creates_company_under_new_user_id(admin, surveyor, guest):
    admin.delete(get_member_path(surveyor))

    response = guest.request_signup(email=surveyor.member["email"], company_name="Sara's")

    assert response.json()["member"]["user_id"] != surveyor.member["user_id"]


def test_removed_member_rejoins_with_same_user_id_and_new_tokens(admin, surveyor):
    admin.delete(get_member_path(surveyor))

    returned = admin.add_member("workshop", email=surveyor.member["email"])

    assert returned.member["user_id"] == surveyor.member["user_id"]
    assert admin.pull_records()[surveyor.member["user_id"]]["deleted_at"] is None
    assert surveyor.get("/sync/pull").status_code == 401
