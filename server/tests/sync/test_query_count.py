from sqlalchemy import event

from mitreline.database import get_engine
from tests.support.factories import build_record_set, edit_record


def count_statements(action):
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    event.listen(get_engine(), "before_cursor_execute", record_statement)
    action()
    event.remove(get_engine(), "before_cursor_execute", record_statement)
    return len(statements)


def measure_sync(device, set_count):
    records = [record for _ in range(set_count) for record in build_record_set().values()]
    return {
        "insert": count_statements(lambda: device.save_records(*records)),
        "update": count_statements(lambda: device.save_records(*map(edit_record, records))),
        "pull": count_statements(device.pull_page),
    }


def test_statement_count_is_equal_for_11_and_440_records(admin, other_admin):
    assert measure_sync(admin, set_count=1) == measure_sync(other_admin, set_count=40)


def test_pull_without_changes_takes_three_statements(admin, records):
    cursor = admin.pull_page()["cursor"]

    assert count_statements(lambda: admin.pull_page(cursor)) == 3
