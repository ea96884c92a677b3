"""Every database table. Importing this package registers them all in SQLModel.metadata."""

from tikra.models.accounts import (
    Account,
    Administrator,
    ApiKey,
    AuthSession,
    Locale,
    Operator,
    SignInFailure,
)
from tikra.models.audit import ActorKind, AuditAction, AuditEvent
from tikra.models.base import OrganisationRow
from tikra.models.catalogue import ServicePreset
from tikra.models.codes import CodeKind, CodeStatus, CustomerCode
from tikra.models.customers import Customer
from tikra.models.entitlements import (
    CalendarUnit,
    Entitlement,
    EntitlementKind,
    EntitlementStatus,
)
from tikra.models.form_submissions import FormSubmission
from tikra.models.organisations import Organisation, Site
from tikra.models.purchase_imports import (
    ImportColumn,
    PurchaseImport,
    PurchaseImportError,
    RowErrorKind,
)
from tikra.models.redemptions import (
    Redemption,
    RedemptionResult,
    RedemptionStatus,
    RejectionCode,
)
from tikra.models.summary_deliveries import SummaryDelivery
from tikra.models.ticket_batches import TicketBatch

__all__ = [
    "Account",
    "ActorKind",
    "Administrator",
    "ApiKey",
    "AuditAction",
    "AuditEvent",
    "AuthSession",
    "CalendarUnit",
    "CodeKind",
    "CodeStatus",
    "Customer",
    "CustomerCode",
    "Entitlement",
    "EntitlementKind",
    "EntitlementStatus",
    "FormSubmission",
    "ImportColumn",
    "Locale",
    "Operator",
    "Organisation",
    "OrganisationRow",
    "PurchaseImport",
    "PurchaseImportError",
    "Redemption",
    "RedemptionResult",
    "RedemptionStatus",
    "RejectionCode",
    "RowErrorKind",
    "ServicePreset",
    "SignInFailure",
    "Site",
    "SummaryDelivery",
    "TicketBatch",
]
