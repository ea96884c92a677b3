"""The ASGI application: `uvicorn tikra.main:create_app --factory`."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import anyio
from starlette.applications import Starlette
from starlette.middleware import Middleware
from starlette.responses import RedirectResponse
from starlette.routing import Mount, Route

from tikra.back_office.app import create_back_office
from tikra.back_office.paths import BACK_OFFICE_PATH, OVERVIEW_PATH
from tikra.database import Database
from tikra.integration_api.app import create_integration_api
from tikra.logs import configure_logging
from tikra.services.redemption_listener import RedemptionListener
from tikra.settings import Settings, load_settings
from tikra.staff_api.app import create_staff_api
from tikra.web.dependencies import Resources
from tikra.web.middleware import RequestContextMiddleware


def create_app() -> Starlette:
    settings = load_settings(Settings)
    configure_logging()
    app = build_app(Resources(settings, Database(settings.database_url)))
    # Exclude the objects of start-up from garbage collections, which pause every request.
    gc.collect()
    gc.freeze()
    return app


def build_app(resources: Resources) -> Starlette:
    listener = RedemptionListener(resources.settings.database_url)
    mounted_apps = {
        BACK_OFFICE_PATH: create_back_office(listener),
        "/integration/v1": create_integration_api(),
        "": create_staff_api(),
    }
    for mounted_app in mounted_apps.values():
        mounted_app.state.resources = resources

    @asynccontextmanager
    async def run_lifespan(_app: Starlette) -> AsyncIterator[None]:
        async with anyio.create_task_group() as task_group:
            task_group.start_soon(listener.listen_forever)
            yield
            task_group.cancel_scope.cancel()
        await resources.database.close()

    return Starlette(
        routes=[
            Route(BACK_OFFICE_PATH, RedirectResponse(OVERVIEW_PATH)),
            *(Mount(path, mounted_app) for path, mounted_app in mounted_apps.items()),
        ],
        middleware=[Middleware(RequestContextMiddleware)],
        lifespan=run_lifespan,
    )
