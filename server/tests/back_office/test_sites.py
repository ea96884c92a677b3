from tests.support.back_office import get_field_errors, get_notices, get_table_rows


async def test_added_site_is_listed(back_office):
    response = await back_office.submit_form("/sites/new", name="Riga", timezone="Europe/Riga")

    assert get_notices(response) == ["Site “Riga” added."]
    assert get_table_rows(response)[0][:2] == ["Riga", "Europe/Riga"]


async def test_edit_changes_site(back_office, factory):
    await back_office.submit_form(f"/sites/{factory.site.id}", name="Old Town", timezone="UTC")

    site = await factory.reload_row(factory.site)
    assert (site.name, site.timezone) == ("Old Town", "UTC")


async def test_invalid_site_gets_error_beside_each_field(back_office):
    response = await back_office.submit_form("/sites/new", name=" ", timezone="Mars/Olympus")

    assert response.status_code == 422
    assert get_field_errors(response) == {
        "name": "Fill in this field.",
        "timezone": "Choose one of the options.",
    }
