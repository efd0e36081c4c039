"""Another company can neither read, overwrite nor reference a record."""

from copy import deepcopy

import pytest

from tests.support.device import get_rejection
from tests.support.factories import (
    EARLIER,
    RECORD_TYPES,
    build_company,
    build_record_set,
    create_id,
    delete_record,
    edit_record,
)

# The referring type, the path of the id in its data, and the type that the id refers to.
REFERENCES = [
    ("project", ["client_id"], "client"),
    ("variant", ["project_id"], "project"),
    ("opening", ["project_id"], "project"),
    ("opening", ["variant_id"], "variant"),
    ("opening", ["series_id"], "series"),
    ("media", ["opening_id"], "opening"),
    ("survey_signature", ["project_id"], "project"),
    ("piece_check", ["opening_id"], "opening"),
    ("opening_stage", ["opening_id"], "opening"),
    ("bar_plan", ["project_id"], "project"),
    ("bar_plan", ["group", "series_id"], "series"),
    ("bar_plan", ["parts", 0, "opening_id"], "opening"),
    ("bar_plan", ["bars", 0, "offcut_id"], "offcut"),
    ("offcut", ["group", "series_id"], "series"),
    ("offcut", ["reserved_by_bar_plan_id"], "bar_plan"),
]


def replace_reference(record, path, target_id):
    edited = deepcopy(edit_record(record))
    container = edited["data"]
    for key in path[:-1]:
        container = container[key]
    container[path[-1]] = target_id
    return edited


def test_pull_returns_no_record_of_other_company(other_admin, records):
    own_ids = {other_admin.member["company_id"], other_admin.member["user_id"]}

    assert set(other_admin.pull_records()) == own_ids


@pytest.mark.parametrize("record_type", [*RECORD_TYPES, "company", "member"])
def test_push_result_reveals_no_record_of_other_company(admin, other_admin, records, record_type):
    [record] = [each for each in admin.pull_records().values() if each["type"] == record_type]

    invalid_result = other_admin.push_record({**record, "data": None})
    stale_result = other_admin.push_record(edit_record(record, EARLIER))

    assert invalid_result["record"] is None
    assert stale_result["status"] != "superseded"


@pytest.mark.parametrize("record_type", RECORD_TYPES)
def test_push_with_id_of_other_company_leaves_its_record(admin, other_admin, records, record_type):
    expected_records = admin.pull_records()
    own_records = build_record_set()
    other_admin.save_records(*own_records.values())

    other_admin.push_record(
        edit_record({**own_records[record_type], "id": records[record_type]["id"]})
    )
    other_admin.push_records(*map(delete_record, records.values()))

    assert admin.pull_records() == expected_records


def test_company_record_of_other_company_cannot_be_overwritten(admin, other_admin):
    expected_records = admin.pull_records()

    result = other_admin.push_record(build_company(admin.member["company_id"]))

    assert get_rejection(result) == ("rejected", "forbidden")
    assert admin.pull_records() == expected_records


@pytest.mark.parametrize(("record_type", "path", "target_type"), REFERENCES)
def test_reference_to_other_company_is_rejected(
    other_admin, records, record_type, path, target_type
):
    own_records = build_record_set()
    other_admin.save_records(*own_records.values())

    record = replace_reference(own_records[record_type], path, records[target_type]["id"])

    assert get_rejection(other_admin.push_record(record)) == ("rejected", "invalid_reference")


def test_reference_to_record_of_wrong_type_is_rejected(admin, records):
    project = edit_record(records["project"], client_id=records["variant"]["id"])

    assert get_rejection(admin.push_record(project)) == ("rejected", "invalid_reference")


def test_bar_plan_and_offcut_may_precede_each_other(admin, records):
    plan = replace_reference(records["bar_plan"], ["bars", 0, "offcut_id"], create_id())
    offcut = edit_record(records["offcut"], reserved_by_bar_plan_id=create_id())

    assert [result["status"] for result in admin.push_records(plan, offcut)] == ["applied"] * 2
