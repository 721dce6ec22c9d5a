from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import delete

from tarhab.adapters.errors import (
    PermanentDeliveryError,
    TemporaryDeliveryError,
    UnknownOutcomeError,
)
from tarhab.core.background import run_job
from tarhab.core.clock import get_now
from tarhab.core.database import db
from tarhab.mail.delivery import LEASE_DURATION, DeliverySkippedError, send_due_deliveries
from tarhab.mail.models import OutgoingEmail
from tests.support.concurrency import run_concurrently
from tests.support.outages import cut_own_connection


def queue_delivery(owner):
    with owner.open_session() as session:
        delivery = OutgoingEmail(id=uuid4(), kind="test", record_id=uuid4())
        session.add(delivery)
        return delivery.id


def run_worker(app, send):
    run_job(app, lambda: send_due_deliveries(OutgoingEmail, send))


def create_failing_sender(error):
    def raise_error(_delivery):
        raise error

    return raise_error


def get_delivery(owner, delivery_id):
    with owner.open_session() as session:
        return session.get_one(OutgoingEmail, delivery_id)


@pytest.mark.parametrize(
    ("error", "expected_outcome"),
    [
        (TemporaryDeliveryError("busy"), ("queued", "busy")),
        (PermanentDeliveryError("refused"), ("failed", "refused")),
        (UnknownOutcomeError("no_answer"), ("unknown", "no_answer")),
        (DeliverySkippedError("obsolete"), ("skipped", "obsolete")),
        (KeyError("bug"), ("failed", "internal_error")),
    ],
)
def test_the_senders_error_decides_the_status(app, owner, error, expected_outcome):
    delivery_id = queue_delivery(owner)

    run_worker(app, create_failing_sender(error))

    delivery = get_delivery(owner, delivery_id)
    assert (delivery.status, delivery.error) == expected_outcome


def test_retries_back_off_and_then_end(app, owner, time_machine):
    time_machine.move_to(get_now().replace(microsecond=0), tick=False)
    delivery_id = queue_delivery(owner)
    delays = []

    while due_at := get_delivery(owner, delivery_id).due_at:
        delays.append((due_at - get_now()).total_seconds())
        time_machine.shift(due_at - get_now())
        run_worker(app, create_failing_sender(TemporaryDeliveryError("busy")))

    assert delays == [0, 4, 16, 64, 256, 1024, 4096, 16384]
    assert get_delivery(owner, delivery_id).status == "failed"


def test_an_email_that_a_crash_interrupted_is_sent_after_its_lease(app, owner, time_machine):
    delivery_id = queue_delivery(owner)
    with pytest.raises(SystemExit):
        run_worker(app, create_failing_sender(SystemExit()))
    attempts = []

    time_machine.move_to(get_now() + LEASE_DURATION + timedelta(seconds=1))
    run_worker(app, attempts.append)
    time_machine.move_to(get_delivery(owner, delivery_id).due_at)
    run_worker(app, attempts.append)

    assert (get_delivery(owner, delivery_id).status, len(attempts)) == ("sent", 1)


def test_an_email_is_queued_again_when_its_database_connection_is_cut(app, owner):
    delivery_id = queue_delivery(owner)

    run_worker(app, lambda _delivery: cut_own_connection())

    delivery = get_delivery(owner, delivery_id)
    assert (delivery.status, delivery.error) == ("queued", "interrupted")


def test_concurrent_workers_send_each_delivery_once(app, owner, other_owner):
    delivery_ids = [queue_delivery(api) for api in (owner, other_owner) for _index in range(10)]
    attempts = []

    run_concurrently([lambda: run_worker(app, attempts.append)] * 4)

    assert sorted(delivery.id for delivery in attempts) == sorted(delivery_ids)


def test_a_row_that_is_deleted_during_its_send_stops_nobody_else(app, owner):
    queue_delivery(owner)
    queue_delivery(owner)
    deleted_ids = []

    def delete_delivery(delivery):
        deleted_ids.append(delivery.id)
        with db.engine.begin() as connection:
            connection.execute(delete(OutgoingEmail).where(OutgoingEmail.id == delivery.id))

    run_worker(app, delete_delivery)

    assert len(deleted_ids) == 2
