import codecs
import csv

import pytest

from tarhab.reports.exports import ReportName
from tests.events.factories import create_event
from tests.expenses.factories import create_expense
from tests.invoices.factories import create_invoice, create_payment


def export_report(api, report, language="en", **query):
    query = {"report": report, "from": "2027-03-01", "to": "2027-03-31", **query}
    headers = {"Accept-Language": language}
    return api.send("GET", "/reports/export", query_string=query, headers=headers).data


@pytest.mark.parametrize("report", list(ReportName))
def test_every_report_has_rows_as_wide_as_its_header(owner, report):
    create_payment(owner, create_invoice(owner), "100")

    rows = csv.reader(export_report(owner, report).decode("utf-8-sig").splitlines())

    assert len({len(row) for row in rows}) == 1


def test_an_arabic_file_starts_with_a_byte_order_mark_and_arabic_headers(owner):
    assert export_report(owner, "team", "ar").startswith(codecs.BOM_UTF8 + '"العضو",'.encode())


def test_a_negative_amount_stays_a_number(owner):
    create_expense(owner, amount="500", vatAmount="75")

    assert export_report(owner, "cash").endswith(b'"2027-03",0.00,575.00,-575.00\r\n')


def test_an_event_name_never_runs_as_a_formula(owner):
    event = create_event(owner, name="=1+1")
    create_payment(owner, create_invoice(owner, eventId=event["id"]), "100")

    assert b'"\'=1+1",100.00' in export_report(owner, "revenue")


def test_semicolons_can_be_chosen(owner):
    assert b'"Member";"Tasks completed"' in export_report(owner, "team", separator=";")
