import pytest
from structlog.testing import capture_logs

from tests.support.back_office import get_heading, get_link, get_table_rows, get_texts

CODE = "7K3M9Q2XH4TB"


@pytest.fixture
async def code(factory):
    return await factory.create_account_code(await factory.create_customer("C-100"), code=CODE)


@pytest.mark.usefixtures("code")
@pytest.mark.parametrize("text", [CODE, "7k3m-9q2x-h4tb", "ŲKĘM„QČXHĖTB\r\n", " c-100 ", "C-1"])
async def test_only_match_opens_customer(back_office, text):
    response = await back_office.submit_form("/customers", text=text)

    assert get_heading(response) == "C-100"


async def test_revoked_code_is_found(back_office, factory, code):
    await factory.revoke_code(code)

    response = await back_office.submit_form("/customers", text=CODE)

    assert get_texts(response, f"#code-{code.id} .badge") == ["Revoked"]


async def test_several_matches_are_listed(back_office, factory):
    await factory.create_customer("C-10")
    await factory.create_customer("C-1")
    await factory.create_customer("D-1")

    response = await back_office.submit_form("/customers", text="c-1")

    assert [row[0] for row in get_table_rows(response)] == ["C-1", "C-10"]


async def test_code_that_equals_another_customers_id_offers_both(back_office, factory, code):
    await factory.create_customer(CODE)

    response = await back_office.submit_form("/customers", text=CODE)

    assert [row[0] for row in get_table_rows(response)] == [CODE]
    assert get_link(response, "Open that customer").path.endswith(str(code.customer_id))


async def test_other_organisations_code_is_not_found(back_office, other_factory):
    await other_factory.create_account_code(code=CODE)

    response = await back_office.submit_form("/customers", text=CODE)

    assert get_texts(response, ".empty-state-title") == ["Nothing found"]


@pytest.mark.usefixtures("code")
@pytest.mark.parametrize("text", [CODE, "5T8W2N6RJ9CD"])
async def test_searched_code_reaches_no_url_or_log(back_office, text):
    with capture_logs() as log_entries:
        response = await back_office.submit_form("/customers", text=text)

    urls = [hop.url for hop in (*response.history, response)]
    assert text not in f"{urls} {log_entries}"
