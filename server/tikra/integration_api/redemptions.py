from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Query

from tikra.integration_api.dependencies import ApiKeyActor
from tikra.integration_api.schemas import (
    RedemptionPageResponse,
    RedemptionQuery,
    RedemptionResponse,
)
from tikra.models import Redemption, Site
from tikra.services import redemption_history, reversals
from tikra.services.dates import resolve_start
from tikra.services.redemption_events import publish_redemption_event
from tikra.services.redemption_history import RedemptionFilter
from tikra.services.reversals import ReversalInput
from tikra.services.rows import get_row
from tikra.web.dependencies import AppResources, DatabaseSession, Now

router = APIRouter(prefix="/redemptions", tags=["redemptions"])


@router.get("")
async def list_redemptions(
    query: Annotated[RedemptionQuery, Query()], actor: ApiKeyActor, session: DatabaseSession
) -> RedemptionPageResponse:
    """Newest first."""
    organisation_id = actor.organisation_id
    if query.site_id is not None:
        await get_row(session, Site, organisation_id=organisation_id, row_id=query.site_id)
    after = None
    if query.cursor is not None:
        after = await get_row(
            session, Redemption, organisation_id=organisation_id, row_id=query.cursor
        )
    filters = RedemptionFilter(
        organisation_id=organisation_id,
        site_id=query.site_id,
        created_from=resolve_start(query.created_from, actor.timezone)
        if query.created_from
        else None,
        created_before=resolve_start(query.created_before, actor.timezone)
        if query.created_before
        else None,
    )
    records = await redemption_history.list_redemptions(
        session, filters=filters, after=after, limit=query.limit + 1
    )
    items = [RedemptionResponse.from_record(record) for record in records[: query.limit]]
    has_next_page = len(records) > query.limit
    return RedemptionPageResponse(items=items, next_cursor=items[-1].id if has_next_page else None)


@router.post("/{redemption_id}/reverse")
async def reverse_redemption(
    redemption_id: UUID,
    body: ReversalInput,
    actor: ApiKeyActor,
    background_tasks: BackgroundTasks,
    resources: AppResources,
    session: DatabaseSession,
    now: Now,
) -> RedemptionResponse:
    """Reversing a rejected or already reversed redemption gives 409."""
    await reversals.reverse_redemption(
        session, actor=actor, redemption_id=redemption_id, data=body, now=now
    )
    record = await redemption_history.get_redemption(
        session,
        filters=RedemptionFilter(organisation_id=actor.organisation_id),
        redemption_id=redemption_id,
    )
    await session.commit()
    background_tasks.add_task(
        publish_redemption_event, resources.database, organisation_id=actor.organisation_id
    )
    return RedemptionResponse.from_record(record)
