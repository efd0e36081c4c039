"""Load the official series from data/*.json: `python -m mitreline.catalog.load`."""

import json
from datetime import UTC, datetime
from pathlib import Path
from typing import Any
from uuid import UUID, uuid5

from sqlalchemy.orm import Session

from mitreline.catalog.models import OfficialSeries
from mitreline.catalog.schemas import SeriesData
from mitreline.database import begin_transaction, require_database

_DATA_DIRECTORY = Path(__file__).parent / "data"
_ID_NAMESPACE = UUID("6f1d3c0e-5b7a-4c57-9a43-0d6c2f8e91b4")


def read_catalog() -> list[dict[str, Any]]:
    paths = sorted(_DATA_DIRECTORY.glob("*.json"))
    return [entry for path in paths for entry in json.loads(path.read_text(encoding="utf-8"))]


def load_series(session: Session, entry: dict[str, Any]) -> None:
    """Insert or update one series. Its id derives from its name, so a rename adds a series."""
    series_id = uuid5(_ID_NAMESPACE, entry["name"])
    stored = session.get(OfficialSeries, series_id)
    version = stored.data["version"] if stored else 0
    if stored and stored.data == _build_data(series_id, entry, version):
        return
    data = _build_data(series_id, entry, version + 1)
    session.merge(OfficialSeries(id=series_id, updated_at=datetime.now(UTC), data=data))


def load_catalog() -> int:
    """Load every series, and return their count."""
    entries = read_catalog()
    with begin_transaction() as session:
        for entry in entries:
            load_series(session, entry)
    return len(entries)


def _build_data(series_id: UUID, entry: dict[str, Any], version: int) -> dict[str, Any]:
    profiles = [
        {**profile, "id": uuid5(series_id, str(index))}
        for index, profile in enumerate(entry["profiles"])
    ]
    data = {**entry, "source": "official", "version": version, "profiles": profiles}
    return SeriesData.model_validate(data).model_dump(mode="json")


if __name__ == "__main__":
    require_database()
    print(f"Loaded {load_catalog()} official series.")
