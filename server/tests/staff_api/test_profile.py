from tikra.services.organisations import OrganisationInput, update_organisation


async def test_profile_follows_move_to_other_site(client, factory):
    site = await factory.create_site(name="London Bridge", timezone="Europe/London")
    await factory.update_operator(factory.operator, site_id=site.id)

    response = await client.get("/me")

    expected_site = {"id": str(site.id), "name": "London Bridge", "timezone": "Europe/London"}
    assert response.json()["site"] == expected_site


async def test_profile_includes_support_contacts(client, factory):
    data = OrganisationInput(
        name="Wash", timezone="UTC", support_phone="+370 600 00000", support_email="a@example.com"
    )
    await factory.call_as_actor(update_organisation, data=data)

    organisation = (await client.get("/me")).json()["organisation"]

    assert organisation["supportPhone"] == "+370 600 00000"
    assert organisation["supportEmail"] == "a@example.com"


async def test_locale_change_is_stored(client):
    await client.patch("/me", json={"locale": "lt"})

    assert (await client.get("/me")).json()["locale"] == "lt"
