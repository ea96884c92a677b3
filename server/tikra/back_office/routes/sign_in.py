import secrets
from http import HTTPStatus

from fastapi import APIRouter, Request, Response
from pydantic import ValidationError
from wtforms import EmailField, PasswordField

from tikra.back_office.cookies import Cookie, set_cookie, set_session_cookies
from tikra.back_office.csrf import build_csrf_token, check_csrf_token
from tikra.back_office.dependencies import NextPath, SubmittedData
from tikra.back_office.flash import build_redirect
from tikra.back_office.forms import PageForm
from tikra.back_office.locales import get_request_translator
from tikra.back_office.paths import get_local_path
from tikra.back_office.templating import render_page
from tikra.errors import (
    AccountDisabledError,
    ErrorCode,
    TooManyAttemptsError,
    WrongCredentialsError,
)
from tikra.i18n import gettext_noop as _
from tikra.models import Administrator, Locale
from tikra.services.sessions import start_session
from tikra.services.sign_in import SignInRequest, verify_credentials
from tikra.web.dependencies import ClientIpAddress, DatabaseSession, Now
from tikra.web.json_errors import HTTP_STATUSES

router = APIRouter(prefix="/sign-in")

_REFUSAL_MESSAGES = {
    ErrorCode.WRONG_CREDENTIALS: _("Wrong email or password."),
    ErrorCode.ACCOUNT_DISABLED: _("Account disabled – contact another administrator."),
    ErrorCode.TOO_MANY_ATTEMPTS: _("Too many attempts. Try again in 15 minutes."),
}


class SignInForm(PageForm):
    login = EmailField(_("Email"))
    password = PasswordField(_("Password"))


@router.get("")
async def show_sign_in(request: Request) -> Response:
    return _render_form(request, SignInForm(get_request_translator(request)), HTTPStatus.OK)


@router.post("")
async def sign_in(
    request: Request,
    form_data: SubmittedData,
    ip_address: ClientIpAddress,
    session: DatabaseSession,
    now: Now,
    next_path: NextPath = "",
    locale: Locale | None = None,
) -> Response:
    """locale is set if a language was chosen on the sign-in page."""
    check_csrf_token(request, form_data, cookie=Cookie.CSRF)
    form = SignInForm(get_request_translator(request), form_data)
    try:
        credentials = form.parse(SignInRequest)
        administrator = await verify_credentials(
            session, Administrator, credentials=credentials, ip_address=ip_address, now=now
        )
    except ValidationError as error:
        form.add_errors(error)
        return _render_form(request, form, HTTPStatus.UNPROCESSABLE_ENTITY)
    except (WrongCredentialsError, AccountDisabledError, TooManyAttemptsError) as error:
        form.add_error(None, form.translator.gettext(_REFUSAL_MESSAGES[error.error_code]))
        return _render_form(request, form, HTTP_STATUSES[error.error_code])

    administrator.locale = locale or administrator.locale
    auth_session = await start_session(session, account=administrator, now=now)
    await session.commit()
    response = build_redirect(request, get_local_path(next_path))
    set_session_cookies(request, response, administrator, auth_session, now=now)
    return response


def _render_form(request: Request, form: SignInForm, status_code: int) -> Response:
    cookie_value = request.cookies.get(Cookie.CSRF) or secrets.token_urlsafe()
    variables = {"form": form, "csrf_token": build_csrf_token(request, cookie_value)}
    response = render_page(request, "sign_in.html", form.translator, variables, status_code)
    set_cookie(request, response, Cookie.CSRF, cookie_value)
    return response
