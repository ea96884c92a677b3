"""One Jinja environment for each locale."""

import secrets
from collections.abc import Mapping
from http import HTTPStatus

from fastapi import Request
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from tikra.back_office import labels
from tikra.back_office.cookies import Cookie, delete_cookie
from tikra.back_office.flash import read_flash
from tikra.back_office.static_files import get_static_url
from tikra.i18n import LANGUAGE_NAMES, TRANSLATIONS, Translator
from tikra.models import Locale
from tikra.services.code_format import format_code
from tikra.services.pagination import MAX_PAGE_NUMBER


def _create_environment(locale: Locale) -> Environment:
    environment = Environment(
        loader=PackageLoader("tikra.back_office"),
        autoescape=True,
        undefined=StrictUndefined,
        trim_blocks=True,
        lstrip_blocks=True,
        extensions=["jinja2.ext.i18n"],
    )
    # The i18n extension adds this method at run time.
    environment.install_gettext_translations(TRANSLATIONS[locale], newstyle=True)  # type: ignore[attr-defined]
    environment.globals.update(
        LANGUAGE_NAMES=LANGUAGE_NAMES,
        MAX_PAGE_NUMBER=MAX_PAGE_NUMBER,
        format_code=format_code,
        generate_nonce=secrets.token_urlsafe,
        get_static_url=get_static_url,
        labels=labels,
        # Unlike Jinja's own, this one groups the digits of %(num)s.
        ngettext=Translator(locale).ngettext,
    )
    return environment


_ENVIRONMENTS = {locale: _create_environment(locale) for locale in Locale}


def render_template(
    template_name: str, translator: Translator, variables: Mapping[str, object]
) -> str:
    template = _ENVIRONMENTS[translator.locale].get_template(template_name)
    return template.render(variables, translator=translator)


def render_page(
    request: Request,
    template_name: str,
    translator: Translator,
    variables: Mapping[str, object],
    status_code: int = HTTPStatus.OK,
) -> HTMLResponse:
    """Render a whole page, which displays and deletes the pending flash message."""
    flash = read_flash(request)
    page_variables = {"request": request, "flash": flash, **variables}
    response = HTMLResponse(render_template(template_name, translator, page_variables), status_code)
    if flash is not None:
        delete_cookie(response, Cookie.FLASH)
    return response
