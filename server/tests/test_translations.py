import re

import pytest

from dev.translations import build_catalog, list_packages

ARABIC_PLURAL_FORM_COUNT = 6


def list_translations(message):
    if message.pluralizable:
        return [*message.string, *[""] * (ARABIC_PLURAL_FORM_COUNT - len(message.string))]
    return [message.string]


def find_placeholders(text):
    return set(re.findall(r"%\((\w+)\)", text))


@pytest.mark.parametrize("package", list_packages())
def test_every_message_has_an_arabic_translation(package):
    messages = [message for message in build_catalog(package) if message.id]

    assert [message.id for message in messages if not all(list_translations(message))] == []


@pytest.mark.parametrize("package", list_packages())
def test_no_translation_uses_an_unknown_placeholder(package):
    messages = [message for message in build_catalog(package) if message.id]

    assert [
        message.id
        for message in messages
        if find_placeholders(str(message.string)) - find_placeholders(str(message.id))
    ] == []
