import pytest
from icalendar import Calendar
from lxml import html

from tarhab.guests.models import Guest
from tests.microsites.factories import create_published_event, register_guest, save_microsite

MARKUP = '"><script>alert(1)</script>{{ 7*7 }}'


@pytest.fixture
def event(owner):
    return create_published_event(
        owner, startAt="2099-03-01T09:00+03:00", endAt="2099-03-01T14:00Z"
    )


@pytest.fixture
def ticket_path(app, event):
    return register_guest(app, event["path"])


@pytest.fixture
def client(app):
    return app.test_client()


def load_guest(owner):
    with owner.open_session() as session:
        return session.query(Guest).one()


def test_qr_token_does_not_open_the_ticket(client, owner, ticket_path):
    assert client.get(ticket_path).status_code == 200
    assert client.get(f"/t/{load_guest(owner).qr_token}").status_code == 404


def test_ticket_opens_after_unpublishing(client, owner, event, ticket_path):
    save_microsite(owner, event["id"], published=False)

    assert "Layla Nasser" in client.get(ticket_path).text


def test_ticket_opens_in_the_language_of_the_registration(app, client, event):
    ticket_path = register_guest(app, f"{event['path']}?lang=ar")

    assert "تم تسجيلك" in client.get(ticket_path).text


def test_cancelled_ticket_has_no_qr_code(client, ticket_path):
    page = client.post(f"{ticket_path}/cancel", follow_redirects=True).text

    assert "Registration cancelled" in page
    assert "qr.png" not in page
    assert client.get(f"{ticket_path}/qr.png").status_code == 404


def test_ticket_cannot_be_cancelled_after_the_event(client, event, ticket_path, time_machine):
    time_machine.move_to(event["endAt"])

    assert client.post(f"{ticket_path}/cancel").status_code == 409


def test_following_the_links_of_a_ticket_changes_nothing(client, owner, ticket_path):
    statuses = [client.get(f"{ticket_path}/{page}").status_code for page in ("cancel", "opt-out")]

    guest = load_guest(owner)
    assert statuses == [200, 200]
    assert (guest.status, guest.opted_out_at) == ("registered", None)


def test_one_click_opt_out_is_recorded_without_a_redirect(client, owner, ticket_path):
    response = client.post(f"{ticket_path}/opt-out", data={"List-Unsubscribe": "One-Click"})

    assert response.status_code == 200
    assert load_guest(owner).opted_out_at is not None


def test_guest_can_opt_in_again(client, owner, ticket_path):
    client.post(f"{ticket_path}/opt-out")

    client.post(f"{ticket_path}/opt-in")

    assert load_guest(owner).opted_out_at is None


def test_markup_in_names_stays_text(app, client, owner):
    ticket_path = register_guest(app, create_published_event(owner, name=MARKUP)["path"], MARKUP)

    page = html.fromstring(client.get(ticket_path).text)

    assert page.xpath("//script") == []
    assert page.body.text_content().count(MARKUP) == 2


def test_calendar_file_has_the_event_times_in_utc(client, ticket_path):
    content = client.get(f"{ticket_path}/event.ics").data

    assert b"\r\nDTSTART:20990301T060000Z\r\nDTEND:20990301T140000Z\r\n" in content


def test_separators_and_line_breaks_stay_text_in_the_calendar_file(app, client, owner):
    name = "حفل، العشاء; " * 6 + "A,B\\C\r\nEND:VEVENT\r\nBEGIN:VEVENT"
    owner.patch("/workspace", {"name": 'Sadu";ROLE=CHAIR:x'})
    ticket_path = register_guest(app, create_published_event(owner, name=name)["path"])

    content = client.get(f"{ticket_path}/event.ics").data

    [entry] = Calendar.from_ical(content).walk("VEVENT")
    assert entry["summary"] == " ".join(name.split())
    assert list(entry["organizer"].params) == ["CN"]
    assert max(map(len, content.split(b"\r\n"))) <= 75
