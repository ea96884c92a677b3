"""The operators of the Staff section."""

from uuid import UUID

from fastapi import APIRouter, Response
from wtforms import SelectChoice, SelectField, StringField

from tikra.back_office.dependencies import FORM_METHODS, CurrentPage, PageNumber
from tikra.back_office.forms import PageForm, PasswordForm
from tikra.back_office.page_context import PageContext
from tikra.i18n import gettext_noop as _
from tikra.models import Operator
from tikra.services import operators
from tikra.services.operators import OperatorInput, OperatorUpdate
from tikra.services.pagination import slice_page
from tikra.services.sites import list_sites

STAFF_PATH = "/back-office/staff"

router = APIRouter(prefix="/staff")


class OperatorForm(PageForm):
    display_name = StringField(_("Full name"))
    login = StringField(_("Email or username"), description=_("They sign in to the app with this."))
    site_id = SelectField(_("Site"))


class NewOperatorForm(OperatorForm, PasswordForm):
    pass


@router.get("")
async def list_operators(page: CurrentPage, page_number: PageNumber = 1) -> Response:
    rows = await operators.list_operators(page.session, organisation_id=page.organisation.id)
    sites = await list_sites(page.session, organisation_id=page.organisation.id)
    return page.render(
        "staff/operators.html",
        operators=slice_page(rows, page_number),
        site_names={site.id: site.name for site in sites},
    )


@router.api_route("/operators/new", methods=FORM_METHODS)
async def add_operator(page: CurrentPage) -> Response:
    form = page.build_form(NewOperatorForm)
    if page.is_submission:
        async with page.catch_form_errors(form):
            operator = await operators.create_operator(
                page.session, actor=page.actor, data=form.parse(OperatorInput), now=page.now
            )
            message = page.gettext("%(name)s can now sign in.", name=operator.display_name)
            return await page.commit_and_redirect(STAFF_PATH, message)
    return await _render_form(page, form, operator=None)


@router.api_route("/operators/{operator_id}", methods=FORM_METHODS)
async def edit_operator(page: CurrentPage, operator_id: UUID) -> Response:
    operator = await page.get_row(Operator, operator_id)
    form = page.build_form(OperatorForm, **operator.model_dump())
    if page.is_submission:
        async with page.catch_form_errors(form):
            data = form.parse(OperatorUpdate)
            return await _save_update(page, operator_id, data, _("Changes saved."))
    return await _render_form(page, form, operator)


@router.api_route("/operators/{operator_id}/password", methods=FORM_METHODS)
async def reset_operator_password(page: CurrentPage, operator_id: UUID) -> Response:
    operator = await page.get_row(Operator, operator_id)
    form = page.build_form(PasswordForm)
    if page.is_submission:
        async with page.catch_form_errors(form):
            message = _("%(name)s must now sign in with the new password.")
            return await _save_update(page, operator_id, form.parse(OperatorUpdate), message)
    return page.render("staff/operator_password.html", form=form, operator=operator)


@router.post("/operators/{operator_id}/disable")
async def disable_operator(page: CurrentPage, operator_id: UUID) -> Response:
    message = _("%(name)s can no longer sign in.")
    return await _save_update(page, operator_id, OperatorUpdate(active=False), message)


@router.post("/operators/{operator_id}/enable")
async def enable_operator(page: CurrentPage, operator_id: UUID) -> Response:
    message = _("%(name)s can now sign in.")
    return await _save_update(page, operator_id, OperatorUpdate(active=True), message)


async def _save_update(
    page: PageContext, operator_id: UUID, data: OperatorUpdate, message_id: str
) -> Response:
    operator = await operators.update_operator(
        page.session, actor=page.actor, operator_id=operator_id, data=data, now=page.now
    )
    message = page.gettext(message_id, name=operator.display_name)
    return await page.commit_and_redirect(STAFF_PATH, message)


async def _render_form(
    page: PageContext, form: OperatorForm, operator: Operator | None
) -> Response:
    sites = await list_sites(page.session, organisation_id=page.organisation.id)
    form.site_id.choices = [SelectChoice(str(site.id), site.name) for site in sites]
    return page.render("staff/operator_form.html", form=form, operator=operator)
