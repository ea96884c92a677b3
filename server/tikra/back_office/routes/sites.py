from uuid import UUID

from fastapi import APIRouter, Response
from wtforms import SelectField, StringField

from tikra.back_office.dependencies import FORM_METHODS, CurrentPage, PageNumber
from tikra.back_office.forms import TIMEZONE_CHOICES, PageForm
from tikra.i18n import gettext_noop as _
from tikra.models import Site
from tikra.services import sites
from tikra.services.pagination import slice_page
from tikra.services.sites import SiteInput

SITES_PATH = "/back-office/sites"

router = APIRouter(prefix="/sites")


class SiteForm(PageForm):
    name = StringField(_("Name"))
    timezone = SelectField(
        _("Time zone"),
        choices=TIMEZONE_CHOICES,
        description=_("The app shows this site’s times and its “today” in this time zone."),
    )


@router.get("")
async def list_sites(page: CurrentPage, page_number: PageNumber = 1) -> Response:
    rows = await sites.list_sites(page.session, organisation_id=page.organisation.id)
    return page.render("sites/list.html", sites=slice_page(rows, page_number))


@router.api_route("/new", methods=FORM_METHODS)
async def add_site(page: CurrentPage) -> Response:
    form = page.build_form(SiteForm, timezone=page.organisation.timezone)
    if page.is_submission:
        async with page.catch_form_errors(form):
            site = await sites.create_site(
                page.session, actor=page.actor, data=form.parse(SiteInput), now=page.now
            )
            message = page.gettext("Site “%(name)s” added.", name=site.name)
            return await page.commit_and_redirect(SITES_PATH, message)
    return page.render("sites/form.html", form=form, site=None)


@router.api_route("/{site_id}", methods=FORM_METHODS)
async def edit_site(page: CurrentPage, site_id: UUID) -> Response:
    site = await page.get_row(Site, site_id)
    form = page.build_form(SiteForm, **site.model_dump())
    if page.is_submission:
        async with page.catch_form_errors(form):
            data = form.parse(SiteInput)
            await sites.update_site(
                page.session, actor=page.actor, site_id=site_id, data=data, now=page.now
            )
            return await page.commit_and_redirect(SITES_PATH, page.gettext("Changes saved."))
    return page.render("sites/form.html", form=form, site=site)
