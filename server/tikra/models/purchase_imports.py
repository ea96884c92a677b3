from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import JsonValue
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import CheckConstraint, Field, Index, SQLModel

from tikra.models.base import OrganisationRow


class ImportColumn(StrEnum):
    PURCHASE_ID = auto()
    CUSTOMER_ID = auto()
    SERVICE = auto()
    CODE = auto()
    CODE_KIND = auto()
    USES = auto()
    VALID_FROM = auto()
    VALID_UNTIL = auto()


class RowErrorKind(StrEnum):
    # The row cannot be split into the header's columns.
    UNBALANCED_QUOTES = auto()
    TOO_MANY_CELLS = auto()

    # A cell is invalid by itself.
    MISSING_VALUE = auto()
    INVALID_TEXT = auto()
    FORMULA_ERROR = auto()
    CONVERTED_TO_NUMBER = auto()
    INVALID_CODE = auto()
    INVALID_CODE_KIND = auto()
    INVALID_USES = auto()
    INVALID_DATE = auto()
    AMBIGUOUS_DATE = auto()

    # A cell contradicts the catalogue, another cell or another row.
    UNKNOWN_SERVICE = auto()
    TICKET_NOT_ALLOWED = auto()
    VALID_UNTIL_TOO_EARLY = auto()
    DUPLICATE_PURCHASE = auto()
    DUPLICATE_CODE = auto()

    # A cell contradicts a stored purchase, customer or code.
    PURCHASE_MISMATCH = auto()
    NEW_CODE_FOR_STORED_PURCHASE = auto()
    LEADING_ZEROS_MISMATCH = auto()
    CODE_TAKEN = auto()


class PurchaseImport(OrganisationRow, table=True):
    """An uploaded file. The counts are a preview until completed_at is set."""

    __table_args__ = (
        Index(None, "organisation_id", "created_at"),
        CheckConstraint("completed_at IS NULL OR error_count = 0", name="completed_without_errors"),
    )

    file_name: str
    uploaded_by: str
    ignored_headers: list[str] = Field(sa_type=JSONB)
    # Identifies the presets from which the preview was computed.
    catalogue_hash: str = ""
    sample_purchases: list[JsonValue] = Field(default_factory=list, sa_type=JSONB, repr=False)

    row_count: int = 0
    new_purchase_count: int = 0
    expired_purchase_count: int = 0
    new_customer_count: int = 0
    new_code_count: int = 0
    skipped_row_count: int = 0
    invalid_row_count: int = 0
    error_count: int = 0

    completed_at: datetime | None = None

    @property
    def is_confirmable(self) -> bool:
        return self.completed_at is None and self.error_count == 0 and self.new_purchase_count > 0


class PurchaseImportError(SQLModel, table=True):
    __tablename__ = "purchase_import_error"

    import_id: UUID = Field(foreign_key="purchase_import.id", ondelete="CASCADE", primary_key=True)
    # Orders the errors of one import by row, then by column.
    error_index: int = Field(primary_key=True)
    row_number: int
    # None if the error concerns the whole row.
    column: ImportColumn | None
    value: str = Field(repr=False)
    kind: RowErrorKind
    # What value conflicts with: a stored value, an ISO date or the number of another row.
    conflicting_value: str | None
