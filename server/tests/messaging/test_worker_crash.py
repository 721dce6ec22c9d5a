import os
import signal
import subprocess
import sys
from contextlib import contextmanager
from urllib.parse import urlsplit
from uuid import UUID

from sqlalchemy import update

from dev.settings import SERVER_DIRECTORY
from dev.stubs.whatsapp_stub import Scenario
from tarhab.core.clock import get_now
from tarhab.core.records import lock_record
from tarhab.events.models import Event
from tarhab.guests.bulk import NewGuest, add_guests
from tarhab.mail.models import DeliveryStatus
from tarhab.messaging.models import MessageSend
from tarhab.registration.ticket_types import list_ticket_types
from tests.events.factories import create_event
from tests.messaging.factories import get_counts, list_sends, send_message
from tests.support.processes import wait_until

PHONES = [f"+96655000{index:04}" for index in range(1000)]
IN_FLIGHT_PHONE = PHONES[500]
TIMEOUT_SECONDS = 300


@contextmanager
def run_worker_process(settings):
    """Run a Celery worker on the test database and stubs, and end it with SIGKILL."""
    environment = {
        **os.environ,
        "DATABASE_URL": settings.database_url,
        "STUB_PORT": str(urlsplit(settings.whatsapp_api_url).port),
    }
    command = "celery --quiet --app dev.app:celery worker --beat --pool solo --loglevel error"
    process = subprocess.Popen(
        [sys.executable, "-m", *command.split()],
        cwd=SERVER_DIRECTORY,
        env=environment,
        start_new_session=True,
    )
    try:
        yield
    finally:
        os.killpg(process.pid, signal.SIGKILL)
        process.wait()


def create_event_with_guests(owner):
    event_id = create_event(owner, capacity=len(PHONES))["id"]
    with owner.open_session():
        event = lock_record(Event, UUID(event_id))
        [ticket_type] = list_ticket_types(event.id)
        add_guests(event, [NewGuest(phone, ticket_type.id, phone=phone) for phone in PHONES])
    return event_id


def expire_leases(owner):
    with owner.open_session() as session:
        is_leased = MessageSend.status == DeliveryStatus.SENDING
        session.execute(update(MessageSend).where(is_leased).values(due_at=get_now()))


def test_a_killed_worker_resumes_with_none_lost_and_none_sent_twice(
    settings, owner, template_id, whatsapp
):
    whatsapp.scenarios[IN_FLIGHT_PHONE] = Scenario(stall_seconds=60)
    message = send_message(owner, create_event_with_guests(owner), template_id)
    with run_worker_process(settings):
        wait_until(
            lambda: any(sent["to"] == IN_FLIGHT_PHONE for sent in whatsapp.messages),
            TIMEOUT_SECONDS,
        )
    assert len(whatsapp.messages) < len(PHONES)

    expire_leases(owner)
    with run_worker_process(settings):
        wait_until(lambda: "queued" not in get_counts(owner, message), TIMEOUT_SECONDS)

    assert sorted(sent["to"] for sent in whatsapp.messages) == PHONES
    assert get_counts(owner, message) == {"total": 1000, "sent": 999, "unknown": 1}
    [unknown] = list_sends(owner, message, status="unknown")
    assert (unknown["phone"], unknown["error"]) == (IN_FLIGHT_PHONE, "interrupted")
