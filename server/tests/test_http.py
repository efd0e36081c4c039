import pytest

from tests.support.device import get_error

JSON_HEADERS = {"Content-Type": "application/json"}


def test_health_is_public(guest):
    assert guest.get("/health").json() == {"is_redis_available": True}


def test_unknown_path_has_error_code(guest):
    assert get_error(guest.get("/unknown")) == (404, "not_found")


@pytest.mark.parametrize("body", [b"{", b"[" * 50_000, b"\xff", b'{"email": "\\ud83d"}'])
def test_malformed_body_is_invalid_request(guest, body):
    response = guest.post("/auth/login", content=body, headers=JSON_HEADERS)

    assert response.json()["code"] == "invalid_request"


@pytest.mark.parametrize(
    ("path", "size"), [("/auth/login", 64 * 1024), ("/sync/push", 10 * 1024**2)]
)
def test_body_over_limit_is_refused(admin, path, size):
    response = admin.post(path, content=b" " * (size + 1), headers=JSON_HEADERS)

    assert get_error(response) == (413, "payload_too_large")


def test_chunked_body_over_limit_is_refused(guest):
    response = guest.post("/auth/login", content=iter([b" " * 1024] * 65), headers=JSON_HEADERS)

    assert get_error(response) == (413, "payload_too_large")


def test_push_of_ten_megabytes_is_accepted(admin):
    body = b'{"records": []}'.ljust(10 * 1024**2)

    assert admin.post("/sync/push", content=body, headers=JSON_HEADERS).json() == {"results": []}


@pytest.mark.parametrize(
    ("origin", "expected_status"),
    [("https://office.example.com", 200), ("https://example.org", 400)],
)
def test_preflight_allows_only_configured_origin(guest, origin, expected_status):
    headers = {
        "Origin": origin,
        "Access-Control-Request-Method": "POST",
        "Access-Control-Request-Headers": "authorization, content-type",
    }

    assert guest.options("/sync/push", headers=headers).status_code == expected_status


def test_requests_recover_from_closed_database_connections(admin, deployment):
    deployment.execute_sql(
        "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
        " WHERE datname = current_database() AND pid <> pg_backend_pid()"
    )

    assert admin.get("/sync/pull").status_code == 200
