from fastapi import APIRouter

from tikra.integration_api.dependencies import ApiKeyActor
from tikra.services import sites
from tikra.services.sites import SiteInput
from tikra.web.dependencies import DatabaseSession, Now
from tikra.web.schemas import SiteResponse

router = APIRouter(prefix="/sites", tags=["sites"])


@router.get("")
async def list_sites(actor: ApiKeyActor, session: DatabaseSession) -> list[SiteResponse]:
    rows = await sites.list_sites(session, organisation_id=actor.organisation_id)
    return [SiteResponse.model_validate(site) for site in rows]


@router.post("")
async def create_site(
    body: SiteInput, actor: ApiKeyActor, session: DatabaseSession, now: Now
) -> SiteResponse:
    site = await sites.create_site(session, actor=actor, data=body, now=now)
    await session.commit()
    return SiteResponse.model_validate(site)
