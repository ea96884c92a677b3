from sqlmodel import Index, UniqueConstraint, col, func

from tikra.models.base import OrganisationRow


class Customer(OrganisationRow, table=True):
    __table_args__ = (
        UniqueConstraint("organisation_id", "external_id"),
        Index(None, "organisation_id", "created_at", "id"),
    )

    external_id: str

    @property
    def label(self) -> str:
        """The masked external_id that operators see."""
        return f"•••{self.external_id[-3:]}"


# Serves the case-insensitive prefix search.
Index(
    "ix_customer_external_id_search",
    col(Customer.organisation_id),
    func.lower(Customer.external_id).label("lower_external_id"),
    postgresql_ops={"lower_external_id": "text_pattern_ops"},
)
