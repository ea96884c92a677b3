from tests.support.back_office import get_field_errors

FIELDS = {"name": "Baltic Wash", "timezone": "Europe/Riga", "support_phone": "+370 600 00000"}


async def test_settings_are_saved(back_office, factory):
    await back_office.submit_form("/settings", support_email=" ", **FIELDS)

    stored = await factory.reload_row(factory.organisation)
    assert stored.model_dump(exclude={"id", "created_at"}) == FIELDS | {"support_email": None}


async def test_invalid_support_phone_is_refused(back_office):
    response = await back_office.submit_form("/settings", **FIELDS | {"support_phone": "call me"})

    assert get_field_errors(response) == {
        "support_phone": "Enter a phone number, such as +370 600 00000."
    }
