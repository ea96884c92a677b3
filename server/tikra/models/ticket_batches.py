from datetime import datetime

from sqlmodel import CheckConstraint, UniqueConstraint

from tikra.models.base import OrganisationRow


class TicketBatch(OrganisationRow, table=True):
    """Tickets issued together. The columns describe them as issued, before any later change."""

    __table_args__ = (
        UniqueConstraint("organisation_id", "number"),
        CheckConstraint("ticket_count >= 1 AND uses_per_ticket >= 1", name="positive_counts"),
    )

    # Sequential within the organisation, starting at 1.
    number: int
    note: str | None = None
    service_name_en: str
    service_name_lt: str
    ticket_count: int
    uses_per_ticket: int
    valid_from: datetime
    valid_until: datetime
    revoked_at: datetime | None = None
