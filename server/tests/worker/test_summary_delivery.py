import asyncio
from datetime import date

import pytest

from dev.server_process import find_free_port
from tests.support.factory import get_now
from tests.support.summaries import create_recipient, update_administrator
from tikra.models import SummaryDelivery
from tikra.services.daily_summaries import DueSummary
from tikra.worker import jobs
from tikra.worker.mail import MAIL_ERRORS


@pytest.fixture
async def administrator(factory):
    return await create_recipient(factory)


async def deliver_summary(administrator, settings):
    summary = DueSummary(administrator.id, date(2027, 1, 8))
    await jobs.deliver_summary(summary, settings=settings, now=get_now())


async def test_repeated_delivery_sends_no_second_copy(administrator, mailbox, worker_settings):
    await deliver_summary(administrator, worker_settings)

    await deliver_summary(administrator, worker_settings)

    assert mailbox.recipients == [administrator.login]


async def test_concurrent_deliveries_send_one_copy(administrator, mailbox, worker_settings):
    await asyncio.gather(*(deliver_summary(administrator, worker_settings) for _ in range(4)))

    assert mailbox.recipients == [administrator.login]


async def test_failure_after_server_accepted_message_counts_as_delivered(
    administrator, factory, mailbox, worker_settings
):
    mailbox.fails_on_quit = True

    await deliver_summary(administrator, worker_settings)

    assert len(await factory.list_rows(SummaryDelivery)) == 1


async def test_unreachable_server_records_no_delivery(administrator, factory, worker_settings):
    worker_settings.smtp_port = find_free_port()

    with pytest.raises(MAIL_ERRORS):
        await deliver_summary(administrator, worker_settings)

    assert await factory.list_rows(SummaryDelivery) == []


async def test_starttls_does_not_fall_back_to_plain_text(administrator, mailbox, worker_settings):
    worker_settings.smtp_security = "starttls"

    with pytest.raises(MAIL_ERRORS):
        await deliver_summary(administrator, worker_settings)

    assert mailbox.messages == []


@pytest.mark.parametrize("values", [{"daily_summary_enabled": False}, {"active": False}])
async def test_queued_summary_is_not_sent_after_opt_out_or_disabling(
    administrator, factory, mailbox, worker_settings, values
):
    await update_administrator(factory, administrator, **values)

    await deliver_summary(administrator, worker_settings)

    assert mailbox.messages == []


@pytest.mark.parametrize(
    "email", ["admin@office.local", "o'neil+x@example.com", "rūta@example.com"]
)
async def test_unusual_administrator_address_gets_summary(factory, mailbox, worker_settings, email):
    await deliver_summary(await create_recipient(factory, email=email), worker_settings)

    assert len(mailbox.messages) == 1
