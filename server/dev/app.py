"""The production application, with the sample codes page and CORS for the browser preview."""

from starlette.applications import Starlette
from starlette.middleware.cors import CORSMiddleware
from starlette.routing import Route

from dev.codes_page import CODES_PAGE_PATH, render_codes_page
from dev.settings import DevSettings
from tikra.database import Database
from tikra.logs import configure_logging
from tikra.main import build_app
from tikra.settings import load_settings
from tikra.web.dependencies import Resources


def create_dev_app() -> Starlette:
    settings = load_settings(DevSettings)
    configure_logging()
    app = build_app(Resources(settings, Database(settings.database_url)))
    app.routes.insert(0, Route(CODES_PAGE_PATH, render_codes_page))
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"]
    )
    return app
