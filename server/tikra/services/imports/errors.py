"""Structured errors, which the back office translates."""

from collections.abc import Sequence
from enum import StrEnum, auto
from typing import NamedTuple

from tikra.errors import ErrorCode, TikraError
from tikra.models import ImportColumn, RowErrorKind
from tikra.services.imports.source_rows import SourceRow


class FileErrorKind(StrEnum):
    TOO_LARGE = auto()
    EXPANDS_TOO_MUCH = auto()
    TOO_MANY_ROWS = auto()
    UNSUPPORTED_TYPE = auto()
    LEGACY_OR_ENCRYPTED_WORKBOOK = auto()
    UNREADABLE_WORKBOOK = auto()
    UNCALCULATED_FORMULAS = auto()
    UNKNOWN_ENCODING = auto()
    MISSING_COLUMNS = auto()
    DUPLICATE_COLUMN = auto()
    SEVERAL_SHEETS = auto()
    NO_ROWS = auto()
    UPLOAD_EXPIRED = auto()
    CONCURRENT_CHANGES = auto()


class ImportFileError(TikraError):
    """The file is refused as a whole. columns are the missing or duplicate ones."""

    error_code = ErrorCode.VALIDATION_ERROR

    def __init__(self, kind: FileErrorKind, *, columns: Sequence[ImportColumn] = ()) -> None:
        super().__init__(" ".join(["The file cannot be imported:", kind, *columns]))
        self.kind = kind
        self.columns = columns


class RowError(NamedTuple):
    """The fields are those of PurchaseImportError."""

    row_number: int
    column: ImportColumn | None
    value: str
    kind: RowErrorKind
    conflicting_value: str | None = None


def build_row_error(
    row: SourceRow, column: ImportColumn, kind: RowErrorKind, conflicting_value: object = None
) -> RowError:
    conflicting_text = None if conflicting_value is None else str(conflicting_value)
    return RowError(row.row_number, column, row.get_cell(column), kind, conflicting_text)


class CellError(Exception):
    """Raised by a cell parser, which does not know the cell's row or column."""

    def __init__(self, kind: RowErrorKind) -> None:
        super().__init__(f"The cell is invalid: {kind}")
        self.kind = kind
