"""The message for each way in which an import can refuse a file or a row."""

from collections.abc import Sequence
from datetime import date
from typing import NamedTuple

from tikra.i18n import Translator
from tikra.i18n import gettext_noop as _
from tikra.models import ImportColumn, PurchaseImportError, RowErrorKind
from tikra.services.code_format import CODE_MAX_LENGTH, CODE_MIN_LENGTH
from tikra.services.imports.errors import FileErrorKind
from tikra.services.imports.header import COLUMN_TITLES
from tikra.services.imports.limits import MAX_FILE_BYTES, MAX_ROW_COUNT, MEGABYTE
from tikra.services.input_fields import MAX_USE_COUNT


class RowErrorMessages(NamedTuple):
    cause: str
    advice: str
    # Replaces cause for an error that has a conflicting value.
    conflict: str | None = None


_FILE_ERROR_MESSAGES = {
    FileErrorKind.TOO_LARGE: _(
        "This file is larger than %(max_megabytes)s MB. Split it and upload each part."
    ),
    FileErrorKind.EXPANDS_TOO_MUCH: _(
        "This workbook is too large once opened. Copy only the purchases into a new workbook, "
        "or save them as CSV."
    ),
    FileErrorKind.TOO_MANY_ROWS: _(
        "This file has more than %(max_row_count)s rows. Split it and upload each part."
    ),
    FileErrorKind.UNSUPPORTED_TYPE: _(
        "This type of file cannot be imported. Save it as CSV or XLSX."
    ),
    FileErrorKind.LEGACY_OR_ENCRYPTED_WORKBOOK: _(
        "This is an old Excel file (XLS) or it has a password. Save it as XLSX without a password."
    ),
    FileErrorKind.UNREADABLE_WORKBOOK: _(
        "This workbook is damaged or is not an XLSX file. Open it and save it as XLSX again."
    ),
    FileErrorKind.UNCALCULATED_FORMULAS: _(
        "The formulas in this workbook have no results yet. Open it in a spreadsheet and save it."
    ),
    FileErrorKind.UNKNOWN_ENCODING: _(
        "The text in this file cannot be read. Save it as “CSV UTF-8” or XLSX."
    ),
    FileErrorKind.MISSING_COLUMNS: _(
        "Columns missing from the header row: %(columns)s. Name them as in the template."
    ),
    FileErrorKind.DUPLICATE_COLUMN: _("The header row repeats %(columns)s. Keep one of each."),
    FileErrorKind.SEVERAL_SHEETS: _(
        "More than one sheet has purchases. Put them on one sheet, or upload a file for each."
    ),
    FileErrorKind.NO_ROWS: _("This file has no purchases. Add a row for each under the header."),
    FileErrorKind.UPLOAD_EXPIRED: _(
        "Nothing was imported, because the upload is no longer stored. Upload the file again."
    ),
    FileErrorKind.CONCURRENT_CHANGES: _(
        "Nothing was imported, because the same customers or purchases were being added "
        "elsewhere. Try again."
    ),
}

