import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.support.device import get_rejection
from tests.support.factories import (
    RECORD_TYPES,
    build_client,
    build_company,
    build_cut_piece,
    build_profile,
    build_section,
    create_id,
    edit_record,
)

ANY_TEXT = st.text(st.characters(exclude_categories=[]), max_size=8)
JSON_VALUES = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | ANY_TEXT,
    lambda values: st.lists(values, max_size=2) | st.dictionaries(ANY_TEXT, values, max_size=2),
    max_leaves=3,
)


@pytest.mark.parametrize(
    ("record_type", "changes", "expected_text"),
    [
        ("opening", {"height_mm": 199}, "height_mm"),
        ("opening", {"qty": 100}, "qty"),
        ("opening", {"sections": []}, "sections"),
        ("opening", {"width_mm": 1202}, "sections add up to 1200 mm"),
        ("opening", {"type": "door"}, "has 1 section, not 2"),
        ("opening", {"sections": [build_section(600)] * 2}, "same id"),
        ("opening", {"cut_pieces": [build_cut_piece()] * 2}, "same id"),
        ("opening", {"calculation_errors": [{"code": "invalid_length"}]}, "must be empty"),
        ("opening", {"created_at": "0001-01-01T00:00:00+05:00"}, "The year must be"),
        ("opening", {"created_at": "2026-03-02T10:00:00"}, "timezone"),
        ("series", {"profiles": [build_profile()] * 2}, "same id"),
        ("series", {"profiles": [build_profile() for _ in range(201)]}, "at most 200"),
        ("series", {"profiles": [{**build_profile(), "formula": "1" * 501}]}, "at most 500"),
        ("series", {"constants": {"A": float("inf")}}, "finite"),
        ("client", {"name": "a\x00b"}, "name"),
        ("client", {"name": "\ud83d"}, "name"),
        ("piece_check", {"unit_index": 1}, "id must be uuid5"),
        ("bar_plan", {"parts": []}, "not in parts"),
        ("bar_plan", {"kerf_mm": 11}, "kerf_mm"),
        ("media", {"duration_s": 601}, "duration_s"),
    ],
)
def test_invalid_record_is_rejected_with_cause(admin, records, record_type, changes, expected_text):
    result = admin.push_record(edit_record(records[record_type], **changes))

    assert get_rejection(result) == ("rejected", "invalid_record")
    assert expected_text in result["error"]["message"]


def test_section_sum_may_differ_by_one_millimetre(admin, records):
    assert admin.push_record(edit_record(records["opening"], width_mm=1201))["status"] == "applied"


def test_bar_plan_cannot_place_one_piece_twice(admin, records):
    plan = edit_record(records["bar_plan"], bars=records["bar_plan"]["data"]["bars"] * 2)

    assert get_rejection(admin.push_record(plan)) == ("rejected", "invalid_record")


def test_bar_plan_holds_at_most_20000_pieces(admin, records):
    [bar] = records["bar_plan"]["data"]["bars"]
    bars = [{**bar, "pieces": [{**bar["pieces"][0], "unit_index": i}]} for i in range(20000)]

    results = admin.push_records(
        edit_record(records["bar_plan"], bars=bars),
        edit_record(records["bar_plan"], bars=[bar, *bars[1:]]),
    )

    assert results[0]["status"] == "applied"
    assert "the limit is 20000" in results[1]["error"]["message"]


def test_company_cannot_be_deleted_by_push(admin):
    company = build_company(admin.member["company_id"])

    result = admin.push_record({**company, "deleted_at": company["updated_at"]})

    assert get_rejection(result) == ("rejected", "invalid_record")


def test_malformed_items_do_not_stop_other_records(admin):
    unknown_type = {"type": "invoice", "id": create_id()}

    results = admin.push_records(None, "text", {"id": 5}, unknown_type, build_client())

    assert [result["status"] for result in results] == ["rejected"] * 4 + ["applied"]


def test_rejection_returns_stored_version(admin, records):
    result = admin.push_record(edit_record(records["opening"], height_mm=150))

    assert result["record"]["data"] == records["opening"]["data"]


@settings(
    max_examples=150,
    deadline=None,
    derandomize=True,
    database=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(record_type=st.sampled_from(RECORD_TYPES), value=JSON_VALUES)
def test_arbitrary_field_value_never_fails_push(admin, records, record_type, value):
    record = records[record_type]
    items = [{**record, field: value} for field in record]
    items += [edit_record(record, **{field: value}) for field in record["data"]]

    assert len(admin.push_records(*items)) == len(items)
