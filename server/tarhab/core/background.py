"""Celery set-up. The broker only wakes the worker; pending work is always a database row."""

import logging
from collections.abc import Callable
from datetime import timedelta
from typing import Any

from celery import Celery
from flask import Flask, current_app
from kombu.exceptions import OperationalError
from sqlalchemy import event
from sqlalchemy.orm import Session

from tarhab.core.database import db

Job = Callable[[], None]

logger = logging.getLogger(__name__)

_job_intervals: dict[Job, timedelta] = {}


def schedule_job(interval: timedelta) -> Callable[[Job], Job]:
    """Run the decorated function on the worker every `interval`, then commit.

    Runs can overlap and repeat, so a job finds its own work and claims it.
    """

    def register(job: Job) -> Job:
        _job_intervals[job] = interval
        return job

    return register


def trigger_job_after_commit(job: Job) -> None:
    """Run the scheduled `job` as soon as this transaction commits, not at its next interval."""
    db.session.info.setdefault("triggered_jobs", set()).add(job)


def run_job(app: Flask, job: Job) -> None:
    with app.app_context():
        job()
        db.session.commit()


def create_celery(app: Flask, broker_url: str) -> Celery:
    celery = Celery("tarhab", broker=broker_url, set_as_current=False)
    celery.conf.update(
        task_ignore_result=True,
        worker_prefetch_multiplier=1,
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        # The in-memory scheduler needs no schedule file.
        beat_scheduler="celery.beat:Scheduler",
        # A request must not wait for a broker that is down.
        task_publish_retry=False,
    )
    if broker_url.startswith("redis"):
        celery.conf.broker_transport_options = {
            # With it, a worker that holds prefetched messages exits when Redis goes down.
            "ack_emulation": False,
            "max_retries": 0,
            "socket_connect_timeout": 0.5,
            "socket_timeout": 0.5,
        }
    for job, interval in _job_intervals.items():
        task = _register_task(celery, app, job)
        seconds = interval.total_seconds()
        celery.add_periodic_task(seconds, task.s(), name=task.name, expires=seconds)
    app.extensions["celery"] = celery
    return celery


def _register_task(celery: Celery, app: Flask, job: Job) -> Any:
    def run_task() -> None:
        run_job(app, job)

    return celery.task(name=job.__name__, shared=False)(run_task)


@event.listens_for(Session, "after_commit")
def _publish_triggered_jobs(session: Session) -> None:
    for job in session.info.pop("triggered_jobs", ()):
        try:
            current_app.extensions["celery"].send_task(job.__name__, ignore_result=True)
        except OperationalError:
            logger.warning("The broker is unreachable; %s runs at its next interval.", job.__name__)
