from tests.support.back_office import get_texts


async def get_integration_status(create_client, secret):
    return (await create_client(secret).get("/integration/v1/sites")).status_code


async def test_displayed_key_authenticates_requests(back_office, create_client):
    response = await back_office.submit_form("/api-keys/new", name="Web shop")

    [secret] = get_texts(response, "#secret")
    assert await get_integration_status(create_client, secret) == 200


async def test_list_shows_only_key_prefix(back_office, factory):
    _, secret = await factory.create_api_key()

    response = await back_office.get("/api-keys")

    assert get_texts(response, "td code") == [f"{secret[:10]}…"]


async def test_revoked_key_is_refused(back_office, create_client, factory):
    api_key, secret = await factory.create_api_key()

    await back_office.submit_form(f"/api-keys/{api_key.id}/revoke")

    assert await get_integration_status(create_client, secret) == 401
