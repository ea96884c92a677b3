"""Messages, dates and numbers in English and Lithuanian, for pages, PDFs and email."""

from dataclasses import dataclass
from datetime import date, datetime
from io import BytesIO
from pathlib import Path
from typing import Protocol
from zoneinfo import ZoneInfo

from babel import dates, numbers
from babel.messages.mofile import write_mo
from babel.messages.pofile import read_po
from babel.support import NullTranslations, Translations

from tikra.models import Locale
from tikra.services.dates import get_last_included_date, get_local_date

LITHUANIAN_PO_PATH = Path(__file__).parent / "locales" / "lt" / "messages.po"
LANGUAGE_NAMES = {Locale.EN: "English", Locale.LT: "Lietuvių"}

_BABEL_LOCALES = {Locale.EN: "en_GB", Locale.LT: "lt_LT"}
_WEEKDAY_DATE_PATTERNS = {Locale.EN: "EEEE, d MMMM", Locale.LT: "MMMM d 'd'., EEEE"}
_SHORT_DATE_PATTERNS = {Locale.EN: "d MMM", Locale.LT: "MMM d 'd'."}


class NamedService(Protocol):
    @property
    def service_name_en(self) -> str: ...

    @property
    def service_name_lt(self) -> str: ...


def _compile_translations(po_path: Path) -> Translations:
    """Compile in memory, so that no build step or generated file is needed."""
    mo_file = BytesIO()
    write_mo(mo_file, read_po(BytesIO(po_path.read_bytes())))
    mo_file.seek(0)
    return Translations(mo_file)


# English is the source language.
TRANSLATIONS = {Locale.EN: NullTranslations(), Locale.LT: _compile_translations(LITHUANIAN_PO_PATH)}


def gettext_noop(message: str) -> str:
    """Mark message for extraction. It is translated later, when the locale is known."""
    return message


@dataclass(frozen=True)
class Translator:
    """Produces plain text for one locale. Instants are displayed in timezone."""

    locale: Locale
    timezone: str = "UTC"

    def gettext(self, message: str, /, **values: object) -> str:
        """Translate message and fill its %(name)s placeholders from values."""
        return TRANSLATIONS[self.locale].gettext(message) % values

    def ngettext(self, singular: str, plural: str, count: int, /, **values: object) -> str:
        """Like gettext, in the plural form for count, which fills %(num)s."""
        message = TRANSLATIONS[self.locale].ngettext(singular, plural, count)
        return message % {"num": self.format_number(count), **values}

    def select_name(self, name_en: str, name_lt: str) -> str:
        return name_lt if self.locale is Locale.LT else name_en

    def get_service_name(self, service: NamedService) -> str:
        return self.select_name(service.service_name_en, service.service_name_lt)

    def format_number(self, number: int) -> str:
        return numbers.format_decimal(number, locale=_BABEL_LOCALES[self.locale])

    def format_date(self, day: date, pattern: str = "medium") -> str:
        return dates.format_date(day, pattern, locale=_BABEL_LOCALES[self.locale])

    def format_weekday_date(self, day: date) -> str:
        text = self.format_date(day, _WEEKDAY_DATE_PATTERNS[self.locale])
        return text[0].upper() + text[1:]

    def format_local_date(self, instant: datetime) -> str:
        return self.format_date(get_local_date(instant, self.timezone))

    def format_end_date(self, end: datetime) -> str:
        """Format the last day that a validity range ending at end includes."""
        return self.format_date(get_last_included_date(end, self.timezone))

    def format_time(self, instant: datetime) -> str:
        return f"{instant.astimezone(ZoneInfo(self.timezone)):%H:%M}"

    def format_timestamp(self, instant: datetime, now: datetime) -> str:
        """Format instant with its time, omitting the day or the year if it is that of now."""
        day, today = get_local_date(instant, self.timezone), get_local_date(now, self.timezone)
        time = self.format_time(instant)
        if day == today:
            return self.gettext("Today %(time)s", time=time)
        pattern = _SHORT_DATE_PATTERNS[self.locale] if day.year == today.year else "medium"
        return f"{self.format_date(day, pattern)} {time}"
