import pytest
from celery import Celery
from redis import Redis

from dev.stubs.mail_stub import mailbox
from tests.checkin.factories import build_scan
from tests.production.factories import create_published_event, register_guest
from tests.support.processes import wait_until

pytestmark = pytest.mark.production


@pytest.fixture
def event(owner):
    return create_published_event(owner)


@pytest.fixture
def stopped_redis(deployment, event):
    deployment.redis.kill()
    yield deployment.redis
    deployment.redis.kill()
    deployment.redis.start()


@pytest.mark.usefixtures("stopped_redis")
def test_a_guest_registers_and_checks_in_while_redis_is_down(owner, event):
    guest = register_guest(owner, event)

    response = owner.post("/scans/sync", json={"scans": [build_scan(guest)]})

    assert response.json()["results"][0]["result"] == "ok"


@pytest.mark.usefixtures("stopped_redis")
def test_a_user_signs_in_while_redis_is_down(deployment):
    assert deployment.sign_in("outage@example.com").get("/me").ok


def test_the_ticket_is_emailed_when_redis_is_back(owner, event, stopped_redis):
    guest = register_guest(owner, event)

    stopped_redis.start()

    assert len(wait_until(lambda: mailbox.list_mails(guest["email"]))) == 1


def test_a_worker_that_holds_prefetched_jobs_survives_the_outage(deployment, owner, event):
    deployment.worker.log_path.write_text("")
    with deployment.open_transaction() as connection:
        # The lock keeps both worker processes busy, so the worker prefetches the third job.
        connection.exec_driver_sql("LOCK TABLE outgoing_emails")
        with Celery(broker=deployment.redis_url, set_as_current=False) as celery:
            for _index in range(3):
                celery.send_task("send_queued_emails")
        with Redis.from_url(deployment.redis_url) as client:
            wait_until(lambda: client.llen("celery") == 0)
        deployment.redis.kill()
        wait_until(lambda: "Connection refused" in deployment.worker.log_path.read_text())
    deployment.redis.start()

    guest = register_guest(owner, event)

    assert len(wait_until(lambda: mailbox.list_mails(guest["email"]))) == 1
