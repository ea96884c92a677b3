"""Discovers the back office's routes, and creates a row for each kind of path parameter."""

from typing import NamedTuple

from fastapi.routing import iter_route_contexts

from tests.support.factory import generate_unique_name
from tests.support.imports import Importer, build_row
from tests.support.tickets import issue_batch
from tikra.back_office.app import create_back_office


class Route(NamedTuple):
    method: str
    path: str

    def __str__(self):
        return f"{self.method} {self.path}"


PROTECTED_ROUTES = [
    Route(method, route.path)
    for route in iter_route_contexts(create_back_office(listener=None).routes)
    for method in sorted(route.methods or ())
    if route.path != "/sign-in"
]
GET_ROUTES = [route for route in PROTECTED_ROUTES if route.method == "GET"]
POST_ROUTES = [route for route in PROTECTED_ROUTES if route.method == "POST"]


async def create_path_rows(factory, name="Example"):
    """Return an id for each path parameter. Every text that a user can choose is name."""
    site = await factory.create_site(name=name)
    operator = await factory.create_operator(
        display_name=name, login=generate_unique_name(name), site_id=site.id
    )
    preset = await factory.create_preset(name_en=name, name_lt=name)
    customer = await factory.create_customer(name)
    entitlement = await factory.create_entitlement(
        customer, external_id=name, service_name_en=name, service_name_lt=name
    )
    importer = Importer(factory, factory.settings.upload_directory)
    rows = {
        "administrator_id": await factory.create_administrator(),
        "api_key_id": (await factory.create_api_key(name)).api_key,
        "batch_id": await issue_batch(factory, preset, ticket_count=1, note=name),
        "code_id": await factory.create_ticket(entitlement, code=generate_unique_name(name)),
        "customer_id": customer,
        "entitlement_id": entitlement,
        "import_id": await importer.upload_rows(build_row(customer_id=name, service=name)),
        "operator_id": operator,
        "preset_id": preset,
        "redemption_id": await factory.create_redemption(entitlement, operator=operator, site=site),
        "site_id": site,
    }
    return {parameter: row.id for parameter, row in rows.items()}
