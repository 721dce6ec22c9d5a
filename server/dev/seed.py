"""Fills an empty database with a sample agency by running `dev/seeds/step_*.py` in name order."""

from flask import Flask
from sqlalchemy import select

from dev.seeds.agency import Agency, create_agency, create_second_workspace
from tarhab.accounts.models import User
from tarhab.core.database import db
from tarhab.core.discovery import import_matching_modules


def seed_database_once(app: Flask) -> None:
    with app.app_context():
        if db.session.scalar(select(User.id).limit(1)):
            return
        _run_steps(create_agency())
        db.session.commit()
    with app.app_context():
        create_second_workspace()
        db.session.commit()


def _run_steps(agency: Agency) -> None:
    for module in import_matching_modules("dev.seeds", "step_*.py"):
        module.seed_records(agency)
        db.session.flush()
