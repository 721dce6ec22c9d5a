"""Updates each package's `ar.po` from its source: `python -m dev.translations [package ...]`."""

import sys
from pathlib import Path

from babel.messages.catalog import Catalog
from babel.messages.extract import extract_from_dir
from babel.messages.pofile import read_po, write_po

from dev.settings import SERVER_DIRECTORY

_SOURCE_DIRECTORY = SERVER_DIRECTORY / "tarhab"
_EXTRACTORS = [("**.py", "python"), ("**.html", "jinja2"), ("**.txt", "jinja2")]
_JINJA_OPTIONS = {"**": {"silent": "false"}}


def list_packages() -> list[str]:
    return sorted(path.parent.name for path in _SOURCE_DIRECTORY.glob("*/__init__.py"))


def build_catalog(package: str) -> Catalog:
    """Return the messages of `package` and its templates, with the translations stored so far."""
    stored = _read_catalog(_get_catalog_path(package))
    catalog = Catalog(locale="ar", fuzzy=False, header_comment="")
    for directory in (_SOURCE_DIRECTORY / package, _SOURCE_DIRECTORY / "templates" / package):
        for _path, _line, message_id, _comments, context in extract_from_dir(
            directory, _EXTRACTORS, _JINJA_OPTIONS
        ):
            translated = stored.get(message_id, context)
            catalog.add(message_id, translated.string if translated else None, context=context)
    return catalog


def write_catalog(package: str) -> None:
    catalog = build_catalog(package)
    if len(catalog):
        with _get_catalog_path(package).open("wb") as target:
            write_po(target, catalog, width=0, omit_header=True, sort_output=True)


def _get_catalog_path(package: str) -> Path:
    return _SOURCE_DIRECTORY / package / "ar.po"


def _read_catalog(path: Path) -> Catalog:
    if not path.exists():
        return Catalog(locale="ar")
    with path.open("rb") as source:
        return read_po(source, locale="ar")


if __name__ == "__main__":
    for name in sys.argv[1:] or list_packages():
        write_catalog(name)
