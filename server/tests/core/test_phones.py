import pytest

from tarhab.core.phones import parse_phone


@pytest.mark.parametrize(
    "text",
    [
        "٠٥٥٠٠٠٠١٢٣",
        "055 000 0123",
        "966550000123",
        "00966550000123",
        "\u202a+966 55-000-0123\u202c",
    ],
)
def test_each_way_to_write_a_saudi_number_gives_e164(text):
    assert parse_phone(text, "SA") == "+966550000123"


@pytest.mark.parametrize("text", ["055", "9.66550E+11", "call me", "+0000000000"])
def test_an_invalid_number_gives_none(text):
    assert parse_phone(text, "SA") is None
