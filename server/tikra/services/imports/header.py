"""Finds the header row and the index of each column."""

from collections.abc import Iterable
from dataclasses import dataclass
from itertools import islice

from tikra.models import ImportColumn, Locale
from tikra.services.imports.errors import FileErrorKind, ImportFileError
from tikra.services.imports.limits import HEADER_SEARCH_ROW_COUNT, MAX_COLUMN_COUNT
from tikra.services.imports.source_rows import Table, TableRow
from tikra.services.imports.text import normalize_keyword

REQUIRED_COLUMNS = (ImportColumn.PURCHASE_ID, ImportColumn.CUSTOMER_ID, ImportColumn.SERVICE)

COLUMN_TITLES = {
    ImportColumn.PURCHASE_ID: {Locale.EN: "Purchase ID", Locale.LT: "Pirkimo ID"},
    ImportColumn.CUSTOMER_ID: {Locale.EN: "Customer ID", Locale.LT: "Kliento ID"},
    ImportColumn.SERVICE: {Locale.EN: "Service", Locale.LT: "Paslauga"},
    ImportColumn.CODE: {Locale.EN: "Code", Locale.LT: "Kodas"},
    ImportColumn.CODE_KIND: {Locale.EN: "Code kind", Locale.LT: "Kodo tipas"},
    ImportColumn.USES: {Locale.EN: "Uses", Locale.LT: "Kartai"},
    ImportColumn.VALID_FROM: {Locale.EN: "Valid from", Locale.LT: "Galioja nuo"},
    ImportColumn.VALID_UNTIL: {Locale.EN: "Valid until", Locale.LT: "Galioja iki"},
}

_ALTERNATIVE_TITLES = {
    ImportColumn.PURCHASE_ID: ("Purchase number", "Pirkinio ID", "Pirkimo Nr.", "Pirkimo numeris"),
    ImportColumn.CUSTOMER_ID: ("Customer number", "Client ID", "Kliento Nr.", "Kliento numeris"),
    ImportColumn.SERVICE: ("Service name", "Paslaugos pavadinimas"),
    ImportColumn.CODE: ("Barcode", "Brūkšninis kodas"),
    ImportColumn.CODE_KIND: ("Code type", "Kodo rūšis"),
    ImportColumn.USES: ("Number of uses", "Kartų skaičius", "Panaudojimų skaičius"),
    ImportColumn.VALID_FROM: ("Start date", "Galiojimo pradžia"),
    ImportColumn.VALID_UNTIL: ("Valid to", "Expiry date", "End date", "Galiojimo pabaiga"),
}

# In order of precedence, for a file that has two of a column's titles.
_COLUMN_KEYWORDS = {
    column: [normalize_keyword(title) for title in (*titles.values(), *_ALTERNATIVE_TITLES[column])]
    for column, titles in COLUMN_TITLES.items()
}


@dataclass(frozen=True)
class Header:
    row: TableRow
    column_indexes: dict[ImportColumn, int]
    rows_below: Table

    def list_ignored_titles(self) -> list[str]:
        return [
            title.strip()
            for index, title in enumerate(self.row.cells[:MAX_COLUMN_COUNT])
            if title.strip() and index not in self.column_indexes.values()
        ]


def find_header(tables: Iterable[Table]) -> Header:
    """Return the header of the only table that has every required column."""
    headers = []
    fewest_missing_columns = list(REQUIRED_COLUMNS)
    for table in tables:
        for row in islice((row for row in table if any(row.cells)), HEADER_SEARCH_ROW_COUNT):
            matches = _match_columns(row)
            missing_columns = [column for column in REQUIRED_COLUMNS if column not in matches]
            if not missing_columns:
                headers.append(_build_header(row, matches, rows_below=table))
                break
            fewest_missing_columns = min(fewest_missing_columns, missing_columns, key=len)
    if not headers:
        raise ImportFileError(FileErrorKind.MISSING_COLUMNS, columns=fewest_missing_columns)
    if len(headers) > 1:
        raise ImportFileError(FileErrorKind.SEVERAL_SHEETS)
    return headers[0]


def _match_columns(row: TableRow) -> dict[ImportColumn, list[int]]:
    """Return, per column, the indexes of the cells that hold its best title."""
    indexes_by_keyword: dict[str, list[int]] = {}
    for index, title in enumerate(row.cells[:MAX_COLUMN_COUNT]):
        indexes_by_keyword.setdefault(normalize_keyword(title), []).append(index)
    matches: dict[ImportColumn, list[int]] = {}
    for column, keywords in _COLUMN_KEYWORDS.items():
        for keyword in keywords:
            if keyword in indexes_by_keyword:
                matches.setdefault(column, indexes_by_keyword[keyword])
    return matches


def _build_header(
    row: TableRow, matches: dict[ImportColumn, list[int]], *, rows_below: Table
) -> Header:
    if duplicate_columns := [column for column, indexes in matches.items() if len(indexes) > 1]:
        raise ImportFileError(FileErrorKind.DUPLICATE_COLUMN, columns=duplicate_columns)
    return Header(row, {column: indexes[0] for column, indexes in matches.items()}, rows_below)
