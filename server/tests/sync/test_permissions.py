import pytest

from tests.support.device import get_rejection
from tests.support.factories import (
    build_company,
    build_opening,
    build_record_set,
    create_id,
    delete_record,
    edit_record,
)

SURVEY_TYPES = ["client", "project", "variant", "series", "opening", "media", "survey_signature"]
WORKSHOP_TYPES = ["piece_check", "opening_stage", "bar_plan", "offcut"]


@pytest.fixture
def official_series(admin):
    return admin.get("/catalog/series").json()["records"][0]


def test_workshop_cannot_change_measurement_or_series(admin, operator, records):
    expected_records = admin.pull_records()

    results = operator.push_records(
        edit_record(records["opening"], height_mm=900), edit_record(records["series"], constants={})
    )

    assert [get_rejection(result) for result in results] == [("rejected", "forbidden")] * 2
    assert admin.pull_records() == expected_records


@pytest.mark.parametrize("record_type", SURVEY_TYPES)
def test_workshop_cannot_create_or_delete_survey_record(operator, records, record_type):
    record = records[record_type]

    results = operator.push_records({**record, "id": create_id()}, delete_record(record))

    assert [get_rejection(result) for result in results] == [("rejected", "forbidden")] * 2


@pytest.mark.parametrize("record_type", WORKSHOP_TYPES)
def test_workshop_writes_production_record(operator, records, record_type):
    assert operator.push_record(edit_record(records[record_type]))["status"] == "applied"


def test_surveyor_writes_survey_and_production_records(surveyor):
    results = surveyor.push_records(*build_record_set().values())

    assert {result["status"] for result in results} == {"applied"}


def test_admin_changes_company_settings(admin):
    company = build_company(admin.member["company_id"])

    admin.save_records(company)

    assert admin.pull_records()[company["id"]]["data"] == company["data"]


def test_surveyor_cannot_change_company_settings(surveyor):
    result = surveyor.push_record(build_company(surveyor.member["company_id"]))

    assert get_rejection(result) == ("rejected", "forbidden")


def test_member_record_is_pull_only(admin, surveyor):
    member = admin.pull_records()[surveyor.member["user_id"]]

    result = admin.push_record(edit_record(member, "2100-01-01T00:00:00Z", role="admin"))

    assert get_rejection(result) == ("rejected", "forbidden")


def test_official_series_cannot_be_overwritten(admin, official_series):
    result = admin.push_record(edit_record(official_series, source="custom"))

    assert get_rejection(result) == ("rejected", "forbidden")


def test_company_series_cannot_claim_to_be_official(admin, official_series):
    result = admin.push_record({**official_series, "id": create_id()})

    assert get_rejection(result) == ("rejected", "forbidden")


def test_opening_may_reference_official_series(admin, records, official_series):
    result = admin.push_record(build_opening(records["variant"], official_series))

    assert result["status"] == "applied"
