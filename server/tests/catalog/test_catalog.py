import pytest
from sqlalchemy.orm import Session

from mitreline.catalog.load import load_catalog, load_series, read_catalog
from mitreline.catalog.models import OfficialSeries
from mitreline.database import get_engine
from tests.support.device import get_error

SERIES_NAME = "Superior 83 QT"


def fetch_series(device):
    records = device.get("/catalog/series").json()["records"]
    return {record["data"]["name"]: record for record in records}


@pytest.fixture
def entry():
    return next(entry for entry in read_catalog() if entry["name"] == SERIES_NAME)


def test_catalog_has_nine_manufacturer_series_and_generic_templates(operator):
    series = [record["data"] for record in fetch_series(operator).values()]

    assert len([data for data in series if data["manufacturer"]]) == 9
    assert len([data for data in series if data["name"].startswith("Generic")]) == 5
    assert {data["source"] for data in series} == {"official"}


def test_catalog_requires_token(guest):
    assert get_error(guest.get("/catalog/series")) == (401, "unauthorized")


def test_series_id_is_equal_in_every_deployment(admin):
    assert fetch_series(admin)[SERIES_NAME]["id"] == "4ccc5ce0-e014-5c0b-887d-a88956aff3b8"


@pytest.mark.parametrize("prefix", ["", "W/"])
def test_unchanged_catalog_is_not_modified_after_reload(admin, prefix):
    etag = admin.get("/catalog/series").headers["ETag"]

    load_catalog()

    assert admin.get("/catalog/series", headers={"If-None-Match": prefix + etag}).status_code == 304


def test_changed_series_changes_etag(admin, deployment):
    etag = admin.get("/catalog/series").headers["ETag"]

    deployment.execute_sql("UPDATE official_series SET updated_at = now()")

    assert admin.get("/catalog/series", headers={"If-None-Match": etag}).status_code == 200


def test_changed_content_raises_version_and_keeps_profile_ids(admin, entry):
    before = fetch_series(admin)[SERIES_NAME]

    # The session never commits, so other tests see the original catalog.
    with Session(get_engine()) as session:
        load_series(session, {**entry, "notes": "Corrected"})
        after = session.get_one(OfficialSeries, before["id"]).data

    assert (before["data"]["version"], after["version"]) == (1, 2)
    assert after["profiles"] == before["data"]["profiles"]
