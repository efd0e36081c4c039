"""Runs the migrations on DATABASE_URL. They are plain SQL; a test compares them to the models."""

from alembic import context

from mitreline.database import get_engine, require_database

require_database()
with get_engine().begin() as connection:
    context.configure(connection=connection)
    context.run_migrations()
