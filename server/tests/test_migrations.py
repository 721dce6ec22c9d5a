from flask_migrate import check, downgrade, upgrade
from sqlalchemy import inspect

from tarhab.core.database import db


def test_migrations_produce_the_schema_of_the_models(app, capsys):
    with app.app_context():
        check()

    assert "No new upgrade operations detected" in capsys.readouterr().out


def test_migrations_can_be_reverted_and_applied_again(app):
    with app.app_context():
        downgrade(revision="base")
        remaining_tables = inspect(db.engine).get_table_names()
        upgrade()

    assert remaining_tables == ["alembic_version"]
