"""The signed-in administrator's own account."""

from fastapi import APIRouter, Response
from wtforms import BooleanField, PasswordField, SelectField

from tikra.back_office.cookies import Cookie, delete_cookie, set_cookie, set_session_cookies
from tikra.back_office.dependencies import FORM_METHODS, CurrentPage, NextPath, SessionId
from tikra.back_office.forms import LANGUAGE_CHOICES, PageForm
from tikra.back_office.page_context import PageContext
from tikra.back_office.paths import SIGN_IN_PATH, get_local_path
from tikra.i18n import gettext_noop as _
from tikra.models import Locale
from tikra.services.accounts import PasswordChangeInput, change_own_password
from tikra.services.administrators import PreferencesUpdate, update_preferences
from tikra.services.sessions import end_session, start_session

ACCOUNT_PATH = "/back-office/account"

router = APIRouter()


class PreferencesForm(PageForm):
    locale = SelectField(_("Language"), choices=LANGUAGE_CHOICES)
    daily_summary_enabled = BooleanField(
        _("Daily summary"),
        description=_("Email me yesterday’s totals by site and service every morning."),
    )


class PasswordChangeForm(PageForm):
    current_password = PasswordField(_("Current password"))
    new_password = PasswordField(
        _("New password"),
        description=_("At least 8 characters. You will be signed out on your other devices."),
    )


@router.api_route("/account", methods=FORM_METHODS)
async def edit_preferences(page: CurrentPage) -> Response:
    form = page.build_form(PreferencesForm, **page.administrator.model_dump())
    if page.is_submission:
        async with page.catch_form_errors(form):
            data = form.parse(PreferencesUpdate)
            return await _save_preferences(page, data, ACCOUNT_PATH, _("Changes saved."))
    password_form = PasswordChangeForm(page.translator)
    return page.render("account.html", preferences_form=form, password_form=password_form)


@router.api_route("/account/password", methods=FORM_METHODS)
async def change_password(page: CurrentPage) -> Response:
    administrator = page.administrator
    form = page.build_form(PasswordChangeForm)
    if page.is_submission:
        async with page.catch_form_errors(form):
            data = form.parse(PasswordChangeInput)
            await change_own_password(
                page.session, actor=page.actor, account=administrator, data=data, now=page.now
            )
            auth_session = await start_session(page.session, account=administrator, now=page.now)
            message = page.gettext("Password changed.")
            response = await page.commit_and_redirect(ACCOUNT_PATH, message)
            set_session_cookies(page.request, response, administrator, auth_session, now=page.now)
            return response
    preferences_form = PreferencesForm(page.translator, initial=administrator.model_dump())
    return page.render("account.html", preferences_form=preferences_form, password_form=form)


@router.post("/account/language")
async def change_language(page: CurrentPage, locale: Locale, next_path: NextPath = "") -> Response:
    return await _save_preferences(
        page, PreferencesUpdate(locale=locale), get_local_path(next_path)
    )


@router.post("/sign-out")
async def sign_out(page: CurrentPage, session_id: SessionId) -> Response:
    await end_session(page.session, session_id=session_id, now=page.now)
    response = await page.commit_and_redirect(SIGN_IN_PATH)
    delete_cookie(response, Cookie.SESSION)
    return response


async def _save_preferences(
    page: PageContext, data: PreferencesUpdate, path: str, message_id: str | None = None
) -> Response:
    update_preferences(
        page.session, actor=page.actor, administrator=page.administrator, data=data, now=page.now
    )
    response = await page.commit_and_redirect(path, message_id and page.gettext(message_id))
    set_cookie(page.request, response, Cookie.LOCALE, page.administrator.locale)
    return response
