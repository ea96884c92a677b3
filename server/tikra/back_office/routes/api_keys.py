from uuid import UUID

from fastapi import APIRouter, Response
from wtforms import StringField

from tikra.back_office.dependencies import FORM_METHODS, CurrentPage, PageNumber
from tikra.back_office.forms import PageForm
from tikra.i18n import gettext_noop as _
from tikra.services import api_keys
from tikra.services.api_keys import ApiKeyInput
from tikra.services.pagination import slice_page

API_KEYS_PATH = "/back-office/api-keys"

router = APIRouter(prefix="/api-keys")


class ApiKeyForm(PageForm):
    name = StringField(
        _("Name"), description=_("The system that will use the key, such as “Web shop”.")
    )


@router.get("")
async def list_api_keys(page: CurrentPage, page_number: PageNumber = 1) -> Response:
    rows = await api_keys.list_api_keys(page.session, organisation_id=page.organisation.id)
    return page.render("api_keys/list.html", api_keys=slice_page(rows, page_number))


@router.api_route("/new", methods=FORM_METHODS)
async def create_api_key(page: CurrentPage) -> Response:
    form = page.build_form(ApiKeyForm)
    if page.is_submission:
        async with page.catch_form_errors(form):
            api_key, secret = await api_keys.create_api_key(
                page.session, actor=page.actor, data=form.parse(ApiKeyInput), now=page.now
            )
            await page.commit(repeat_path=API_KEYS_PATH)
            # No redirect, because secret would have to be stored to survive one.
            return page.render("api_keys/created.html", api_key=api_key, secret=secret)
    return page.render("api_keys/form.html", form=form)


@router.post("/{api_key_id}/revoke")
async def revoke_api_key(page: CurrentPage, api_key_id: UUID) -> Response:
    await api_keys.revoke_api_key(
        page.session, actor=page.actor, api_key_id=api_key_id, now=page.now
    )
    return await page.commit_and_redirect(API_KEYS_PATH, page.gettext("API key revoked."))
