"""A file as people save it gives the same guests as a clean one, or an error with the cause."""

from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from tests.events.factories import create_event
from tests.guest_import.factories import (
    FILES_DIRECTORY,
    build_workbook,
    import_guests,
    preview_import,
    send_import,
)
from tests.guests.factories import list_guests
from tests.support.api import create_owner

NOURA = ("نورة العتيبي", "noura@example.com", "+966550000123")
SAMPLE_GUESTS = {
    NOURA,
    ("Marin, Renée", "renee@example.com", None),
    ("علي حسن", None, "+966550000456"),
}


def read_guests(api, event_id, content, **options):
    import_guests(api, event_id, content, **options)
    return {(row["name"], row["email"], row["phone"]) for row in list_guests(api, event_id)}


@pytest.mark.parametrize(
    "filename",
    [
        "valid.csv",
        "excel-arabic-windows.csv",
        "excel-unicode-text.txt",
        "numeric-phones.xlsx",
        "title-and-empty-rows.csv",
    ],
)
def test_each_saved_form_gives_the_same_guests(owner, event_id, filename):
    assert read_guests(owner, event_id, (FILES_DIRECTORY / filename).read_bytes()) == SAMPLE_GUESTS


def test_a_bom_a_padded_header_and_a_blank_last_line_give_one_trimmed_guest(owner, event_id):
    content = "\ufeffName , Email \r\n Layla Nasser , layla@example.com \r\n\r\n"

    assert read_guests(owner, event_id, content) == {("Layla Nasser", "layla@example.com", None)}


def test_windows_1256_with_semicolons_gives_the_exact_name(owner, event_id):
    content = "الاسم;الجوال\r\nنورة العتيبي;\r\n".encode("cp1256")

    assert read_guests(owner, event_id, content) == {("نورة العتيبي", None, None)}


def test_the_code_page_follows_the_workspaces_country(app):
    owner = create_owner(app, country="DE", currency="EUR")
    content = "Name;Email\r\nJörg Müller;\r\n".encode("cp1252")

    assert read_guests(owner, create_event(owner)["id"], content) == {("Jörg Müller", None, None)}


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(
            "First Name,Middle Name,Last Name,E-mail 1 - Label,E-mail 1 - Value,Phone 1 - Value\n"
            "نورة,,العتيبي,Home,noura@example.com ::: old@example.com,055 000 0123 ::: 0110000000",
            id="google-contacts",
        ),
        pytest.param(
            "Order ID,Buyer email,Attendee first name,Attendee last name,Attendee email,"
            "Phone number,Ticket type\n"
            "1,buyer@example.com,نورة,العتيبي,noura@example.com,0550000123,General Admission",
            id="eventbrite",
        ),
        pytest.param(
            "Order #,First Name,Last Name,Email,Attendee Status,Cell Phone\n"
            "1,نورة,العتيبي,noura@example.com,Attending,0550000123\n"
            "2,Omar,Saleh,Info Requested,Not Attending,",
            id="eventbrite-older",
        ),
        pytest.param(
            "guest_id,name,first_name,last_name,email,phone_number,approval_status\n"
            "g1,نورة العتيبي,نورة,العتيبي,noura@example.com,+966550000123,approved\n"
            "g2,Omar Saleh,Omar,Saleh,omar@example.com,,invited",
            id="luma",
        ),
        pytest.param(
            "Order code;Status;Email;Phone number;Attendee name;Attendee email\n"
            "A1;paid;buyer@example.com;'+966550000123;نورة العتيبي;noura@example.com",
            id="pretix",
        ),
        pytest.param(
            "م,اسم المشارك,البريد الإلكتروني,رقم الهاتف,الحالة\n"
            "1,نورة العتيبي,noura@example.com,0550000123,مدعو",
            id="arabic-headers",
        ),
        pytest.param(
            "Name / الاسم,Email (optional),Mobile رقم الجوال\n"
            "نورة العتيبي,Noura <noura@example.com>,0550000123",
            id="annotated-headers",
        ),
        pytest.param(
            "sep=;\nGuests, final, v2\nName;Email;Phone\nنورة العتيبي;noura@example.com;550000123\n"
            "Name;Email;Phone\nTotal;1;",
            id="title-repeated-header-and-total",
        ),
    ],
)
def test_other_programs_exports_are_recognized(owner, event_id, content):
    assert read_guests(owner, event_id, content) == {NOURA}


