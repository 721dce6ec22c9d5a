import csv
from io import StringIO

import pytest
from hypothesis import HealthCheck, given, seed, settings
from hypothesis import strategies as st
from marshmallow import ValidationError

from tarhab.core.phones import parse_phone
from tarhab.guest_import.cells import clean_cell, parse_phone_cell
from tests.events.factories import create_event
from tests.guest_import.factories import FILES_DIRECTORY, preview_import, send_import

SAMPLES = [path.read_bytes() for path in sorted(FILES_DIRECTORY.glob("[a-z]*"))]
property_settings = settings(
    max_examples=150,
    deadline=None,
    database=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)


@pytest.mark.parametrize(
    ("cell", "expected"),
    [
        *(
            (cell, "+966550000123")
            for cell in (
                "550000123",
                "966550000123",
                "00966550000123",
                "550000123.0",
                "966,550,000,123",
                "9.66550000123E+11",
                '="0550000123"',
                "'0550000123",
                "+966 (0) 55‑000‑0123",
                "\u202a٠٥٥ ٠٠٠ ٠١٢٣\u202c",
            )
        ),
        ("971501234567", "+971501234567"),
        ("0112345678", "+966112345678"),
    ],
)
def test_a_phone_number_survives_a_spreadsheet(cell, expected):
    assert parse_phone_cell(clean_cell(cell), "SA") == expected


@seed(1)
@settings(property_settings, max_examples=1000)
@given(
    country=st.sampled_from(["SA", "AE", "KW", "EG", "GB", "US", "DE", "IT", "BR", "AR", "IN"]),
    number=st.from_regex(r"(0|\+966|966|\+44|1)?[1-9][0-9]{7,10}", fullmatch=True),
)
def test_the_mobile_fast_path_agrees_with_the_phone_library(country, number):
    expected = parse_phone(number, country) or (
        len(number) >= 11 and parse_phone(f"+{number}", country)
    )
    try:
        assert parse_phone_cell(number, country) == expected
    except ValidationError:
        assert not expected


@st.composite
def build_damaged_samples(draw):
    content = bytearray(draw(st.sampled_from(SAMPLES)))
    for _edit in range(draw(st.integers(1, 4))):
        start = draw(st.integers(0, len(content)))
        content[start : start + draw(st.integers(0, 4))] = draw(st.binary(max_size=4))
    return bytes(content)


@seed(1)
@property_settings
@given(
    content=st.binary(max_size=200)
    | build_damaged_samples()
    | st.text(max_size=200).map("Name,Email,Phone,Company,Ticket,Status\n".__add__)
)
def test_any_file_gets_a_report_or_a_named_refusal(owner, content):
    response = send_import(owner, create_event(owner)["id"], content)

    assert response.status_code == 200 or list(response.json["fieldErrors"]) == ["file"]


WORDS = [
    "نورة",
    "العتيبي",
    "علي",
    "بن",
    "عبدالله",
    "آل",
    "سعود",
    "Renée",
    "Marin,",
    "O'Brien",
    '"Zo"',
    "Al-Harbi",
    "Li",
    "Jr.",
    "Zoë;",
]


@seed(1)
@property_settings
@given(
    names=st.lists(
        st.lists(st.sampled_from(WORDS), min_size=1, max_size=4).map(" ".join),
        min_size=1,
        max_size=8,
    ),
    header=st.sampled_from([["Name", "Phone"], ["الاسم", "رقم الجوال"]]),
    encoding=st.sampled_from(["utf-8", "utf-8-sig", "utf-16", "cp1256"]),
    delimiter=st.sampled_from(",;\t"),
    line_terminator=st.sampled_from(["\n", "\r\n", "\r"]),
    title_rows=st.sampled_from([[], [["Guest list, final"], []]]),
)
def test_names_survive_every_way_of_saving(
    owner, event_id, names, header, encoding, delimiter, line_terminator, title_rows
):
    buffer = StringIO()
    writer = csv.writer(buffer, delimiter=delimiter, lineterminator=line_terminator)
    writer.writerows([*title_rows, header, *([name, "0550000123"] for name in names)])

    report = preview_import(owner, event_id, buffer.getvalue().encode(encoding))

    assert [row["name"] for row in report["rows"]] == names
