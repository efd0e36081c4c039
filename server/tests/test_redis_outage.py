"""A second API process uses a Redis server of its own, which these tests stop and start."""

import pytest

from mitreline.media import tasks
from tests.support.deployment import build_url
from tests.support.device import Device, create_email, get_error, receive_signal
from tests.support.factories import JPEG, build_client
from tests.support.processes import LOOPBACK, find_free_port, run_redis


@pytest.fixture(scope="module")
def redis_port():
    return find_free_port()


@pytest.fixture(scope="module")
def api_url(deployment, redis_port):
    """An API that started with Redis running, and has lost it since."""
    port = find_free_port()
    settings = {"REDIS_URL": f"redis://{LOOPBACK}:{redis_port}"}
    with run_redis(redis_port) as redis, deployment.override_settings(**settings).run_api(port):
        Device(build_url(port)).create_company().create_invite(email=create_email())
        redis.terminate()
        redis.wait()
        yield build_url(port)


def test_health_reports_redis_outage(guest):
    assert guest.get("/health").raise_for_status().json() == {"is_redis_available": False}


def test_login_push_and_pull_work(surveyor, guest):
    client = build_client()

    guest.log_in(surveyor.member["email"]).save_records(client)

    assert client["id"] in surveyor.pull_records()


def test_media_works(admin, records):
    object_key = admin.upload_file(records["opening"]["id"]).json()["object_key"]

    assert admin.get(f"/media/{object_key}").content == JPEG


def test_failed_logins_are_still_limited(guest):
    email = create_email()

    assert [guest.request_login(email).status_code for _ in range(11)] == [401] * 10 + [429]


def test_invite_mail_is_refused_and_creates_no_invite(admin):
    response = admin.post("/invites", json={"role": "surveyor", "email": create_email()})

    assert get_error(response) == (503, "mail_unavailable")
    assert admin.get("/invites").json() == []


def test_scheduled_purge_deletes_files_of_company_deleted_meanwhile(admin, records, deployment):
    admin.upload_file(records["opening"]["id"]).raise_for_status()
    admin.delete_company()

    tasks.purge_media_files()

    assert not (deployment.media_directory / admin.member["company_id"]).exists()


def test_missed_change_is_signalled_when_redis_returns(admin, redis_port):
    with admin.watch_changes() as socket:
        admin.save_records(build_client())

        with run_redis(redis_port):
            assert receive_signal(socket) == {"type": "changed"}


def test_mail_is_accepted_when_redis_returns(admin, redis_port):
    body = {"role": "surveyor", "email": create_email()}
    admin.post("/invites", json=body)

    with run_redis(redis_port):
        assert admin.post("/invites", json=body).status_code == 200
