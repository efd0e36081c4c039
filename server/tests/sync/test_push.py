import pytest

from tests.support.device import get_error, get_rejection, run_concurrently
from tests.support.factories import (
    CREATED,
    EARLIER,
    LATER,
    RECORD_TYPES,
    build_client,
    build_cut_piece,
    build_opening,
    build_record_set,
    build_section,
    delete_record,
    edit_record,
)


@pytest.mark.parametrize("record_type", RECORD_TYPES)
def test_record_survives_round_trip(admin, operator, records, record_type):
    record = records[record_type]

    assert operator.pull_records()[record["id"]] == {
        **record,
        "updated_by": admin.member["user_id"],
    }


def test_constants_keep_their_order(admin, records):
    assert list(admin.pull_records()[records["series"]["id"]]["data"]["constants"]) == ["WELD", "A"]


def test_later_version_wins(admin, records):
    result = admin.push_record(edit_record(records["client"], LATER, name="New"))

    assert result["status"] == "applied"
    assert admin.pull_records()[result["id"]]["data"]["name"] == "New"


@pytest.mark.parametrize("updated_at", [EARLIER, CREATED])
def test_stored_version_wins_against_earlier_or_equal_time(admin, surveyor, records, updated_at):
    result = surveyor.push_record(edit_record(records["client"], updated_at, name="New"))

    assert result["status"] == "superseded"
    assert result["record"] == {**records["client"], "updated_by": admin.member["user_id"]}
    assert admin.pull_records()[result["id"]] == result["record"]


def test_future_updated_at_is_not_clamped(admin):
    result = admin.push_record(edit_record(build_client(), "2200-01-01T00:00:00.000Z"))

    assert result["record"]["updated_at"] == "2200-01-01T00:00:00.000Z"


def test_timestamps_are_returned_in_utc_with_milliseconds(admin):
    result = admin.push_record(edit_record(build_client(), "2026-03-02T12:00:00.123999+02:00"))

    assert result["record"]["updated_at"] == "2026-03-02T10:00:00.123Z"


def test_identical_records_are_applied_and_change_nothing_for_any_role(admin, operator, records):
    cursor = admin.pull_page()["cursor"]

    results = operator.push_records(*records.values())

    assert {result["status"] for result in results} == {"applied"}
    assert {result["record"]["updated_by"] for result in results} == {admin.member["user_id"]}
    assert admin.pull_records(cursor) == {}


def test_author_and_company_come_from_token(admin, other_admin):
    record = {**build_client(), **other_admin.member, "updated_by": other_admin.member["user_id"]}

    assert admin.push_record(record)["record"]["updated_by"] == admin.member["user_id"]
    assert record["id"] not in other_admin.pull_records()


def test_opening_edit_replaces_all_sections_and_pieces(admin, records):
    opening = edit_record(
        records["opening"], sections=[build_section(1200)], cut_pieces=[build_cut_piece(900)]
    )

    admin.save_records(opening)

    assert admin.pull_records()[opening["id"]]["data"] == opening["data"]


def test_children_may_precede_parents_in_one_push(admin):
    records = list(build_record_set().values())[::-1]

    results = admin.push_records(*records)

    assert [result["id"] for result in results] == [record["id"] for record in records]
    assert {result["status"] for result in results} == {"applied"}


def test_latest_of_two_versions_in_one_push_is_stored(admin):
    client = build_client()

    results = admin.push_records(edit_record(client, name="New"), client)

    assert [result["status"] for result in results] == ["applied", "superseded"]
    assert admin.pull_records()[client["id"]]["data"]["name"] == "New"


def test_tombstone_keeps_data_and_descendants(admin, records):
    admin.save_records(delete_record(records["project"]))

    pulled = admin.pull_records()

    assert pulled[records["project"]["id"]]["deleted_at"] == LATER
    assert pulled[records["project"]["id"]]["data"] == records["project"]["data"]
    assert pulled[records["opening"]["id"]]["deleted_at"] is None


def test_opening_may_reference_tombstones(admin, records):
    admin.save_records(*(delete_record(records[name]) for name in ("project", "variant", "series")))

    result = admin.push_record(build_opening(records["variant"], records["series"]))

    assert result["status"] == "applied"


def test_check_is_stored_after_its_piece_was_regenerated(admin, operator, records):
    admin.save_records(edit_record(records["opening"], cut_pieces=[build_cut_piece()]))

    result = operator.push_record(edit_record(records["piece_check"], checked=False))

    assert result["status"] == "applied"


def test_child_of_rejected_parent_is_rejected(admin):
    records = build_record_set()

    results = admin.push_records(edit_record(records["client"], name=""), records["project"])

    assert get_rejection(results[1]) == ("rejected", "invalid_reference")


def test_push_of_501_records_is_refused(admin):
    response = admin.post("/sync/push", json={"records": [build_client() for _ in range(501)]})

    assert get_error(response) == (422, "invalid_request")
    assert response.json()["fields"] == ["records"]


@pytest.mark.parametrize(
    "name", ['Baño; "Ñ" \\ 😀', "'); DROP TABLE clients; --", "null", '{"a": 1}']
)
def test_text_is_stored_unchanged(admin, name):
    client = build_client(name)

    admin.save_records(client)

    assert admin.pull_records()[client["id"]]["data"]["name"] == name


def test_concurrent_repeats_of_one_push_are_all_applied(admin):
    records = build_record_set().values()

    pushes = run_concurrently(*[lambda: admin.push_records(*records)] * 4)

    assert {result["status"] for results in pushes for result in results} == {"applied"}
