import os

import pytest

from mitreline.media import tasks
from tests.support.device import get_error, run_concurrently
from tests.support.factories import (
    CREATED,
    JPEG,
    build_media,
    build_record_set,
    create_id,
    delete_record,
    edit_record,
)

MEGABYTE = 1024 * 1024


@pytest.fixture
def opening_id(records):
    return records["opening"]["id"]


@pytest.fixture
def media_id(records):
    return records["media"]["id"]


@pytest.fixture
def object_key(admin, opening_id, media_id):
    return admin.upload_file(opening_id, media_id=media_id).json()["object_key"]


@pytest.mark.parametrize(
    ("kind", "content", "content_type"),
    [
        ("photo", JPEG, "image/jpeg"),
        ("photo", b"\x89PNG\r\n\x1a\n image", "image/png"),
        ("voice", b"\x00\x00\x00\x1cftypM4A audio", "audio/mp4"),
        ("voice", b"\x1a\x45\xdf\xa3 audio", "audio/webm"),
    ],
)
def test_any_member_downloads_upload(surveyor, operator, opening_id, kind, content, content_type):
    object_key = surveyor.upload_file(opening_id, content, kind=kind).json()["object_key"]

    response = operator.get(f"/media/{object_key}")

    assert (response.content, response.headers["Content-Type"]) == (content, content_type)


@pytest.mark.parametrize(
    ("kind", "content"), [("photo", b"<html>"), ("photo", b""), ("voice", JPEG)]
)
def test_upload_rejects_content_of_other_type(admin, opening_id, kind, content):
    response = admin.upload_file(opening_id, content, kind=kind)

    assert get_error(response) == (415, "unsupported_media_type")


def test_upload_accepts_25_megabytes(admin, opening_id):
    assert admin.upload_file(opening_id, JPEG.ljust(25 * MEGABYTE)).status_code == 200


@pytest.mark.parametrize("size", [25 * MEGABYTE + 1, 26 * MEGABYTE])
def test_upload_rejects_more_than_25_megabytes(admin, opening_id, size):
    assert get_error(admin.upload_file(opening_id, JPEG.ljust(size))) == (413, "payload_too_large")


def test_upload_rejects_voice_note_over_ten_minutes(admin, opening_id):
    assert admin.upload_file(opening_id, kind="voice", duration_s=601).json()["fields"] == [
        "duration_s"
    ]


def test_upload_reaches_pull_without_changing_updated_at(admin, opening_id, media_id):
    cursor = admin.pull_page()["cursor"]

    object_key = admin.upload_file(opening_id, media_id=media_id).json()["object_key"]

    record = admin.pull_records(cursor)[media_id]
    assert (record["data"]["object_key"], record["updated_at"]) == (object_key, CREATED)


def test_repeated_uploads_store_one_file(admin, opening_id, media_id, deployment):
    responses = run_concurrently(*[lambda: admin.upload_file(opening_id, media_id=media_id)] * 4)

    company_directory = deployment.media_directory / admin.member["company_id"]
    assert {response.json()["object_key"] for response in responses} == {f"{media_id}.jpg"}
    assert [path.name for path in company_directory.iterdir()] == [f"{media_id}.jpg"]
    assert list((deployment.media_directory / "staging").iterdir()) == []


def test_repeated_upload_keeps_first_content(admin, opening_id, media_id, object_key):
    admin.upload_file(opening_id, JPEG + b" other", media_id=media_id)

    assert admin.get(f"/media/{object_key}").content == JPEG


def test_record_pushed_after_its_upload_wins_and_keeps_object_key(admin, records, opening_id):
    media = build_media(records["opening"])
    object_key = admin.upload_file(opening_id, media_id=media["id"]).json()["object_key"]

    result = admin.push_record(media)

    assert result["status"] == "applied"
    assert result["record"]["data"] == {**media["data"], "object_key": object_key}


def test_repeated_push_after_upload_is_applied(admin, records, object_key):
    assert admin.push_record(records["media"])["status"] == "applied"


def test_push_cannot_change_object_key(admin, records, object_key):
    result = admin.push_record(edit_record(records["media"], object_key="other.jpg"))

    assert result["record"]["data"]["object_key"] == object_key


def test_upload_does_not_restore_deleted_record(admin, records, opening_id, media_id):
    admin.save_records(delete_record(records["media"]))

    admin.upload_file(opening_id, media_id=media_id)

    assert admin.pull_records()[media_id]["deleted_at"] is not None


def test_workshop_cannot_upload(operator, opening_id):
    assert get_error(operator.upload_file(opening_id)) == (403, "forbidden")


def test_download_requires_token(guest, object_key):
    assert get_error(guest.get(f"/media/{object_key}")) == (401, "unauthorized")


def test_other_company_cannot_download(other_admin, object_key):
    assert get_error(other_admin.get(f"/media/{object_key}")) == (404, "not_found")


def test_other_company_cannot_upload_to_opening(other_admin, opening_id):
    assert get_error(other_admin.upload_file(opening_id)) == (422, "invalid_reference")


def test_other_company_cannot_overwrite_file(admin, other_admin, media_id, object_key):
    own_records = build_record_set()
    other_admin.save_records(*own_records.values())

    other_admin.upload_file(own_records["opening"]["id"], JPEG + b" other", media_id=media_id)

    assert admin.get(f"/media/{object_key}").content == JPEG


@pytest.mark.parametrize(
    "key", [f"{create_id()}.jpg", "%2e%2e", "..%2Fstaging", "a%00b", "x" * 300]
)
def test_unknown_or_malformed_key_is_not_found(admin, key):
    assert get_error(admin.get(f"/media/{key}")) == (404, "not_found")


def test_purge_deletes_only_old_staged_files(object_key, deployment):
    old_path, recent_path = (deployment.media_directory / "staging" / n for n in ("old", "recent"))
    old_path.touch()
    recent_path.touch()
    os.utime(old_path, (0, 0))

    tasks.purge_media_files()

    assert (old_path.exists(), recent_path.exists()) == (False, True)
    recent_path.unlink()
