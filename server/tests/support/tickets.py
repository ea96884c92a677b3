"""Creates and reads ticket batches."""

from tikra.services import ticket_batches, ticket_usage


async def issue_batch(factory, preset=None, *, now=None, **fields):
    """Issue three single-use tickets, unless fields say otherwise."""
    preset = preset or await factory.create_preset(uses=1)
    data = ticket_batches.TicketBatchInput(**{"preset_id": preset.id, "ticket_count": 3} | fields)
    return await factory.call_as_actor(ticket_batches.issue_ticket_batch, data=data, now=now)


async def revoke_batch(factory, batch):
    return await factory.call_as_actor(ticket_batches.revoke_ticket_batch, batch_id=batch.id)


async def list_valid_tickets(factory, batch):
    return await factory.call_service(ticket_usage.list_valid_tickets, batch=batch)


async def get_status_counts(factory, batch, *, now=None):
    usage = await factory.call_service(
        ticket_usage.get_batch_usage,
        organisation_id=factory.organisation.id,
        batch_id=batch.id,
        now=now,
    )
    return usage.status_counts
