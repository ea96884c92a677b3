from datetime import date
from uuid import UUID

from sqlmodel import Field, UniqueConstraint

from tikra.models.base import Row


class SummaryDelivery(Row, table=True):
    """Records that an administrator has been sent the summary of one day."""

    __table_args__ = (UniqueConstraint("administrator_id", "summary_date"),)

    administrator_id: UUID = Field(foreign_key="administrator.id")
    summary_date: date
