from tests.support.device import get_error, run_concurrently


def exchange_token(device, refresh_token):
    return device.request_refresh(refresh_token).raise_for_status().json()["refresh_token"]


def test_refresh_returns_working_access_token(admin):
    admin.store_tokens(admin.request_refresh(admin.tokens["refresh_token"]))

    assert admin.get("/sync/pull").status_code == 200


def test_refresh_returns_current_role(admin, surveyor):
    admin.patch(f"/members/{surveyor.member['user_id']}", json={"role": "workshop"})

    response = surveyor.request_refresh(surveyor.tokens["refresh_token"])

    assert response.json()["member"]["role"] == "workshop"


def test_refresh_can_be_repeated_after_lost_responses(admin):
    exchange_token(admin, admin.tokens["refresh_token"])
    exchange_token(admin, admin.tokens["refresh_token"])

    successor = exchange_token(admin, admin.tokens["refresh_token"])

    assert admin.request_refresh(successor).status_code == 200


def test_delayed_duplicate_refresh_keeps_received_token_valid(admin):
    received = exchange_token(admin, admin.tokens["refresh_token"])
    exchange_token(admin, admin.tokens["refresh_token"])

    assert admin.request_refresh(received).status_code == 200


def test_using_successor_revokes_predecessor_and_siblings(admin):
    sibling = exchange_token(admin, admin.tokens["refresh_token"])
    exchange_token(admin, exchange_token(admin, admin.tokens["refresh_token"]))

    for token in (admin.tokens["refresh_token"], sibling):
        assert get_error(admin.request_refresh(token)) == (401, "invalid_refresh_token")


def test_concurrent_refreshes_all_succeed(admin):
    responses = run_concurrently(
        *[lambda: admin.request_refresh(admin.tokens["refresh_token"])] * 4
    )

    assert [response.status_code for response in responses] == [200, 200, 200, 200]


def test_access_token_is_not_a_refresh_token(admin):
    response = admin.request_refresh(admin.tokens["access_token"])

    assert get_error(response) == (401, "invalid_refresh_token")


def test_refresh_token_is_stored_hashed(admin, deployment):
    rows = deployment.execute_sql("SELECT * FROM refresh_tokens")

    assert rows
    assert admin.tokens["refresh_token"] not in repr(rows)
