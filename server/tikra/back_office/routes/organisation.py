"""The Settings section."""

from fastapi import APIRouter, Response
from wtforms import EmailField, SelectField, StringField, TelField

from tikra.back_office.dependencies import FORM_METHODS, CurrentPage
from tikra.back_office.forms import OPTIONAL, TIMEZONE_CHOICES, PageForm
from tikra.i18n import gettext_noop as _
from tikra.services.organisations import OrganisationInput, update_organisation

SETTINGS_PATH = "/back-office/settings"

router = APIRouter(prefix="/settings")


class OrganisationForm(PageForm):
    name = StringField(_("Name"))
    timezone = SelectField(
        _("Time zone"),
        choices=TIMEZONE_CHOICES,
        description=_("Decides when a day starts for reports and new purchases."),
    )
    support_phone = TelField(_("Support phone"), OPTIONAL)
    support_email = EmailField(_("Support email"), OPTIONAL)


@router.api_route("", methods=FORM_METHODS)
async def edit_organisation(page: CurrentPage) -> Response:
    form = page.build_form(OrganisationForm, **page.organisation.model_dump())
    if page.is_submission:
        async with page.catch_form_errors(form):
            await update_organisation(
                page.session, actor=page.actor, data=form.parse(OrganisationInput), now=page.now
            )
            return await page.commit_and_redirect(SETTINGS_PATH, page.gettext("Changes saved."))
    return page.render("settings.html", form=form)
