"""A customer's account codes and tickets."""

from uuid import UUID

import zxingcpp
from fastapi import APIRouter, Response
from wtforms import DateField, RadioField, SelectChoice, SelectField, StringField

from tikra.back_office import labels
from tikra.back_office.dependencies import FORM_METHODS, CurrentPage
from tikra.back_office.forms import OPTIONAL, PageForm, translate_choices
from tikra.back_office.page_context import PageContext
from tikra.back_office.paths import get_customer_path
from tikra.i18n import gettext_noop as _
from tikra.models import CodeKind, Customer, CustomerCode, EntitlementStatus
from tikra.services import codes
from tikra.services.balances import list_balances
from tikra.services.codes import CodeInput, CodeReplacementInput
from tikra.services.dates import check_not_past

router = APIRouter()

_CODE_DESCRIPTION = _("Scan or type an existing card, or leave this empty to generate a code.")


class CodeForm(PageForm):
    kind = RadioField(_("Type"), choices=translate_choices(labels.CODE_KINDS))
    entitlement_id = SelectField(_("Service"), OPTIONAL)
    code = StringField(_("Code"), OPTIONAL, description=_CODE_DESCRIPTION)
    expires_at = DateField(_("Valid until"), OPTIONAL)


class CodeReplacementForm(PageForm):
    code = StringField(_("New code"), OPTIONAL, description=_CODE_DESCRIPTION)


@router.api_route("/customers/{customer_id}/codes/new", methods=FORM_METHODS)
async def issue_code(page: CurrentPage, customer_id: UUID) -> Response:
    customer = await page.get_row(Customer, customer_id)
    form = page.build_form(CodeForm, kind=CodeKind.ACCOUNT)
    if page.is_submission:
        # The page hides this field for an account code, but the browser still sends it.
        if form.kind.data == CodeKind.ACCOUNT:
            form.entitlement_id.data = None
        async with page.catch_form_errors(form):
            data = form.parse(CodeInput, customer_id=customer_id)
            code = await codes.issue_code(page.session, actor=page.actor, data=data, now=page.now)
            check_not_past(code.expires_at, field="expires_at", now=page.now)
            message = page.gettext("Code issued.")
            return await page.commit_and_redirect(get_customer_path(customer_id), message)
    form.entitlement_id.choices = await _list_ticket_choices(page, customer)
    return page.render("codes/form.html", form=form, customer=customer)


async def _list_ticket_choices(page: PageContext, customer: Customer) -> list[SelectChoice]:
    balances = await list_balances(page.session, customer=customer, now=page.now)
    return [
        SelectChoice(
            str(balance.entitlement.id),
            page.gettext(
                "%(name)s · %(remaining)s left, until %(date)s",
                name=page.translator.get_service_name(balance.entitlement),
                remaining=balance.remaining_uses,
                date=page.translator.format_end_date(balance.entitlement.valid_until),
            ),
        )
        for balance in balances
        if balance.status is not EntitlementStatus.EXPIRED
        and codes.can_issue_ticket(balance.entitlement, customer_id=customer.id)
    ]


@router.get("/codes/{code_id}/qr.svg")
async def show_qr_code(page: CurrentPage, code_id: UUID) -> Response:
    code = await page.get_row(CustomerCode, code_id)
    barcode = zxingcpp.create_barcode(code.code, zxingcpp.BarcodeFormat.QRCode)
    return Response(barcode.to_svg(add_quiet_zones=False), media_type="image/svg+xml")


@router.api_route("/codes/{code_id}/replace", methods=FORM_METHODS)
async def replace_code(page: CurrentPage, code_id: UUID) -> Response:
    code = await page.get_row(CustomerCode, code_id)
    form = page.build_form(CodeReplacementForm)
    if page.is_submission:
        async with page.catch_form_errors(form):
            data = form.parse(CodeReplacementInput)
            await codes.replace_code(
                page.session, actor=page.actor, code_id=code_id, data=data, now=page.now
            )
            message = page.gettext("Code replaced. The balance is unchanged.")
            return await page.commit_and_redirect(get_customer_path(code.customer_id), message)
    customer = await page.get_row(Customer, code.customer_id)
    return page.render("codes/replace.html", form=form, code=code, customer=customer)


@router.post("/codes/{code_id}/revoke")
async def revoke_code(page: CurrentPage, code_id: UUID) -> Response:
    code = await codes.revoke_code(page.session, actor=page.actor, code_id=code_id, now=page.now)
    message = page.gettext("Code revoked. The balance is unchanged.")
    return await page.commit_and_redirect(get_customer_path(code.customer_id), message)
