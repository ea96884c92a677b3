"""A file's rows as text, before and after the header has been applied."""

from collections.abc import Iterator, Sequence
from typing import NamedTuple

from tikra.models import ImportColumn, RowErrorKind

_CELL_INDEXES = {column: index for index, column in enumerate(ImportColumn)}


class TableRow(NamedTuple):
    """cells is in the file's order. row_number is the one that a spreadsheet displays."""

    row_number: int
    cells: Sequence[str]
    error_kind: RowErrorKind | None = None


Table = Iterator[TableRow]


class SourceRow(NamedTuple):
    """cells has one text per ImportColumn, in the order of that enumeration."""

    row_number: int
    cells: Sequence[str]

    def get_cell(self, column: ImportColumn) -> str:
        return self.cells[_CELL_INDEXES[column]]
