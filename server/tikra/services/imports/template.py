"""The empty workbook that administrators fill in."""

import io

from openpyxl import Workbook
from openpyxl.styles import Font
from openpyxl.styles.numbers import FORMAT_DATE_YYYYMMDD2, FORMAT_NUMBER, FORMAT_TEXT
from openpyxl.utils import get_column_letter

from tikra.models import ImportColumn, Locale
from tikra.services.imports.header import COLUMN_TITLES

_COLUMN_WIDTH = 24
# The other columns are text, which keeps leading zeros and every digit of a long code.
_NUMBER_FORMATS = {
    ImportColumn.USES: FORMAT_NUMBER,
    ImportColumn.VALID_FROM: FORMAT_DATE_YYYYMMDD2,
    ImportColumn.VALID_UNTIL: FORMAT_DATE_YYYYMMDD2,
}


def build_template(locale: Locale) -> bytes:
    workbook = Workbook()
    sheet = workbook.worksheets[0]
    sheet.title = "Tikra"
    sheet.freeze_panes = "A2"
    for column_number, column in enumerate(ImportColumn, start=1):
        sheet.cell(1, column_number, COLUMN_TITLES[column][locale]).font = Font(bold=True)
        dimension = sheet.column_dimensions[get_column_letter(column_number)]
        dimension.width = _COLUMN_WIDTH
        dimension.number_format = _NUMBER_FORMATS.get(column, FORMAT_TEXT)
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()
