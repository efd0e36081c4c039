from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from mitreline.database import Base, get_engine
from mitreline.sync.records import RECORD_ADAPTER
from mitreline.sync.tables import CHILD_TABLES_BY_TYPE, TABLES_BY_TYPE


def test_models_match_migrations(api_url):
    with get_engine().connect() as connection:
        context = MigrationContext.configure(connection, opts={"compare_server_default": True})

        assert compare_metadata(context, Base.metadata) == []


def test_every_record_field_has_column_or_child_table(admin, records):
    for record in map(RECORD_ADAPTER.validate_python, admin.pull_records().values()):
        data = record.data.model_dump()
        for child, _ in CHILD_TABLES_BY_TYPE.get(record.type, []):
            assert set(data.pop(child.name)[0]) <= set(child.c.keys())
        assert set(data) <= set(TABLES_BY_TYPE[record.type].c.keys())
