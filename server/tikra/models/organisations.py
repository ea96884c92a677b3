from sqlmodel import Index

from tikra.models.base import OrganisationRow, Row


class Organisation(Row, table=True):
    name: str
    timezone: str
    support_phone: str | None = None
    support_email: str | None = None


class Site(OrganisationRow, table=True):
    __table_args__ = (Index(None, "organisation_id"),)

    name: str
    timezone: str