def test_a_list_of_names_alone_keeps_a_comma_inside_a_name(owner, event_id):
    guests = read_guests(owner, event_id, 'Name\nMarin, Renée\n"Saleh, Omar"\n')

    assert {name for name, _email, _phone in guests} == {"Marin, Renée", "Saleh, Omar"}


def test_neither_a_title_nor_a_value_that_reads_like_a_header_is_the_header(owner, event_id):
    content = "Guests,,\nName,Role,\nHuda,Speaker,\nOmar,Guest,late\n"

    assert read_guests(owner, event_id, content) == {("Huda", None, None), ("Omar", None, None)}


def test_the_first_sheet_with_guests_is_read_and_the_others_are_named(owner, event_id):
    content = build_workbook(
        Empty=[], Notes=[["Call the venue"]], Women=[["Name"], ["Huda"]], Men=[["Name"], ["Omar"]]
    )

    report = preview_import(owner, event_id, content)

    assert (report["sheet"], report["sheets"]) == ("Women", ["Notes", "Women", "Men"])


def test_another_sheet_can_be_chosen(owner, event_id):
    content = build_workbook(Women=[["Name"], ["Huda"]], Men=[["Name"], ["Omar"]])

    assert read_guests(owner, event_id, content, sheet="Men") == {("Omar", None, None)}


def build_archive(parts):
    buffer = BytesIO()
    with ZipFile(buffer, "w", ZIP_DEFLATED) as archive:
        for name, content in parts.items():
            archive.writestr(name, content)
    return buffer.getvalue()


def replace_sheet(rows_xml):
    archive = ZipFile(BytesIO(build_workbook(Guests=[["Name"]])))
    sheet = (
        '<worksheet xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main">'
        f"<sheetData>{rows_xml}</sheetData></worksheet>"
    )
    parts = {name: archive.read(name) for name in archive.namelist()}
    return build_archive({**parts, "xl/worksheets/sheet1.xml": sheet})


REFUSED_FILES = {
    "empty": (lambda: b"", "empty_file", "empty"),
    "blank-rows": (lambda: ",,\n,,\n", "empty_file", "empty"),
    "header-only": (lambda: "Name,Email\n", "no_rows", "no guests"),
    "price-list": (lambda: "Item,Price\nChair,20", "name_column_missing", "No column of names"),
    "pdf": (lambda: b"%PDF-1.7 Name", "unsupported_file", "isn’t a spreadsheet"),
    "xls": (lambda: b"\xd0\xcf\x11\xe0" + bytes(100), "unsupported_file", ".xls"),
    "docx": (lambda: build_archive({"word/document.xml": "<a/>"}), "unsupported_file", "Excel"),
    "truncated": (lambda: build_workbook(Guests=[["Name"]])[:900], "unsupported_file", "damaged"),
    "unclosed-quote": (lambda: 'Name,Email\n"Omar,\nHuda,\n', "malformed_file", "Row 2"),
    "too-many-rows": (lambda: "Name\n" + "Omar\n" * 100_001, "too_many_rows", "100,000 rows"),
    "too-many-columns": (lambda: "Name" + ",x" * 200, "too_large", "200 columns"),
    "zip-bomb": (lambda: replace_sheet("<row/>" * 2_000_000), "too_large", "too much"),
    "huge-row-number": (lambda: replace_sheet('<row r="2000000000"/>'), "too_large", "too much"),
    "over-20-mb": (lambda: bytes(21 * 1024 * 1024), "too_large", "20 MB"),
}


@pytest.mark.parametrize("kind", REFUSED_FILES)
def test_a_file_that_is_not_a_guest_list_gets_the_cause(owner, event_id, kind):
    build_content, code, cause = REFUSED_FILES[kind]

    error = send_import(owner, event_id, build_content()).json

    assert error["code"] == code
    assert cause in error["message"]
