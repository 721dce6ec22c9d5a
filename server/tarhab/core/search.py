"""Text search. `src/utils/search.ts` is the app's copy of `normalize_search_text`."""

import unicodedata
from functools import cache

from sqlalchemy import ColumnElement, Index, SQLColumnExpression, and_, true

from tarhab.core.digits import convert_to_ascii_digits
from tarhab.core.phones import get_national_digits

_EQUIVALENT_LETTERS = {"ٱ": "ا", "ى": "ي", "ة": "ه", "ß": "ss", "ø": "o", "ł": "l", "ı": "i"}
_IGNORED_CHARACTERS = "ـ'’"


def normalize_search_text(text: str) -> str:
    """Fold case, accents, Arabic diacritics and letter variants; punctuation becomes a space."""
    decomposed = unicodedata.normalize("NFKD", text).lower()
    return " ".join("".join(map(_fold_character, decomposed)).split())


@cache
def _fold_character(character: str) -> str:
    category = unicodedata.category(character)
    if character in _IGNORED_CHARACTERS or category.startswith("M") or category == "Cf":
        return ""
    if not category.startswith(("L", "N")):
        return " "
    return _EQUIVALENT_LETTERS.get(character, convert_to_ascii_digits(character))


def build_search_text(*texts: str | None, phone: str | None = None) -> str:
    """Return the value of a `search_text` column. `phone` is found in both dialing forms."""
    phone_forms = [f"00{phone[1:]}", f"0{get_national_digits(phone)}"] if phone else []
    return normalize_search_text(" ".join(filter(None, [*texts, *phone_forms])))


def build_search_filter(column: SQLColumnExpression[str], query: str) -> ColumnElement[bool]:
    """Match rows whose `column` contains every word of `query`, in any order."""
    words = normalize_search_text(query).split()
    return and_(true(), *(column.contains(word) for word in words))


def build_search_index(table: str) -> Index:
    return Index(
        f"ix_{table}_search_text",
        "search_text",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
