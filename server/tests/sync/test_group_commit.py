import asyncio
from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

from mitreline.auth.dependencies import find_caller
from mitreline.auth.tokens import decode_token
from mitreline.database import begin_transaction
from mitreline.sync.group_commit import submit_push
from mitreline.sync.parsing import parse_record
from mitreline.sync.push import Push
from mitreline.sync.writer import RecordWriter
from tests.support.factories import EARLIER, build_client, edit_record
from tests.support.processes import wait_until


def build_push(device, *records):
    caller = find_caller(decode_token("access", device.tokens["access_token"]))
    return Push(caller, [parse_record(record) for record in records])


def submit_together(*pushes, size_bytes=1000):
    """Queue every push before the first commits, and return the results or the error of each."""

    async def submit_all():
        submissions = [submit_push(push, size_bytes) for push in pushes]
        return await asyncio.gather(*submissions, return_exceptions=True)

    return asyncio.run(submit_all())


def count_transactions(deployment, device):
    [(count,)] = deployment.execute_sql(
        "SELECT count(DISTINCT server_updated_at) FROM record_versions"
        " WHERE company_id = %s AND type = 'client'",
        device.member["company_id"],
    )
    return count


def list_lock_waiters(deployment):
    return deployment.execute_sql(
        "SELECT pid FROM pg_stat_activity"
        " WHERE datname = current_database() AND wait_event_type = 'Lock'"
    )


def test_simultaneous_pushes_share_one_transaction(admin, deployment):
    submit_together(*(build_push(admin, build_client()) for _ in range(5)))

    assert count_transactions(deployment, admin) == 1


def test_transaction_takes_at_most_256_kilobytes_of_pushes(admin, deployment):
    submit_together(*(build_push(admin, build_client()) for _ in range(5)), size_bytes=100_000)

    assert count_transactions(deployment, admin) == 3


def test_each_push_keeps_the_role_of_its_caller(admin, operator):
    pushes = [build_push(device, build_client()) for device in (admin, operator)]

    assert [result.status for [result] in submit_together(*pushes)] == ["applied", "rejected"]


def test_each_push_keeps_its_author(admin, surveyor):
    pushes = [build_push(device, build_client()) for device in (admin, surveyor)]

    authors = [result.record.updated_by for [result] in submit_together(*pushes)]

    assert authors == [UUID(admin.member["user_id"]), UUID(surveyor.member["user_id"])]


def test_applied_result_has_its_own_version_when_a_later_push_replaces_it(admin, surveyor):
    first = edit_record(build_client(), updated_at=EARLIER, name="First")
    pushes = [build_push(admin, first), build_push(surveyor, edit_record(first, name="Second"))]

    names = [result.record.data.name for [result] in submit_together(*pushes)]

    assert names == ["First", "Second"]


def test_failed_transaction_fails_every_push_in_it(admin):
    pushes = [build_push(admin, build_client()) for _ in range(2)]
    admin.delete_company()

    assert [error.code for error in submit_together(*pushes)] == ["unauthorized", "unauthorized"]


def test_waiting_pushes_do_not_block_another_company(admin, other_admin, deployment):
    with ThreadPoolExecutor(20) as executor, begin_transaction() as session:
        RecordWriter(session, admin.member["company_id"])
        for _ in range(20):
            executor.submit(admin.save_records, build_client())
        wait_until(lambda: list_lock_waiters(deployment))

        assert other_admin.push_record(build_client())["status"] == "applied"
