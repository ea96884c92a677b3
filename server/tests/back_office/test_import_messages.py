import pytest

from tikra.back_office.import_messages import ImportMessages
from tikra.i18n import Translator
from tikra.models import Locale, RowErrorKind
from tikra.services.imports.errors import FileErrorKind

ENGLISH = ImportMessages(Translator(Locale.EN))
LITHUANIAN = ImportMessages(Translator(Locale.LT))


@pytest.mark.parametrize("kind", FileErrorKind)
def test_file_error_has_message_in_each_language(kind):
    assert ENGLISH.describe_file_error(kind) != LITHUANIAN.describe_file_error(kind)


@pytest.mark.parametrize("kind", RowErrorKind)
def test_row_error_has_cause_and_advice_in_each_language(kind):
    assert ENGLISH.describe_cause(kind) != LITHUANIAN.describe_cause(kind)
    assert ENGLISH.get_advice(kind) != LITHUANIAN.get_advice(kind)
