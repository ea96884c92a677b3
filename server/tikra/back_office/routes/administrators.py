"""The administrators of the Staff section."""

from uuid import UUID

from fastapi import APIRouter, Response
from wtforms import EmailField, SelectField

from tikra.back_office.dependencies import FORM_METHODS, CurrentPage, PageNumber
from tikra.back_office.flash import build_redirect
from tikra.back_office.form_errors import describe_violation
from tikra.back_office.forms import LANGUAGE_CHOICES, PasswordForm
from tikra.back_office.page_context import PageContext
from tikra.errors import RuleViolationError
from tikra.i18n import gettext_noop as _
from tikra.services import administrators
from tikra.services.administrators import AdministratorInput
from tikra.services.pagination import slice_page

ADMINISTRATORS_PATH = "/back-office/staff/administrators"

router = APIRouter(prefix="/staff/administrators")


class AdministratorForm(PasswordForm):
    email = EmailField(_("Email"))
    locale = SelectField(_("Language"), choices=LANGUAGE_CHOICES)


@router.get("")
async def list_administrators(page: CurrentPage, page_number: PageNumber = 1) -> Response:
    rows = await administrators.list_administrators(
        page.session, organisation_id=page.organisation.id
    )
    return page.render("staff/administrators.html", accounts=slice_page(rows, page_number))


@router.api_route("/new", methods=FORM_METHODS)
async def add_administrator(page: CurrentPage) -> Response:
    form = page.build_form(AdministratorForm, locale=page.administrator.locale)
    if page.is_submission:
        async with page.catch_form_errors(form):
            administrator = await administrators.create_administrator(
                page.session, actor=page.actor, data=form.parse(AdministratorInput), now=page.now
            )
            message = page.gettext("%(name)s can now sign in.", name=administrator.login)
            return await page.commit_and_redirect(ADMINISTRATORS_PATH, message)
    return page.render("staff/administrator_form.html", form=form)


@router.post("/{administrator_id}/disable")
async def disable_administrator(page: CurrentPage, administrator_id: UUID) -> Response:
    try:
        return await _save_active_flag(page, administrator_id, active=False)
    except RuleViolationError as error:
        message = describe_violation(error, page.translator)
        return build_redirect(page.request, ADMINISTRATORS_PATH, message, level="error")


@router.post("/{administrator_id}/enable")
async def enable_administrator(page: CurrentPage, administrator_id: UUID) -> Response:
    return await _save_active_flag(page, administrator_id, active=True)


async def _save_active_flag(page: PageContext, administrator_id: UUID, *, active: bool) -> Response:
    administrator = await administrators.set_administrator_active(
        page.session,
        actor=page.actor,
        administrator_id=administrator_id,
        active=active,
        now=page.now,
    )
    message_id = _("%(name)s can now sign in.") if active else _("%(name)s can no longer sign in.")
    message = page.gettext(message_id, name=administrator.login)
    return await page.commit_and_redirect(ADMINISTRATORS_PATH, message)
