from collections.abc import AsyncIterator
from zoneinfo import ZoneInfo

from tikra.back_office import labels
from tikra.database import Database
from tikra.i18n import Translator
from tikra.i18n import gettext_noop as _
from tikra.services.csv_files import BYTE_ORDER_MARK, format_csv_rows
from tikra.services.redemption_export import ExportRow, iterate_export_batches
from tikra.services.redemption_history import RedemptionFilter

_HEADINGS = (
    _("Date"),
    _("Time"),
    _("Service"),
    _("Customer"),
    _("Staff"),
    _("Site"),
    _("Status"),
    _("Reason"),
    _("Reversed at"),
    _("Redemption ID"),
)


async def stream_redemptions_csv(
    database: Database, *, filters: RedemptionFilter, translator: Translator
) -> AsyncIterator[str]:
    locale = translator.locale
    yield BYTE_ORDER_MARK + format_csv_rows([map(translator.gettext, _HEADINGS)], locale=locale)
    async for rows in iterate_export_batches(database, filters=filters):
        yield format_csv_rows((_format_row(row, translator) for row in rows), locale=locale)


def _format_row(row: ExportRow, translator: Translator) -> list[str]:
    timezone = ZoneInfo(translator.timezone)
    created_at = row.created_at.astimezone(timezone)
    reason = row.reversal_reason or ""
    if row.error_code is not None:
        reason = translator.gettext(labels.REJECTION_REASONS[row.error_code])
    return [
        created_at.date().isoformat(),
        created_at.time().isoformat("seconds"),
        translator.get_service_name(row),
        row.customer_external_id,
        row.operator_name,
        row.site_name,
        translator.gettext(labels.REDEMPTION_STATUSES[row.status]),
        reason,
        f"{row.reversed_at.astimezone(timezone):%Y-%m-%d %H:%M:%S}" if row.reversed_at else "",
        str(row.id),
    ]
