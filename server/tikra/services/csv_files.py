"""CSV output that a spreadsheet opens as text."""

import csv
import io
import re
from collections.abc import Iterable

from tikra.models import Locale

# Without it, Excel reads a UTF-8 file in the system's code page.
BYTE_ORDER_MARK = "\N{BYTE ORDER MARK}"

# Excel splits on the list separator of the user's region.
_DELIMITERS = {Locale.EN: ",", Locale.LT: ";"}

# The position before a formula: at the start of a cell, or after a character at which a
# spreadsheet with another list separator would start one.
_FORMULA_START = re.compile(r"""(?:^|(?<=[,;\t\r\n]))(?=[\s"]*[=+\-@])""")


def format_csv_rows(rows: Iterable[Iterable[str]], *, locale: Locale) -> str:
    """Return rows as CSV lines, with an apostrophe before anything that could run as a formula."""
    output = io.StringIO()
    writer = csv.writer(output, delimiter=_DELIMITERS[locale])
    writer.writerows([_FORMULA_START.sub("'", cell) for cell in row] for row in rows)
    return output.getvalue()
