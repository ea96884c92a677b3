from datetime import datetime

from sqlmodel import Index

from tikra.models.base import OrganisationRow


class PurchaseImport(OrganisationRow, table=True):
    __table_args__ = (Index(None, "organisation_id", "created_at"),)

    file_name: str
    completed_at: datetime | None = None
