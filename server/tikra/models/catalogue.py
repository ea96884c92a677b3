from sqlmodel import CheckConstraint, Index

from tikra.models.base import OrganisationRow
from tikra.models.entitlements import CalendarUnit, EntitlementKind


class ServicePreset(OrganisationRow, table=True):
    """A catalogue entry. Issuing copies its values, so later edits affect no entitlement."""

    __table_args__ = (
        Index(None, "organisation_id"),
        CheckConstraint(
            "kind = 'SUBSCRIPTION' OR (uses IS NOT NULL AND period_interval IS NULL)",
            name="one_time_columns",
        ),
        CheckConstraint("uses >= 1 AND validity_count >= 1", name="positive_counts"),
    )

    name_en: str
    name_lt: str
    kind: EntitlementKind
    # Total uses of a one-time service; uses per period of a subscription, None for unlimited.
    uses: int | None = None
    period_interval: CalendarUnit | None = None
    validity_count: int
    validity_unit: CalendarUnit
