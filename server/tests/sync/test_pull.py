from functools import partial

from mitreline.database import begin_transaction
from mitreline.sync.records import RECORD_ADAPTER
from mitreline.sync.writer import RecordWriter
from tests.support.device import get_error, run_concurrently
from tests.support.factories import build_client, edit_record


def save_clients(device, count, **changes):
    clients = [edit_record(build_client(), **changes) for _ in range(count)]
    device.save_records(*clients)
    return {client["id"] for client in clients}


def test_first_pull_of_new_company_has_company_and_member(admin):
    page = admin.pull_page()

    assert [record["type"] for record in page["records"]] == ["company", "member"]
    assert (page["has_more"], page["remaining_count"]) == (False, 0)


def test_pull_returns_only_changes_after_cursor(admin, records):
    cursor = admin.pull_page()["cursor"]

    admin.save_records(edit_record(records["client"]))

    assert list(admin.pull_records(cursor)) == [records["client"]["id"]]


def test_pull_without_changes_keeps_cursor(admin):
    cursor = admin.pull_page()["cursor"]

    page = admin.pull_page(cursor)

    assert (page["records"], page["cursor"], page["has_more"]) == ([], cursor, False)


def test_field_case_15_edit_made_before_last_sync_is_delivered(admin, surveyor, records):
    offline_edit = edit_record(records["opening"], "2026-03-02T10:22:00.000Z", height_mm=1500)
    admin.save_records(edit_record(records["client"], "2026-03-02T10:24:00.000Z"))
    cursor = admin.pull_page()["cursor"]

    surveyor.save_records(offline_edit)

    assert admin.pull_records(cursor)[offline_edit["id"]]["data"]["height_mm"] == 1500


def test_page_ends_with_the_push_that_reaches_500_records(admin):
    for _ in range(3):
        save_clients(admin, 300)

    pages = list(admin.pull_pages())

    assert [len(page["records"]) for page in pages] == [602, 300]
    assert [page["remaining_count"] for page in pages] == [300, None]


def test_page_ends_with_the_push_that_reaches_one_megabyte(admin):
    for _ in range(3):
        save_clients(admin, 120, notes="n" * 5000)

    assert [len(page["records"]) for page in admin.pull_pages()] == [242, 120]


def test_cursor_advances_after_server_clock_moves_back(admin, deployment):
    statement = "UPDATE companies SET sync_timestamp = '2100-01-01Z' WHERE id = %s"
    deployment.execute_sql(statement, admin.member["company_id"])

    client_ids = save_clients(admin, 1)

    page = admin.pull_page("2100-01-01T00:00:00.000Z")
    assert {record["id"] for record in page["records"]} == client_ids
    assert page["cursor"] == "2100-01-01T00:00:00.001Z"


def test_cursor_does_not_pass_uncommitted_write(admin):
    client = build_client()
    with begin_transaction() as session:
        writer = RecordWriter(session, admin.member["company_id"])
        writer.write_records([RECORD_ADAPTER.validate_python(client)])
        cursor = admin.pull_page()["cursor"]

    assert list(admin.pull_records(cursor)) == [client["id"]]


def test_reader_misses_none_of_1000_records_from_8_concurrent_writers(admin):
    finished_writers = []

    def write_records():
        try:
            return set().union(*(save_clients(admin, 5) for _ in range(25)))
        finally:
            finished_writers.append(True)

    def read_records(cursor):
        ids = set()
        while len(finished_writers) < 8:
            page = admin.pull_page(cursor)
            ids |= {record["id"] for record in page["records"]}
            cursor = page["cursor"]
        return ids | set(admin.pull_records(cursor))

    reader = partial(read_records, admin.pull_page()["cursor"])
    pulled_ids, *pushed_ids = run_concurrently(reader, *[write_records] * 8)

    assert len(pulled_ids) == 1000
    assert pulled_ids == set().union(*pushed_ids)


def test_pull_reports_new_database_epoch(admin, deployment):
    [(epoch,)] = deployment.execute_sql(
        "UPDATE database_epoch SET id = gen_random_uuid() RETURNING id"
    )

    assert admin.pull_page()["database_epoch"] == str(epoch)


def test_malformed_cursor_is_refused(admin):
    assert get_error(admin.get("/sync/pull?since=yesterday")) == (422, "invalid_request")


def test_pull_returns_edit_of_record_that_was_pulled_before(admin, records):
    admin.pull_records()

    admin.save_records(edit_record(records["client"], name="New"))

    assert admin.pull_records()[records["client"]["id"]]["data"]["name"] == "New"
