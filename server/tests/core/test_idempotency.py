from datetime import timedelta
from uuid import uuid4

from tarhab.core.background import run_job
from tarhab.core.clock import get_now
from tarhab.core.jobs import purge_stored_responses
from tests.contacts.factories import build_contact
from tests.support.concurrency import run_concurrently


def post_contact(api, **overrides):
    headers = {"Idempotency-Key": "key-1"}
    return api.send("POST", "/contacts", build_contact(**overrides), headers=headers)


def count_contacts(api):
    return len(api.get("/contacts")["items"])


def test_a_repeated_write_gets_the_first_response(owner):
    first, second = post_contact(owner), post_contact(owner)

    assert (second.status_code, second.json) == (201, first.json)


def test_concurrent_repeats_write_once(owner):
    run_concurrently([lambda: post_contact(owner)] * 8)

    assert count_contacts(owner) == 1


def test_the_same_key_with_another_body_is_refused(owner):
    post_contact(owner)

    assert post_contact(owner, name="Someone else").status_code == 422


def test_a_refused_write_does_not_use_up_its_key(owner):
    post_contact(owner, name="")

    assert post_contact(owner).status_code == 201


def test_keys_are_separate_per_user(owner, manager):
    post_contact(owner)
    post_contact(manager)

    assert count_contacts(owner) == 2


def test_a_key_is_forgotten_after_7_days(app, owner, time_machine):
    post_contact(owner)
    time_machine.move_to(get_now() + timedelta(days=7, minutes=1))
    run_job(app, purge_stored_responses)

    post_contact(owner)

    assert count_contacts(owner) == 2


def test_a_client_generated_id_cannot_be_created_twice(owner):
    body = build_contact(id=str(uuid4()))
    owner.post("/contacts", body)

    assert owner.send("POST", "/contacts", body).json["code"] == "id_in_use"
