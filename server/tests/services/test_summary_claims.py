from datetime import date

from sqlmodel import func, select

from tests.support.factory import get_now
from tests.support.summaries import create_recipient
from tikra.services.daily_summaries import DueSummary, claim_summary


async def test_claim_transaction_may_stay_idle_during_slow_smtp_exchange(database, factory):
    summary = DueSummary((await create_recipient(factory)).id, date(2027, 1, 8))
    select_timeout = select(func.current_setting("idle_in_transaction_session_timeout"))

    async with database.create_write_session() as session:
        await claim_summary(session, summary=summary, now=get_now())

        assert (await session.exec(select_timeout)).one() == "10min"
