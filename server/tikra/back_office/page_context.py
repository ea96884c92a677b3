"""What a handler needs to answer one request of a signed-in administrator."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import date, datetime
from http import HTTPStatus
from typing import TypeVar
from uuid import UUID, uuid5

from fastapi import Request, Response
from pydantic import ValidationError
from sqlmodel.ext.asyncio.session import AsyncSession
from starlette.datastructures import FormData

from tikra.back_office.cookies import Cookie
from tikra.back_office.csrf import build_csrf_token
from tikra.back_office.flash import build_redirect
from tikra.back_office.forms import PageForm
from tikra.back_office.paths import get_path_with_query
from tikra.back_office.templating import render_page
from tikra.errors import RuleViolationError
from tikra.i18n import Translator
from tikra.models import Administrator, Organisation
from tikra.services.audit import Actor, build_administrator_actor
from tikra.services.dates import get_local_date
from tikra.services.form_submissions import store_redirect_path
from tikra.services.rows import OrganisationRowT, get_row

FormT = TypeVar("FormT", bound=PageForm)


@dataclass(frozen=True)
class PageContext:
    request: Request
    form_data: FormData
    session: AsyncSession
    administrator: Administrator
    organisation: Organisation
    now: datetime

    @property
    def actor(self) -> Actor:
        return build_administrator_actor(self.administrator, self.organisation)

    @property
    def translator(self) -> Translator:
        return Translator(self.administrator.locale, self.organisation.timezone)

    @property
    def today(self) -> date:
        return get_local_date(self.now, self.organisation.timezone)

    @property
    def is_submission(self) -> bool:
        return self.request.method not in {"GET", "HEAD"}

    @property
    def submission_id(self) -> UUID:
        """Equal for two requests only if they send one rendered form with the same values.

        form_data includes the nonce that each rendering of a form gets.
        """
        return uuid5(self.administrator.id, f"{self.request.url.path} {self.form_data!r}")

    def gettext(self, message: str, /, **values: object) -> str:
        return self.translator.gettext(message, **values)

    async def get_row(self, model: type[OrganisationRowT], row_id: UUID) -> OrganisationRowT:
        return await get_row(
            self.session, model, organisation_id=self.organisation.id, row_id=row_id
        )

    def build_form(self, form_class: type[FormT], /, **initial: object) -> FormT:
        """Return the form with the submitted values or, for a GET request, with initial."""
        if self.is_submission:
            return form_class(self.translator, self.form_data)
        return form_class(self.translator, initial=initial)

    @asynccontextmanager
    async def catch_form_errors(self, form: PageForm) -> AsyncIterator[None]:
        """If the block refuses an input, roll back, add the errors to form and continue."""
        loaded_rows = list(self.session)
        try:
            yield
        except (ValidationError, RuleViolationError) as error:
            form.add_errors(error)
            await self.session.rollback()
            # A rollback expires every row, and a template cannot await a reload.
            for row in loaded_rows:
                await self.session.refresh(row)

    async def commit(self, *, repeat_path: str) -> None:
        """Commit the submission. Sending it again only redirects to repeat_path."""
        await store_redirect_path(
            self.session, submission_id=self.submission_id, redirect_path=repeat_path
        )
        await self.session.commit()

    async def commit_and_redirect(self, path: str, message: str | None = None) -> Response:
        await self.commit(repeat_path=path)
        return build_redirect(self.request, path, message)

    def render(self, template_name: str, /, **variables: object) -> Response:
        """Render a page. The status is 422 if one of variables is a form with errors."""
        has_errors = any(isinstance(form, PageForm) and form.errors for form in variables.values())
        page_variables = {
            "administrator": self.administrator,
            "organisation": self.organisation,
            "now": self.now,
            "current_path": get_path_with_query(self.request),
            "csrf_token": build_csrf_token(self.request, self.request.cookies[Cookie.SESSION]),
        }
        status_code = HTTPStatus.UNPROCESSABLE_ENTITY if has_errors else HTTPStatus.OK
        return render_page(
            self.request, template_name, self.translator, page_variables | variables, status_code
        )
