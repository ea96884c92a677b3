"""WTForms draws the fields and keeps what was typed. The services' input models validate it."""

from collections.abc import Callable, Mapping
from enum import StrEnum
from typing import TypeVar

from pydantic import BaseModel, ValidationError
from starlette.datastructures import FormData, QueryParams
from wtforms import Field, Form, PasswordField, SelectChoice
from wtforms.validators import Optional
from wtforms.widgets import PasswordInput

from tikra.back_office.form_errors import describe_validation_error, describe_violation
from tikra.errors import RuleViolationError
from tikra.i18n import LANGUAGE_NAMES, Translator
from tikra.i18n import gettext_noop as _
from tikra.services.input_fields import get_timezone_names

# Labels a field as optional, and makes parse() pass None for it when it is blank.
OPTIONAL = (Optional(),)

LANGUAGE_CHOICES = [SelectChoice(locale, name) for locale, name in LANGUAGE_NAMES.items()]
TIMEZONE_CHOICES = [
    SelectChoice(name, name.replace("_", " ")) for name in sorted(get_timezone_names())
]

ModelT = TypeVar("ModelT", bound=BaseModel)
EnumT = TypeVar("EnumT", bound=StrEnum)


class PageForm(Form):
    """A field's label and description are message ids, which the field macro translates."""

    def __init__(
        self,
        translator: Translator,
        form_data: FormData | QueryParams | None = None,
        initial: Mapping[str, object] | None = None,
    ) -> None:
        self.translator = translator
        super().__init__(form_data, data=initial)

    def parse(self, model: type[ModelT], **other_values: object) -> ModelT:
        """Validate other_values and the fields that model declares, or raise ValidationError."""
        values = {
            field.name: _get_value(field) for field in self if field.name in model.model_fields
        }
        return model.model_validate(values | other_values, by_alias=False, by_name=True)

    def add_errors(self, error: ValidationError | RuleViolationError) -> None:
        if isinstance(error, RuleViolationError):
            self.add_error(error.field, describe_violation(error, self.translator))
            return
        for details in error.errors():
            field_name = str(details["loc"][0]) if details["loc"] else None
            self.add_error(field_name, describe_validation_error(details, self.translator))

    def add_error(self, field_name: str | None, message: str) -> None:
        """Display message beside the field, or above the form if it has no such field."""
        if field_name is not None and field_name in self:
            self[field_name].errors = [message]
        else:
            self.form_errors.append(message)


class PasswordForm(PageForm):
    """A password that an administrator chooses for someone else. It is kept after an error."""

    password = PasswordField(
        _("Password"),
        description=_("At least 8 characters. Tikra does not send it, so pass it on yourself."),
        widget=PasswordInput(hide_value=False),
    )


def _get_value(field: Field) -> object:
    # Pass on text that the field could not convert, so that the input model refuses it.
    value = field.raw_data[0] if field.process_errors and field.raw_data else field.data
    if value is None:
        value = ""
    is_blank = isinstance(value, str) and not value.strip()
    return None if is_blank and field.flags.optional else value


def translate_choices(
    labels: Mapping[EnumT, str], *, blank_label: str | None = None
) -> Callable[[PageForm, Field], list[SelectChoice]]:
    """Return the choices argument of a field whose options are labelled with message ids."""
    options: list[tuple[str, str]] = [("", blank_label)] if blank_label else []
    options.extend(labels.items())

    def build_choices(form: PageForm, _field: Field) -> list[SelectChoice]:
        return [SelectChoice(value, form.translator.gettext(label)) for value, label in options]

    return build_choices
