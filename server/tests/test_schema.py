from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from cuestack.tables import metadata
from tests.support.inventory import load_inventory


async def test_the_migrations_produce_the_schema_of_the_models(engine):
    async with engine.connect() as connection:
        differences = await connection.run_sync(
            lambda sync: compare_metadata(MigrationContext.configure(sync), metadata)
        )

    assert differences == []


async def test_the_data_inventory_covers_exactly_the_database_columns(run_sql):
    rows = await run_sql("""
        SELECT table_name || '.' || column_name AS name FROM information_schema.columns
        WHERE table_schema = 'public' AND table_name <> 'alembic_version'
    """)

    covered = {column for entry in load_inventory() for column in entry.get("columns", [])}
    assert covered == {row.name for row in rows}