_ROW_ERROR_MESSAGES = {
    RowErrorKind.UNBALANCED_QUOTES: RowErrorMessages(
        _("A quotation mark is unclosed or misplaced"),
        _("Remove the stray quotation mark, or save the file again from a spreadsheet."),
    ),
    RowErrorKind.TOO_MANY_CELLS: RowErrorMessages(
        _("More values than the header has columns"),
        _("Put quotation marks around a value that contains a comma or a semicolon."),
    ),
    RowErrorKind.MISSING_VALUE: RowErrorMessages(
        _("A required value is missing"),
        _("Fill in the cell, or delete the row if it is a total or a note."),
    ),
    RowErrorKind.INVALID_TEXT: RowErrorMessages(
        _("The ID is too long or has hidden characters"),
        _("Use at most 120 characters, without line breaks or tabs."),
    ),
    RowErrorKind.FORMULA_ERROR: RowErrorMessages(
        _("A spreadsheet formula failed"),
        _("Fix the formula, or type the value into the cell."),
    ),
    RowErrorKind.CONVERTED_TO_NUMBER: RowErrorMessages(
        _("A spreadsheet turned this into a number"),
        _("Digits may have been lost. Format the column as Text, then paste the original values."),
    ),
    RowErrorKind.INVALID_CODE: RowErrorMessages(
        _("Not a valid code"),
        _("Use %(min_code_length)s to %(max_code_length)s Latin letters, digits or symbols."),
    ),
    RowErrorKind.INVALID_CODE_KIND: RowErrorMessages(
        _("Unknown code kind"),
        _("Write “account” or “ticket”, or leave the cell empty."),
    ),
    RowErrorKind.INVALID_USES: RowErrorMessages(
        _("Not a valid number of uses"),
        _("Write a whole number from 1 to %(max_use_count)s in digits only, or leave it empty."),
    ),
    RowErrorKind.INVALID_DATE: RowErrorMessages(
        _("Not a valid date"),
        _("Write a date as 2027-03-31, 2027.03.31 or 31.03.2027, without a time zone."),
    ),
    RowErrorKind.AMBIGUOUS_DATE: RowErrorMessages(
        _("Ambiguous date: the order of day, month and year is unclear"),
        _("Use the form 2027-03-31, with the four-digit year first."),
    ),
    RowErrorKind.UNKNOWN_SERVICE: RowErrorMessages(
        _("No service has this name"),
        _("Use an English or Lithuanian name from Services, or add the service there first."),
    ),
    RowErrorKind.TICKET_NOT_ALLOWED: RowErrorMessages(
        _("A subscription cannot have a ticket"),
        _("Change the code kind to “account”."),
    ),
    RowErrorKind.VALID_UNTIL_TOO_EARLY: RowErrorMessages(
        _("Ends before it starts"),
        _("Correct the dates. Without a “Valid from” date, a purchase starts today."),
        _("Ends before it starts on %(value)s"),
    ),
    RowErrorKind.DUPLICATE_PURCHASE: RowErrorMessages(
        _("Duplicate purchase ID"),
        _("Delete the repeated row or, if it is a separate purchase, give it its own ID."),
        _("Duplicate purchase ID: also in row %(value)s"),
    ),
    RowErrorKind.DUPLICATE_CODE: RowErrorMessages(
        _("Duplicate code in this file"),
        _("An account code belongs to one customer, and a ticket to one purchase."),
        _("Duplicate code: also in row %(value)s"),
    ),
    RowErrorKind.PURCHASE_MISMATCH: RowErrorMessages(
        _("This purchase already exists with another value"),
        _("An import never changes a purchase. Correct the cell, or use a new purchase ID."),
        _("This purchase already exists with “%(value)s”"),
    ),
    RowErrorKind.NEW_CODE_FOR_STORED_PURCHASE: RowErrorMessages(
        _("This purchase already exists without this code"),
        _("Issue the code on the customer’s page, or clear the cell."),
    ),
    RowErrorKind.LEADING_ZEROS_MISMATCH: RowErrorMessages(
        _("Differs from an existing ID only in leading zeros"),
        _("Spreadsheets drop leading zeros. Format the column as Text and restore the exact ID."),
        _("Differs from the existing ID %(value)s only in leading zeros"),
    ),
    RowErrorKind.CODE_TAKEN: RowErrorMessages(
        _("Duplicate code: already issued"),
        _("An account code belongs to one customer, and a ticket to one purchase."),
        _("Duplicate code: already issued to customer %(value)s"),
    ),
}

_DATE_COLUMNS = {ImportColumn.VALID_FROM, ImportColumn.VALID_UNTIL}


class ImportMessages:
    """Describes columns and errors in the language of translator."""

    def __init__(self, translator: Translator) -> None:
        self._translator = translator
        self.limits = {
            "max_megabytes": MAX_FILE_BYTES // MEGABYTE,
            "max_row_count": translator.format_number(MAX_ROW_COUNT),
            "max_use_count": MAX_USE_COUNT,
            "min_code_length": CODE_MIN_LENGTH,
            "max_code_length": CODE_MAX_LENGTH,
        }

    def get_column_title(self, column: ImportColumn | None) -> str:
        if column is None:
            return self._translator.gettext("Whole row")
        return COLUMN_TITLES[column][self._translator.locale]

    def describe_file_error(self, kind: FileErrorKind, columns: Sequence[ImportColumn] = ()) -> str:
        titles = ", ".join(map(self.get_column_title, columns))
        return self._translator.gettext(_FILE_ERROR_MESSAGES[kind], columns=titles, **self.limits)

    def describe_cause(self, kind: RowErrorKind) -> str:
        return self._translator.gettext(_ROW_ERROR_MESSAGES[kind].cause)

    def get_advice(self, kind: RowErrorKind) -> str:
        return self._translator.gettext(_ROW_ERROR_MESSAGES[kind].advice, **self.limits)

    def describe_row_error(self, error: PurchaseImportError) -> str:
        message, value = _ROW_ERROR_MESSAGES[error.kind].conflict, error.conflicting_value
        if message is None or value is None:
            return self.describe_cause(error.kind)
        if error.column in _DATE_COLUMNS:
            value = self._translator.format_date(date.fromisoformat(value))
        return self._translator.gettext(message, value=value)
