"""The signed-in administrator's own account."""

from fastapi import APIRouter, Response

from tikra.back_office.cookies import Cookie, delete_cookie, set_cookie
from tikra.back_office.dependencies import CurrentPage, NextPath, SessionId
from tikra.back_office.paths import SIGN_IN_PATH, get_local_path
from tikra.models import Locale
from tikra.services.administrators import PreferencesUpdate, update_preferences
from tikra.services.sessions import end_session

router = APIRouter()


@router.post("/account/language")
async def change_language(page: CurrentPage, locale: Locale, next_path: NextPath = "") -> Response:
    update_preferences(
        page.session,
        actor=page.actor,
        administrator=page.administrator,
        data=PreferencesUpdate(locale=locale),
        now=page.now,
    )
    response = await page.commit_and_redirect(get_local_path(next_path))
    set_cookie(page.request, response, Cookie.LOCALE, locale)
    return response


@router.post("/sign-out")
async def sign_out(page: CurrentPage, session_id: SessionId) -> Response:
    await end_session(page.session, session_id=session_id, now=page.now)
    response = await page.commit_and_redirect(SIGN_IN_PATH)
    delete_cookie(response, Cookie.SESSION)
    return response
