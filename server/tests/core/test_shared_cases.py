"""The cases in `tests/cases/`, which the app's tests run too."""

import json
from decimal import Decimal
from pathlib import Path

import pytest

from tarhab.core.money import calculate_line, sum_totals
from tarhab.core.search import normalize_search_text


def load_cases(filename):
    return json.loads((Path(__file__).parent.parent / "cases" / filename).read_text("utf-8"))


@pytest.mark.parametrize("case", load_cases("search.json"), ids=lambda case: case["normalized"])
def test_search_text_is_normalized(case):
    assert normalize_search_text(case["text"]) == case["normalized"]


@pytest.mark.parametrize("case", load_cases("line_totals.json"), ids=lambda case: case["name"])
def test_line_totals_are_calculated(case):
    totals = sum_totals(
        calculate_line(
            *(Decimal(line[key]) for key in ("qty", "unitPrice", "vatRate")), case["currency"]
        )
        for line in case["lines"]
    )

    expected = [Decimal(case[key]) for key in ("subtotal", "vatTotal", "total")]
    assert [totals.subtotal, totals.vat_total, totals.total] == expected
