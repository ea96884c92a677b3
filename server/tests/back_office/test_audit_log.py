from datetime import date

import pytest

from tests.support.back_office import get_text, get_texts, parse_html
from tests.support.back_office_routes import create_path_rows
from tikra.back_office.audit_messages import DETAIL_LABELS
from tikra.models import AuditAction, AuditEvent, Locale
from tikra.services.administrators import PreferencesUpdate
from tikra.services.audit import record_audit_event
from tikra.services.catalogue import PresetInput
from tikra.services.entitlements import EntitlementUpdate
from tikra.services.operators import OperatorUpdate
from tikra.services.organisations import OrganisationInput
from tikra.services.sites import SiteInput


async def get_latest_entry(back_office):
    entry = parse_html(await back_office.get("/audit-log")).select_one(".audit-text")
    return [get_text(line) for line in entry.select("p")]


async def record_every_action(session, *, customer, **arguments):
    for action in AuditAction:
        record_audit_event(
            session,
            action,
            subject_id=customer.id,
            subject_name="Example",
            customer_id=customer.id,
            **arguments,
        )


@pytest.mark.parametrize("locale", Locale)
async def test_every_action_has_its_own_sentence(back_office, factory, locale):
    await back_office.submit_form(f"/account/language?locale={locale}")
    await factory.call_as_actor(record_every_action, customer=await factory.create_customer())

    sentences = get_texts(await back_office.get("/audit-log"), ".audit-sentence")

    assert len(set(sentences[: len(AuditAction)])) == len(AuditAction)


@pytest.mark.parametrize(
    "model",
    [
        EntitlementUpdate,
        OperatorUpdate,
        OrganisationInput,
        PreferencesUpdate,
        PresetInput,
        SiteInput,
    ],
)
def test_every_editable_field_has_label(model):
    assert model.model_fields.keys() - {"password"} <= DETAIL_LABELS.keys()


async def test_every_detail_of_creation_has_label(factory):
    await create_path_rows(factory)

    names = {name for event in await factory.list_rows(AuditEvent) for name in event.details}
    assert names <= DETAIL_LABELS.keys()


async def test_entry_names_administrator_and_old_and_new_value(back_office, factory):
    customer = await factory.create_customer("C-1")
    entitlement = await factory.create_entitlement(customer, valid_until=date(2099, 1, 31))

    await back_office.submit_form(
        f"/entitlements/{entitlement.id}/extend", valid_until="2099-03-31"
    )

    assert await get_latest_entry(back_office) == [
        "admin@example.com changed Premium car wash for C-1.",
        "Valid until: 31 Jan 2099 → 31 Mar 2099",
    ]


async def test_entry_names_api_key_and_sites(back_office, integration_client, factory):
    site = await factory.create_site(name="Kaunas North")

    await integration_client.patch(
        f"/operators/{factory.operator.id}", json={"siteId": str(site.id), "active": False}
    )

    assert await get_latest_entry(back_office) == [
        "API key Web shop changed the operator account Test Operator.",
        "Site: Vilnius Central → Kaunas North",
        "Can sign in: Yes → No",
    ]


async def test_entry_is_translated_with_its_values(back_office, factory):
    await factory.create_preset()
    entitlement = await factory.create_entitlement(await factory.create_customer("C-1"))
    await back_office.submit_form("/account/language?locale=lt")

    await back_office.submit_form(f"/entitlements/{entitlement.id}/suspend")

    assert await get_latest_entry(back_office) == [
        "admin@example.com pakeitė kliento C-1 paslaugą Aukščiausios klasės plovimas.",
        "Būsena: Galioja → Sustabdyta",
    ]


async def test_log_filters_by_actor(back_office, administrator):
    await back_office.submit_form("/sites/new", name="Riga", timezone="Europe/Riga")

    response = await back_office.get("/audit-log", actor_id=administrator.id)

    assert get_texts(response, ".audit-sentence") == ["admin@example.com added the site Riga."]


@pytest.mark.parametrize("parameters", [{"first_day": "2099-01-01"}, {"last_day": "2020-01-01"}])
async def test_log_filters_by_date(back_office, parameters):
    response = await back_office.get("/audit-log", **parameters)

    assert get_texts(response, ".empty-state-title") == ["Nothing matches these filters"]
