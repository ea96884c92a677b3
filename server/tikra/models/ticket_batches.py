from datetime import datetime

from sqlmodel import CheckConstraint, Index

from tikra.models.base import OrganisationRow


class TicketBatch(OrganisationRow, table=True):
    __table_args__ = (
        Index(None, "organisation_id", "created_at"),
        CheckConstraint("ticket_count >= 1", name="positive_ticket_count"),
    )

    service_name_en: str
    service_name_lt: str
    ticket_count: int
    valid_until: datetime
    revoked_at: datetime | None = None
