import re
from datetime import datetime

import pytest
from babel.messages.extract import DEFAULT_KEYWORDS, extract_from_dir
from babel.messages.pofile import read_po

from dev.settings import SERVER_DIRECTORY
from tikra.back_office.form_errors import VIOLATION_MESSAGES
from tikra.errors import Violation
from tikra.i18n import LITHUANIAN_PO_PATH, Translator
from tikra.models import Locale

EXTRACTION_METHODS = [("**.py", "python"), ("**/templates/**", "jinja2.ext:babel_extract")]


@pytest.fixture(scope="module")
def source_keys():
    extracted = extract_from_dir(
        SERVER_DIRECTORY / "tikra",
        EXTRACTION_METHODS,
        keywords=DEFAULT_KEYWORDS | {"gettext_noop": None},
    )
    return {(context, message_id) for _, _, message_id, _, context in extracted}


@pytest.fixture(scope="module")
def messages():
    catalogue = read_po(LITHUANIAN_PO_PATH.read_bytes().splitlines())
    return [message for message in catalogue if message.id]


def list_forms(text_or_plural_forms):
    is_singular = isinstance(text_or_plural_forms, str)
    return [text_or_plural_forms] if is_singular else list(text_or_plural_forms)


def has_same_placeholders(message):
    texts = list_forms(message.id) + list_forms(message.string)
    return len({frozenset(re.findall(r"%(?:\(\w+\))?.?", text)) for text in texts}) == 1


def test_every_message_has_lithuanian_translation(source_keys, messages):
    translated_keys = {
        (message.context, message.id)
        for message in messages
        if all(list_forms(message.string)) and not message.fuzzy
    }

    assert source_keys - translated_keys == set()


def test_catalogue_has_no_stale_entry(source_keys, messages):
    assert {(message.context, message.id) for message in messages} - source_keys == set()


def test_translations_keep_placeholders(messages):
    assert [message.id for message in messages if not has_same_placeholders(message)] == []


def test_every_violation_has_message():
    assert set(VIOLATION_MESSAGES) == set(Violation)


@pytest.mark.parametrize(
    ("count", "expected_text"),
    [(1, "1 kartas"), (2, "2 kartai"), (10, "10 kartų"), (11, "11 kartų"), (21, "21 kartas")],
)
def test_lithuanian_plural_form_follows_count(count, expected_text):
    assert Translator(Locale.LT).ngettext("%(num)s use", "%(num)s uses", count) == expected_text


@pytest.mark.parametrize(
    ("locale", "instant", "expected_text"),
    [
        (Locale.EN, "2027-01-08T22:05Z", "Today 00:05"),
        (Locale.EN, "2027-01-07T15:44Z", "7 Jan 17:44"),
        (Locale.EN, "2026-07-01T15:44Z", "1 Jul 2026 18:44"),
        (Locale.LT, "2027-01-07T15:44Z", "saus. 7 d. 17:44"),
        (Locale.LT, "2026-07-01T15:44Z", "2026-07-01 18:44"),
    ],
)
def test_timestamp_is_local_and_relative_to_now(locale, instant, expected_text):
    now = datetime.fromisoformat("2027-01-09T12:00Z")
    translator = Translator(locale, "Europe/Vilnius")

    assert translator.format_timestamp(datetime.fromisoformat(instant), now) == expected_text
