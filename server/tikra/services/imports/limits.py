from anyio import CapacityLimiter

from tikra.services.imports.errors import FileErrorKind, ImportFileError

MEGABYTE = 1024 * 1024

MAX_FILE_BYTES = 10 * MEGABYTE
MAX_EXPANDED_BYTES = 80 * MEGABYTE
MAX_ROW_COUNT = 50_000
# Columns to the right of this many are not read.
MAX_COLUMN_COUNT = 100
# The header is among this many non-empty rows at the top of the file.
HEADER_SEARCH_ROW_COUNT = 50

# One import at a time per process, which bounds memory and leaves CPU for lookups.
IMPORT_LIMITER = CapacityLimiter(1)


def check_row_count(row_count: int) -> None:
    if row_count > MAX_ROW_COUNT:
        raise ImportFileError(FileErrorKind.TOO_MANY_ROWS)
