import csv
from io import StringIO

import pytest

from tarhab.core.background import run_job
from tarhab.core.clock import get_now
from tarhab.deletion.export import build_pending_exports
from tarhab.deletion.jobs import purge_deleted_workspaces
from tarhab.deletion.tables import (
    EXPORTED_TABLES,
    INTERNAL_TABLES,
    RETAINED_TABLES,
    list_workspace_tables,
)
from tests.contacts.factories import create_contact
from tests.deletion.factories import download_export, purge_after, request_export_url
from tests.deletion.inspection import read_all_rows, read_workspace_rows
from tests.media.factories import create_media
from tests.support.api import Api
from tests.support.records import create_every_record


@pytest.fixture
def workspace_id(owner):
    return owner.get("/workspace")["id"]


def test_every_workspace_table_is_either_exported_or_internal(app):
    with app.app_context():
        names = [table.name for table in list_workspace_tables()]

    assert sorted(names) == sorted([*EXPORTED_TABLES, *INTERNAL_TABLES])


def test_members_lose_access_at_once(owner, staff, workspace_id):
    owner.delete(f"/workspaces/{workspace_id}")

    assert staff.send("GET", "/events").json["code"] == "membership_revoked"


def test_the_owner_stays_signed_in(app, owner, workspace_id):
    token = owner.delete(f"/workspaces/{workspace_id}")["token"]

    assert Api(app, token).get("/me")["memberships"] == []


def test_a_microsite_is_unpublished_at_once(owner, anonymous, workspace_id):
    event_id = create_every_record(owner)["event_id"]
    microsite = {"slug": "gala-night", "description": {"en": "", "ar": ""}, "published": True}
    owner.put(f"/events/{event_id}/microsite", microsite)

    owner.delete(f"/workspaces/{workspace_id}")

    assert anonymous.send("GET", "/e/gala-night").status_code == 404


def test_the_export_holds_only_the_records_of_its_workspace(
    app, owner, other_owner, workspace_id, mailbox
):
    create_contact(owner, name="سارة")
    create_contact(other_owner, name="Someone else")

    content = download_export(app, owner, workspace_id, mailbox).read("contacts.csv")

    assert [row["name"] for row in csv.DictReader(StringIO(content.decode("utf-8-sig")))] == [
        "سارة"
    ]


def test_the_export_holds_the_receipts(app, owner, workspace_id, mailbox):
    receipt_id = create_media(owner)["id"]

    archive = download_export(app, owner, workspace_id, mailbox)

    assert f"receipts/{receipt_id}.jpg" in archive.namelist()


def test_a_missing_image_file_does_not_stop_the_export(app, settings, owner, workspace_id, mailbox):
    lost_id, kept_id = create_media(owner)["id"], create_media(owner)["id"]
    (settings.media_directory / workspace_id / lost_id).unlink()

    names = download_export(app, owner, workspace_id, mailbox).namelist()

    assert [name for name in names if name.startswith("receipts/")] == [f"receipts/{kept_id}.jpg"]


def test_a_failing_export_does_not_stop_another(
    app, settings, owner, other_owner, workspace_id, mailbox
):
    other_id = other_owner.get("/workspace")["id"]
    # A file in place of the workspace's directory makes the archive unwritable.
    (settings.media_directory / other_id).touch()
    other_owner.delete(f"/workspaces/{other_id}")

    assert "events.csv" in download_export(app, owner, workspace_id, mailbox).namelist()


def test_the_export_holds_no_token(app, owner, workspace_id, mailbox):
    create_every_record(owner)

    archive = download_export(app, owner, workspace_id, mailbox)

    headers = [archive.open(f"{name}.csv").readline() for name in EXPORTED_TABLES]
    assert [header for header in headers if b"token" in header] == []


def test_the_export_link_ends_with_the_purge(app, owner, workspace_id, mailbox, time_machine):
    url = request_export_url(app, owner, workspace_id, mailbox)

    purge_after(app, time_machine, days=7)

    assert Api(app).send("GET", url).status_code == 404


def test_nothing_is_purged_before_7_days(app, owner, workspace_id, time_machine):
    create_contact(owner)
    owner.delete(f"/workspaces/{workspace_id}")

    purge_after(app, time_machine, days=6, hours=23)

    assert "contacts" in read_workspace_rows(app, workspace_id)


def test_the_purge_leaves_only_the_invoices(app, settings, owner, workspace_id, time_machine):
    create_every_record(owner)
    owner.delete(f"/workspaces/{workspace_id}")
    run_job(app, build_pending_exports)

    purge_after(app, time_machine, days=7)

    assert {"invoices"} <= set(read_workspace_rows(app, workspace_id)) <= set(RETAINED_TABLES)
    assert not (settings.media_directory / workspace_id).exists()


def test_the_purge_clears_the_details_of_a_workspace_that_keeps_invoices(
    app, owner, workspace_id, time_machine
):
    create_every_record(owner)
    owner.delete(f"/workspaces/{workspace_id}")

    purge_after(app, time_machine, days=7)

    [row] = (row for row in read_all_rows(app)["workspaces"] if str(row.id) == workspace_id)
    assert (row.name, row.vat_number, row.street) == ("", None, None)


def test_the_purge_leaves_another_workspace_untouched(
    app, settings, owner, other_owner, workspace_id, time_machine
):
    media_id = create_every_record(other_owner)["media_id"]
    other_id = other_owner.get("/workspace")["id"]
    expected = read_workspace_rows(app, other_id)
    owner.delete(f"/workspaces/{workspace_id}")

    purge_after(app, time_machine, days=7)

    assert read_workspace_rows(app, other_id) == expected
    assert (settings.media_directory / other_id / media_id).exists()


def test_a_workspace_without_invoices_is_purged_entirely(app, owner, workspace_id, time_machine):
    owner.delete(f"/workspaces/{workspace_id}")

    purge_after(app, time_machine, days=7)

    assert read_all_rows(app)["workspaces"] == []


@pytest.mark.parametrize(("years", "is_retained"), [(6, True), (7, False)])
def test_invoices_are_retained_for_6_years_after_the_year_of_issue(
    app, owner, workspace_id, time_machine, years, is_retained
):
    time_machine.move_to(get_now().replace(day=10))
    create_every_record(owner)
    owner.delete(f"/workspaces/{workspace_id}")

    time_machine.move_to(get_now().replace(year=get_now().year + years))
    run_job(app, purge_deleted_workspaces)

    assert bool(read_all_rows(app)["invoices"]) == is_retained
