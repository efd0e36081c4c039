"""A temporary deployment: its own database, media directory and Redis key prefix."""

import os
import secrets
import subprocess
import sys
import tempfile
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

import psycopg
from redis import Redis
from sqlalchemy import make_url

from tests.support.processes import LOOPBACK, find_free_port, run_process

SERVER_DIRECTORY = Path(__file__).parents[2]
POSTGRES_URL = os.environ.get("DATABASE_URL", "postgresql://postgres:postgres@127.0.0.1:5432")
REDIS_URL = os.environ.get("REDIS_URL", "redis://127.0.0.1:6379/0")


@dataclass(frozen=True)
class Deployment:
    settings: dict[str, str]

    @property
    def media_directory(self):
        return Path(self.settings["MEDIA_DIRECTORY"])

    def override_settings(self, **overrides):
        return Deployment({**self.settings, **overrides})

    def run_module(self, *arguments, check=True):
        command = [sys.executable, "-m", *arguments]
        options = self._get_process_options()
        return subprocess.run(command, check=check, capture_output=True, text=True, **options)

    def run_api(self, port, *arguments):
        command = [sys.executable, "-m", "uvicorn", "mitreline.main:app", f"--port={port}"]
        command += ["--log-level=error", "--timeout-graceful-shutdown=1", *arguments]
        return run_process(command, port, **self._get_process_options())

    def run_worker(self):
        command = [sys.executable, "-m", "celery", "--quiet", "--app=mitreline.worker", "worker"]
        command += ["--concurrency=1", "--loglevel=error"]
        return run_process(command, **self._get_process_options())

    def execute_sql(self, statement, *parameters):
        with psycopg.connect(self.settings["DATABASE_URL"], autocommit=True) as connection:
            cursor = connection.execute(statement, parameters)
            return cursor.fetchall() if cursor.description else None

    def _get_process_options(self):
        return {"cwd": SERVER_DIRECTORY, "env": {**os.environ, **self.settings}}


def build_url(port):
    return f"http://{LOOPBACK}:{port}"


@contextmanager
def create_deployment(postgres_url=POSTGRES_URL):
    """Yield a deployment that Alembic has migrated and that holds the official catalog."""
    name = f"mitreline_test_{secrets.token_hex(4)}"
    with create_database(postgres_url, name) as url, tempfile.TemporaryDirectory() as directory:
        deployment = Deployment(
            {
                "DATABASE_URL": url,
                "REDIS_URL": REDIS_URL,
                "REDIS_KEY_PREFIX": f"{name}:",
                "JWT_SECRET": secrets.token_hex(32),
                "MEDIA_DIRECTORY": directory,
                "CORS_ORIGINS": "https://office.example.com",
                "SMTP_HOST": LOOPBACK,
                "SMTP_PORT": str(find_free_port()),
                "SMTP_SECURITY": "none",
                "MAIL_FROM": "mitreline@example.com",
            }
        )
        deployment.run_module("alembic", "upgrade", "head")
        deployment.run_module("mitreline.catalog.load")
        try:
            yield deployment
        finally:
            _delete_redis_keys(f"{name}:")


@contextmanager
def create_database(postgres_url, name):
    maintenance_url = _replace_database_name(postgres_url, "postgres")
    with psycopg.connect(maintenance_url, autocommit=True) as connection:
        connection.execute(f"CREATE DATABASE {name}")
    try:
        yield _replace_database_name(postgres_url, name)
    finally:
        with psycopg.connect(maintenance_url, autocommit=True) as connection:
            connection.execute(f"DROP DATABASE {name} WITH (FORCE)")


def _replace_database_name(postgres_url, name):
    url = make_url(postgres_url).set(drivername="postgresql", database=name)
    return url.render_as_string(hide_password=False)


def _delete_redis_keys(prefix):
    with Redis.from_url(REDIS_URL) as client:
        for key in client.scan_iter(f"{prefix}*"):
            client.delete(key)
