from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from flask_migrate import downgrade, upgrade
from sqlalchemy import inspect

from tarhab.core.database import db


def test_migrations_produce_the_schema_of_the_models(app):
    with app.app_context(), db.engine.connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), db.metadata)

    assert differences == []


def test_migrations_can_be_reverted_and_applied_again(app):
    with app.app_context():
        downgrade(revision="base")
        remaining_tables = inspect(db.engine).get_table_names()
        upgrade()

    assert remaining_tables == ["alembic_version"]
