from uuid import UUID

import pytest
from lxml import html

from tarhab.core.clock import get_now
from tarhab.workspaces.models import Workspace
from tests.events.factories import create_event
from tests.guests.factories import create_guest
from tests.media.factories import create_media
from tests.microsites.factories import create_published_event, save_microsite, submit_registration
from tests.registration.factories import (
    create_form_field,
    create_ticket_type,
    update_default_ticket_type,
)
from tests.support.statements import record_statements

MARKUP = '"><script>alert(1)</script>{{ 7*7 }}%(x)s'


@pytest.fixture
def event(owner):
    return create_published_event(owner)


def fetch_page(app, path):
    return html.fromstring(app.test_client().get(path).text)


def assert_closed_with(app, event, expected_text):
    page = fetch_page(app, event["path"])
    assert page.forms == []
    assert expected_text in page.text_content()


def test_first_available_ticket_type_is_selected(app, owner, event):
    update_default_ticket_type(owner, event["id"], quantity=1)
    create_guest(owner, event["id"])
    available_id = create_ticket_type(owner, event["id"])["id"]

    [form] = fetch_page(app, event["path"]).forms

    assert form.fields["ticketTypeId"] == available_id


def test_price_is_shown_with_vat(app, owner, event):
    update_default_ticket_type(owner, event["id"], price="1500")

    assert "SAR\u00a01,725.00" in fetch_page(app, event["path"]).text_content()


@pytest.mark.parametrize(
    ("end_at", "language", "expected_texts"),
    [
        ("2099-01-12T14:00Z", "en", ["Mon 12 January 2099", "8:00 AM – 5:00 PM, Riyadh time"]),
        ("2099-01-13T14:00Z", "en", ["Mon 12 – Tue 13 January 2099"]),
        ("2099-02-01T14:00Z", "en", ["Mon 12 January – Sun 1 February 2099"]),
        ("2099-01-12T14:00Z", "ar", ["الاثنين 12 يناير 2099", "8:00 ص – 5:00 م بتوقيت الرياض"]),
    ],
)
def test_schedule_is_in_the_event_time_zone(app, owner, end_at, language, expected_texts):
    event = create_published_event(owner, startAt="2099-01-12T05:00Z", endAt=end_at)

    text = fetch_page(app, f"{event['path']}?lang={language}").text_content()

    assert [expected for expected in expected_texts if expected not in text] == []


@pytest.mark.parametrize(
    ("query", "expected"), [("", "rtl"), ("?lang=en", "ltr"), ("?lang=x", "rtl")]
)
def test_page_opens_in_the_microsite_language_unless_another_is_chosen(app, owner, query, expected):
    microsite = save_microsite(owner, create_event(owner)["id"], language="ar")

    assert fetch_page(app, microsite["url"] + query).get("dir") == expected


def test_missing_translation_falls_back_to_the_other_language(app, owner):
    microsite = save_microsite(owner, create_event(owner)["id"], description={"ar": "حياكم"})

    assert "حياكم" in fetch_page(app, microsite["url"]).body.text_content()


def test_page_says_when_sales_have_not_started(app, owner, event):
    update_default_ticket_type(owner, event["id"], salesStart=event["startAt"])

    assert_closed_with(app, event, "Registration isn’t open yet")


def test_page_says_when_sales_have_ended(app, owner, event):
    update_default_ticket_type(owner, event["id"], salesEnd=get_now().isoformat())

    assert_closed_with(app, event, "Registration is closed")


def test_page_says_when_the_event_is_full(app, owner):
    event = create_published_event(owner, capacity=1)
    create_ticket_type(owner, event["id"])
    create_guest(owner, event["id"])

    assert_closed_with(app, event, "The event is full")


def test_page_says_when_the_event_has_ended(app, event, time_machine):
    time_machine.move_to(event["endAt"])

    assert_closed_with(app, event, "This event has ended")


def test_page_says_when_the_event_is_cancelled(app, owner, event):
    owner.patch(f"/events/{event['id']}", {"status": "cancelled"})

    assert_closed_with(app, event, "This event was cancelled")


def test_unpublished_page_reveals_nothing(app, owner):
    save_microsite(owner, create_event(owner)["id"], slug="gala", published=False)

    responses = [app.test_client().get(f"/e/{slug}") for slug in ("gala", "unknown", "a%00b")]

    assert {response.status_code for response in responses} == {404}
    assert len({response.text for response in responses}) == 1


def test_deleted_workspace_serves_no_page(app, owner, event):
    workspace_id = UUID(owner.get("/workspace")["id"])
    with owner.open_session() as session:
        session.get_one(Workspace, workspace_id).deleted_at = get_now()

    assert app.test_client().get(event["path"]).status_code == 404


def test_link_preview_names_the_event_and_its_cover(app, owner):
    cover = create_media(owner, purpose="cover")
    microsite = save_microsite(owner, create_event(owner)["id"], coverId=cover["id"])

    tags = fetch_page(app, microsite["url"]).xpath("//meta[@property]")

    preview = {tag.get("property"): tag.get("content") for tag in tags}
    assert (preview["og:title"], preview["og:image"]) == ("Riyadh Fintech Summit", cover["url"])
    assert "Al Nakheel Hall" in preview["og:description"]


def test_markup_and_template_syntax_stay_text(app, owner):
    owner.patch("/workspace", {"name": MARKUP})
    event_id = create_event(owner, name=MARKUP, venue=MARKUP)["id"]
    microsite = save_microsite(owner, event_id, description={"en": f"{MARKUP}\nSecond line"})
    create_ticket_type(owner, event_id, name=MARKUP)
    create_form_field(owner, event_id, label={"en": MARKUP}, kind="select", options=[MARKUP])
    answer_name = f"answers.{create_form_field(owner, event_id)['id']}"

    response = submit_registration(app, microsite["url"], MARKUP, "x", **{answer_name: MARKUP})

    page = html.fromstring(response.text)
    assert page.xpath("//script") == []
    assert page.body.text_content().count(MARKUP) == 7
    assert page.forms[0].fields["name"] == page.forms[0].fields[answer_name] == MARKUP


def test_page_allows_no_script_and_no_other_host(app, event):
    policy = app.test_client().get(event["path"]).headers["Content-Security-Policy"]

    sources = {source for rule in policy.split("; ") for source in rule.split()[1:]}
    assert policy.startswith("default-src 'none'")
    assert sources == {"'none'", "'self'", "https://tarhab.example"}


def test_page_with_fifty_fields_weighs_under_150_kb_with_its_stylesheet(app, owner, event):
    for _index in range(50):
        create_form_field(owner, event["id"], kind="select", options=["Lamb", "Fish"])

    sizes = [len(app.test_client().get(path).data) for path in (event["path"], "/static/pages.css")]

    assert sum(sizes) < 150_000


def test_page_runs_three_statements(app, owner, event):
    create_ticket_type(owner, event["id"], price="10")
    create_form_field(owner, event["id"])

    with record_statements(app) as statements:
        fetch_page(app, event["path"])

    assert len(statements) == 3
