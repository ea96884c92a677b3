from typing import Annotated
from urllib.parse import urlencode
from uuid import UUID

from fastapi import APIRouter, Query, Response
from wtforms import BooleanField, StringField

from tikra.back_office.dependencies import FORM_METHODS, CurrentPage, PageNumber
from tikra.back_office.flash import build_redirect
from tikra.back_office.forms import PageForm
from tikra.back_office.page_context import PageContext
from tikra.back_office.paths import get_customer_path
from tikra.i18n import gettext_noop as _
from tikra.models import CodeKind, CodeStatus, Customer
from tikra.services.balances import list_balances
from tikra.services.codes import CodeInput, issue_code, list_code_states
from tikra.services.customer_search import find_code, get_customer_page
from tikra.services.customers import CustomerInput, get_customer_by_external_id, insert_customer
from tikra.services.pagination import slice_page
from tikra.services.redemption_history import RedemptionFilter, get_redemption_page

CUSTOMERS_PATH = "/back-office/customers"

router = APIRouter(prefix="/customers")


class CustomerForm(PageForm):
    external_id = StringField(
        _("Customer ID"),
        description=_("The ID from your own system, not a name. Staff see its last 3 characters."),
    )
    with_code = BooleanField(
        _("Issue an account code"), description=_("A card that lasts across all purchases.")
    )


@router.get("")
async def list_customers(
    page: CurrentPage, prefix: str = "", page_number: PageNumber = 1
) -> Response:
    customers = await get_customer_page(
        page.session, organisation_id=page.organisation.id, prefix=prefix, page_number=page_number
    )
    return page.render("customers/list.html", customers=customers, search_text=prefix, code=None)


@router.post("")
async def search_customers(page: CurrentPage) -> Response:
    """The text can be a code, so it is posted, and reaches a URL only if it is not one."""
    text = str(page.form_data.get("text", "")).strip()
    code = await find_code(page.session, organisation_id=page.organisation.id, text=text)
    customers = await get_customer_page(
        page.session, organisation_id=page.organisation.id, prefix=text, page_number=1
    )
    customer_ids = {summary.customer.id for summary in customers.items}
    if not text:
        path = CUSTOMERS_PATH
    elif code is not None and customer_ids <= {code.customer_id}:
        path = f"{get_customer_path(code.customer_id)}#code-{code.id}"
    elif code is None and len(customer_ids) == 1:
        path = get_customer_path(customer_ids.pop())
    elif code is None and customer_ids:
        path = f"{CUSTOMERS_PATH}?{urlencode({'prefix': text})}"
    else:
        return page.render("customers/list.html", customers=customers, search_text=text, code=code)
    return build_redirect(page.request, path)


@router.api_route("/new", methods=FORM_METHODS)
async def add_customer(page: CurrentPage) -> Response:
    form = page.build_form(CustomerForm, with_code=True)
    if page.is_submission:
        async with page.catch_form_errors(form):
            return await _save_customer(page, form)
    return page.render("customers/form.html", form=form)


async def _save_customer(page: PageContext, form: CustomerForm) -> Response:
    data = form.parse(CustomerInput)
    customer = await insert_customer(page.session, actor=page.actor, data=data, now=page.now)
    if customer is None:
        existing = await get_customer_by_external_id(
            page.session, organisation_id=page.organisation.id, external_id=data.external_id
        )
        message = page.gettext("This customer already exists. Nothing was changed.")
        return build_redirect(page.request, get_customer_path(existing.id), message, level="info")
    if form.with_code.data:
        code_input = CodeInput(customer_id=customer.id, kind=CodeKind.ACCOUNT)
        await issue_code(page.session, actor=page.actor, data=code_input, now=page.now)
    message = page.gettext("Customer added.")
    return await page.commit_and_redirect(get_customer_path(customer.id), message)


@router.get("/{customer_id}")
async def show_customer(
    page: CurrentPage,
    customer_id: UUID,
    page_number: PageNumber = 1,
    balances_page: Annotated[int, Query(ge=1)] = 1,
    codes_page: Annotated[int, Query(ge=1)] = 1,
) -> Response:
    customer = await page.get_row(Customer, customer_id)
    balances = await list_balances(page.session, customer=customer, now=page.now)
    code_states = await list_code_states(page.session, customer=customer, now=page.now)
    code_states.sort(key=lambda state: state.status is not CodeStatus.ACTIVE)
    filters = RedemptionFilter(organisation_id=page.organisation.id, customer_id=customer.id)
    return page.render(
        "customers/detail.html",
        customer=customer,
        balances=slice_page(balances, balances_page),
        code_states=slice_page(code_states, codes_page),
        history=await get_redemption_page(page.session, filters=filters, page_number=page_number),
    )
