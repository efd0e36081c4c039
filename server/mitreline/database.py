"""The engine, transactions and the declarative base."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime
from functools import cache

from pydantic_core import from_json, to_json
from sqlalchemy import DateTime, Engine, Text, create_engine, make_url
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import DeclarativeBase, Session

from mitreline.config import get_settings


class Base(DeclarativeBase):
    type_annotation_map = {str: Text, datetime: DateTime(timezone=True)}  # noqa: RUF012


@cache
def get_engine() -> Engine:
    url = make_url(get_settings().database_url).set(drivername="postgresql+psycopg")
    return create_engine(
        url,
        pool_size=10,
        max_overflow=0,
        pool_timeout=10,
        pool_pre_ping=True,
        hide_parameters=True,
        json_serializer=to_json,
        json_deserializer=from_json,
        connect_args={"connect_timeout": 5},
    )


@contextmanager
def begin_transaction() -> Iterator[Session]:
    """Yield a session that commits when the block ends, and rolls back on an exception.

    Endpoints use this instead of a dependency. A dependency would hold its connection and row
    locks while the request waits for a worker thread, which can deadlock the thread pool.
    """
    with Session(get_engine(), expire_on_commit=False) as session, session.begin():
        yield session


@contextmanager
def begin_snapshot() -> Iterator[Session]:
    """Yield a session whose queries all read the same snapshot."""
    with begin_transaction() as session:
        session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
        yield session


def require_database() -> None:
    """Exit with one line if PostgreSQL does not accept a connection."""
    try:
        get_engine().connect().close()
    except OperationalError as error:
        reason = str(error.orig).splitlines()[0]
        raise SystemExit(f"Cannot connect to PostgreSQL at DATABASE_URL: {reason}") from None
