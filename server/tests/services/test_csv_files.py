import csv
import io

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tikra.models import Locale
from tikra.services.csv_files import format_csv_rows


@pytest.mark.parametrize("locale", Locale)
@pytest.mark.parametrize("reader_delimiter", [",", ";", "\t"])
@given(row=st.lists(st.text('=+-@,;"\t\r\n a', max_size=8), max_size=3))
def test_no_cell_starts_formula_with_any_list_separator(locale, reader_delimiter, row):
    text = format_csv_rows([row], locale=locale)

    rows = csv.reader(io.StringIO(text, newline=""), delimiter=reader_delimiter)
    first_characters = {cell.lstrip()[:1] for cells in rows for cell in cells}
    assert first_characters.isdisjoint("=+-@")


def test_ordinary_text_is_unchanged():
    row = ["Siurbimas, 10 minučių", "C-100482", "ona@example.com", '24" wheel', ""]

    assert list(csv.reader([format_csv_rows([row], locale=Locale.EN)])) == [row]
