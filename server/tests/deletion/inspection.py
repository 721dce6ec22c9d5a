from sqlalchemy import select

from tarhab.core.database import db


def read_all_rows(app):
    """Return every row of every table, by table name."""
    with app.app_context(), db.engine.connect() as connection:
        return {
            table.name: connection.execute(select(table).order_by(table.c.id)).all()
            for table in db.metadata.sorted_tables
        }


def read_workspace_rows(app, workspace_id):
    """Return the workspace's rows by table name, leaving out the tables that have none."""
    rows_by_table = {
        name: [row for row in rows if str(getattr(row, "workspace_id", None)) == workspace_id]
        for name, rows in read_all_rows(app).items()
    }
    return {name: rows for name, rows in rows_by_table.items() if rows}
