"""Renders the daily summary in the recipient's language."""

from urllib.parse import urlencode

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from tikra.i18n import Translator
from tikra.services.reports import DayReport
from tikra.services.sessions import AdministratorContext
from tikra.worker.mail import Email

_TEMPLATES = Environment(
    loader=PackageLoader("tikra.worker"),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


def build_summary_email(
    recipient: AdministratorContext, report: DayReport, *, public_url: str
) -> Email:
    administrator, organisation = recipient
    translator = Translator(administrator.locale, organisation.timezone)
    headline = translator.ngettext(
        "%(num)s redemption on %(date)s",
        "%(num)s redemptions on %(date)s",
        report.totals.redeemed_count,
        date=translator.format_date(report.day, "long"),
    )
    subject = f"{headline} · {organisation.name}"
    back_office_url = f"{public_url.rstrip('/')}/back-office"
    day_filter = urlencode({"first_day": report.day, "last_day": report.day})
    context = {
        "_": translator.gettext,
        "translator": translator,
        "subject": subject,
        "organisation": organisation,
        "report": report,
        "redemptions_url": f"{back_office_url}/redemptions?{day_filter}",
        "settings_url": f"{back_office_url}/account",
    }
    return Email(
        recipient=administrator.login,
        subject=subject,
        text=_TEMPLATES.get_template("daily_summary.txt").render(context),
        html=_TEMPLATES.get_template("daily_summary.html").render(context),
    )
