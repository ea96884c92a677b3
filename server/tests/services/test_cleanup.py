from datetime import timedelta

import pytest

from tests.support.factory import get_now
from tikra.models import AuthSession, FormSubmission, SignInFailure, SummaryDelivery
from tikra.services import sessions
from tikra.services.cleanup import delete_obsolete_rows


async def save_row(database, row):
    async with database.create_write_session() as session:
        session.add(row)
        await session.commit()


@pytest.mark.parametrize(("age_days", "expected_count"), [(13, 1), (15, 0)])
async def test_session_is_deleted_once_expired(factory, age_days, expected_count):
    started_at = get_now() - timedelta(days=age_days)
    await factory.call_service(sessions.start_session, account=factory.operator, now=started_at)

    await factory.call_service(delete_obsolete_rows)

    assert len(await factory.list_rows(AuthSession)) == expected_count


async def test_ended_session_is_deleted(factory):
    auth_session = await factory.call_service(sessions.start_session, account=factory.operator)
    await factory.call_service(sessions.end_session, session_id=auth_session.id)

    deleted_counts = await factory.call_service(delete_obsolete_rows)

    assert deleted_counts["sessions"] == 1
    assert await factory.list_rows(AuthSession) == []


@pytest.mark.parametrize(("age_minutes", "expected_count"), [(14, 1), (16, 0)])
async def test_sign_in_failure_is_deleted_once_outside_throttle_window(
    database, factory, age_minutes, expected_count
):
    created_at = get_now() - timedelta(minutes=age_minutes)
    await save_row(database, SignInFailure(client_key="key", created_at=created_at))

    await factory.call_service(delete_obsolete_rows)

    assert len(await factory.list_rows(SignInFailure)) == expected_count


@pytest.mark.parametrize(("age_days", "expected_count"), [(29, 1), (31, 0)])
async def test_form_submission_is_deleted_after_30_days(
    database, factory, age_days, expected_count
):
    created_at = get_now() - timedelta(days=age_days)
    await save_row(
        database, FormSubmission(organisation_id=factory.organisation.id, created_at=created_at)
    )

    await factory.call_service(delete_obsolete_rows)

    assert len(await factory.list_rows(FormSubmission)) == expected_count


@pytest.mark.parametrize(("age_days", "expected_count"), [(29, 1), (31, 0)])
async def test_summary_delivery_is_deleted_after_30_days(
    database, factory, age_days, expected_count
):
    administrator = await factory.create_administrator()
    created_at = get_now() - timedelta(days=age_days)
    delivery = SummaryDelivery(
        administrator_id=administrator.id, summary_date=created_at.date(), created_at=created_at
    )
    await save_row(database, delivery)

    await factory.call_service(delete_obsolete_rows)

    assert len(await factory.list_rows(SummaryDelivery)) == expected_count
