from babel import negotiate_locale
from fastapi import Request

from tikra.back_office.cookies import Cookie
from tikra.i18n import Translator
from tikra.models import Locale


def get_request_translator(request: Request) -> Translator:
    """Choose the language of a page that has no administrator: sign-in and the error pages."""
    browser_languages = request.headers.get("Accept-Language", "").split(",")
    preferred_languages = [
        request.query_params.get("locale", ""),
        request.cookies.get(Cookie.LOCALE, ""),
        *(language.partition(";")[0].strip() for language in browser_languages),
    ]
    language = negotiate_locale(preferred_languages, list(Locale), sep="-")
    return Translator(Locale(language.lower()) if language else Locale.EN)
