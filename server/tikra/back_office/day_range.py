"""The date filter that the redemptions list and the audit log share."""

from datetime import datetime

from pydantic import ValidationInfo, field_validator
from pydantic_core import PydanticCustomError
from wtforms import DateField

from tikra.back_office.forms import OPTIONAL, PageForm
from tikra.i18n import gettext_noop as _
from tikra.services.dates import get_day_start, get_next_day_start
from tikra.services.input_fields import DateOrInstant, InputModel


class DayRangeForm(PageForm):
    first_day = DateField(_("From"), OPTIONAL)
    last_day = DateField(_("To"), OPTIONAL)


class DayRangeQuery(InputModel):
    """Both days are included."""

    first_day: DateOrInstant | None = None
    last_day: DateOrInstant | None = None

    @field_validator("last_day")
    @classmethod
    def validate_last_day(
        cls, value: DateOrInstant | None, info: ValidationInfo
    ) -> DateOrInstant | None:
        first_day = info.data.get("first_day")
        if value and first_day and value.toordinal() < first_day.toordinal():
            raise PydanticCustomError("date_too_early", "last_day must not precede first_day")
        return value

    def get_start(self, timezone: str) -> datetime | None:
        return get_day_start(self.first_day, timezone) if self.first_day else None

    def get_end(self, timezone: str) -> datetime | None:
        return get_next_day_start(self.last_day, timezone) if self.last_day else None
