"""Server text in Arabic and English. Each package keeps its Arabic catalog in `ar.po`."""

from enum import StrEnum
from functools import cache
from io import BytesIO
from pathlib import Path

from babel.messages.mofile import write_mo
from babel.messages.pofile import read_po
from babel.support import NullTranslations, Translations
from flask import Flask, has_request_context, request
from flask_babel import Babel, Domain, get_locale

_PACKAGE_DIRECTORY = Path(__file__).parent.parent


class Language(StrEnum):
    ENGLISH = "en"
    ARABIC = "ar"


def get_language() -> Language:
    """Return the request's language, or the one set by `flask_babel.force_locale`."""
    return Language(get_locale().language)


def register_translations(app: Flask) -> None:
    _CatalogBabel(app, locale_selector=_select_language)


def _select_language() -> str:
    if not has_request_context():
        return Language.ENGLISH
    return request.accept_languages.best_match(list(Language), default=Language.ENGLISH)


@cache
def _load_translations(language: str) -> NullTranslations:
    """Compile the catalogs in memory, so that no build step can leave them stale or missing."""
    merged = Translations()
    for path in sorted(_PACKAGE_DIRECTORY.glob(f"*/{language}.po")):
        compiled = BytesIO()
        with path.open("rb") as source:
            write_mo(compiled, read_po(source, locale=language))
        compiled.seek(0)
        translations = Translations(compiled)
        merged.merge(translations)
        merged.plural = translations.plural
    return merged


class _CatalogDomain(Domain):
    def get_translations(self) -> NullTranslations:
        locale = get_locale()
        return _load_translations(locale.language if locale else Language.ENGLISH)


class _CatalogBabel(Babel):
    domain_instance = _CatalogDomain()
