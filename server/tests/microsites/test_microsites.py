from datetime import timedelta
from functools import partial

import pytest

from tarhab.core.clock import get_now
from tests.events.factories import create_event
from tests.media.factories import create_media
from tests.microsites.factories import build_microsite, save_microsite
from tests.support.concurrency import run_concurrently


def send_microsite(api, event_id, **overrides):
    return api.send("PUT", f"/events/{event_id}/microsite", build_microsite(**overrides))


def create_preview_url(owner, event_id):
    return owner.post(f"/events/{event_id}/microsite/preview-link")["url"]


def test_unsaved_microsite_suggests_a_slug_from_the_event_name(owner, event_id):
    microsite = owner.get(f"/events/{event_id}/microsite")

    assert microsite["url"] == "https://tarhab.example/e/riyadh-fintech-summit"
    assert (microsite["id"], microsite["published"]) == (None, False)


@pytest.mark.parametrize("name", ["Gala", "زفاف آل قحطاني", "x" * 100])
def test_suggested_slug_can_always_be_saved(owner, event_id, name):
    save_microsite(owner, event_id, slug="gala")
    second_id = create_event(owner, name=name)["id"]
    slug = owner.get(f"/events/{second_id}/microsite")["slug"]

    assert send_microsite(owner, second_id, slug=slug).status_code == 200


@pytest.mark.parametrize(("published", "expected_status"), [(True, "published"), (False, "draft")])
def test_publishing_the_microsite_publishes_the_event(owner, event_id, published, expected_status):
    save_microsite(owner, event_id, published=published)

    assert owner.get(f"/events/{event_id}")["status"] == expected_status


def test_omitted_fields_keep_their_values(owner, event_id):
    saved = save_microsite(owner, event_id, language="ar")

    changed = owner.put(f"/events/{event_id}/microsite", {"slug": "gala", "published": False})

    assert (changed["description"], changed["language"]) == (saved["description"], "ar")


@pytest.mark.parametrize("slug", ["ab", "a" * 41, "Gala", "a b c", "حفل", "a/b/c"])
def test_malformed_slug_is_refused(owner, event_id, slug):
    assert list(send_microsite(owner, event_id, slug=slug).json["fieldErrors"]) == ["slug"]


def test_one_of_two_workspaces_that_race_for_a_slug_gets_slug_in_use(owner, other_owner):
    responses = run_concurrently(
        [
            partial(send_microsite, api, create_event(api)["id"], slug="gala")
            for api in (owner, other_owner)
        ]
    )

    [refusal] = [response for response in responses if response.status_code != 200]
    assert (refusal.status_code, refusal.json["fieldErrors"]) == (409, {"slug": "Slug in use"})


def test_slug_is_available_only_to_the_event_that_holds_it(owner, other_owner, event_id):
    save_microsite(owner, event_id, slug="gala")
    path = "/events/{}/microsite/slug-availability"

    assert owner.get(path.format(event_id), slug="gala")["available"]
    assert not other_owner.get(path.format(create_event(other_owner)["id"]), slug="gala")[
        "available"
    ]


def test_logo_can_be_set_before_the_first_save(owner, event_id):
    logo = create_media(owner, purpose="logo")

    microsite = owner.patch(f"/events/{event_id}/microsite", {"logoId": logo["id"]})

    assert (microsite["logoUrl"], microsite["published"]) == (logo["url"], False)


def test_receipt_cannot_be_a_cover(owner, event_id):
    response = send_microsite(owner, event_id, coverId=create_media(owner)["id"])

    assert response.json["code"] == "image_not_public"


def test_preview_shows_the_form_before_publishing(app, owner, event_id):
    url = create_preview_url(owner, event_id)

    page = app.test_client().get(url).text

    assert owner.token not in url
    assert "Full name" in page
    assert "noindex" in page


def test_preview_takes_no_registration(app, owner, event_id):
    assert app.test_client().post(create_preview_url(owner, event_id)).status_code == 405


def test_preview_link_expires_after_an_hour(app, owner, event_id, time_machine):
    url = create_preview_url(owner, event_id)

    time_machine.move_to(get_now() + timedelta(minutes=61))

    assert app.test_client().get(url).status_code == 404
