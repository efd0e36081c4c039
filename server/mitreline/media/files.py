"""The files under MEDIA_DIRECTORY: one directory per company, and one for partial uploads."""

import os
import shutil
import time
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from pathlib import Path
from typing import BinaryIO
from uuid import UUID, uuid4

from mitreline.config import get_settings

_STAGED_FILE_LIFETIME_SECONDS = 3600


def get_file_path(company_id: UUID, object_key: str) -> Path:
    return _get_company_directory(company_id) / object_key


@contextmanager
def stage_file(source: BinaryIO) -> Iterator[Path]:
    """Copy source to disk, and delete the copy after the block unless it was published."""
    path = _get_staging_directory() / uuid4().hex
    path.parent.mkdir(parents=True, exist_ok=True)
    try:
        with path.open("wb") as target:
            shutil.copyfileobj(source, target)
        _flush_to_disk(path)
        yield path
    finally:
        path.unlink(missing_ok=True)


def publish_file(staged_path: Path, path: Path) -> None:
    """Move a staged file into place atomically, so that no reader sees a partial file."""
    path.parent.mkdir(exist_ok=True)
    staged_path.replace(path)
    _flush_to_disk(path.parent)


def delete_company_files(company_id: UUID) -> None:
    with suppress(FileNotFoundError):
        shutil.rmtree(_get_company_directory(company_id))


def delete_abandoned_files() -> None:
    """Delete the staged files that a killed process left behind."""
    for path in _get_staging_directory().glob("*"):
        with suppress(FileNotFoundError):
            if path.stat().st_mtime < time.time() - _STAGED_FILE_LIFETIME_SECONDS:
                path.unlink()


def _flush_to_disk(path: Path) -> None:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def _get_company_directory(company_id: UUID) -> Path:
    return get_settings().media_directory / str(company_id)


def _get_staging_directory() -> Path:
    return get_settings().media_directory / "staging"
