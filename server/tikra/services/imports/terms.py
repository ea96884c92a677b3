"""What a purchase grants, once its preset has filled in the empty cells."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from pydantic import ValidationError

from tikra.models import ServicePreset
from tikra.services.catalogue import build_entitlement_input
from tikra.services.entitlements import EntitlementInput

# Terms do not depend on the customer or the purchase id, but the input model requires both.
_PLACEHOLDER_ID = UUID(int=0)


@dataclass(frozen=True, slots=True, eq=False)
class Terms:
    """Rows with the same service, uses and dates share one instance, compared by identity."""

    preset: ServicePreset
    uses: int | None
    valid_from: date
    valid_until: date


def resolve_terms(
    presets: Mapping[str, ServicePreset],
    service_name: str,
    uses: int | None,
    valid_from: date,
    valid_until: date | None,
) -> Terms | None:
    """Return None if valid_from plus the preset's validity exceeds MAX_YEAR."""
    preset = presets[service_name]
    try:
        data = build_prototype_input(preset, uses, valid_from, valid_until)
    except ValidationError:
        return None
    return Terms(preset, data.total_uses or data.period_uses, data.valid_from, data.valid_until)


def build_prototype_input(
    preset: ServicePreset, uses: int | None, valid_from: date, valid_until: date | None
) -> EntitlementInput:
    return build_entitlement_input(
        preset,
        external_id=str(_PLACEHOLDER_ID),
        customer_id=_PLACEHOLDER_ID,
        valid_from=valid_from,
        valid_until=valid_until,
        uses=uses,
    )
