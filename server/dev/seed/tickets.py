"""An expired, a revoked and a partly used batch of tickets."""

from datetime import timedelta

from dev.seed import catalogue
from dev.seed.seeder import Seeder
from tikra.models import TicketBatch
from tikra.services.catalogue import PresetInput, list_presets
from tikra.services.sessions import OperatorContext
from tikra.services.ticket_batches import TicketBatchInput, issue_ticket_batch, revoke_ticket_batch
from tikra.services.ticket_usage import list_valid_tickets

# The index of the ticket in each redemption. Two redemptions use a ticket up.
REDEEMED_TICKET_INDEXES = (0, 0, 1, 3, 3, 5, 5, 6, 8, 8)


async def seed_ticket_batches(seeder: Seeder, operator: OperatorContext) -> None:
    await _issue_batch(seeder, catalogue.EXPRESS_WASH, "Opening week", count=50, age_days=200)

    lost_batch = await _issue_batch(
        seeder, catalogue.VACUUM, "Lost in the post", count=10, age_days=40
    )
    await revoke_ticket_batch(
        seeder.session,
        actor=seeder.actor,
        batch_id=lost_batch.id,
        now=seeder.now - timedelta(days=30),
    )

    batch = await _issue_batch(seeder, catalogue.WAX, "Town fair", count=30, age_days=20)
    tickets = await list_valid_tickets(seeder.session, batch=batch, now=seeder.now)
    for offset, index in enumerate(REDEEMED_TICKET_INDEXES):
        await seeder.redeem_entitlement(
            tickets[index].entitlement, operator, age=timedelta(days=19 - offset)
        )


async def _issue_batch(
    seeder: Seeder, preset: PresetInput, note: str, *, count: int, age_days: int
) -> TicketBatch:
    presets = await list_presets(seeder.session, organisation_id=seeder.organisation.id)
    [preset_id] = [row.id for row in presets if row.name_en == preset.name_en]
    data = TicketBatchInput(preset_id=preset_id, ticket_count=count, note=note)
    return await issue_ticket_batch(
        seeder.session, actor=seeder.actor, data=data, now=seeder.now - timedelta(days=age_days)
    )
