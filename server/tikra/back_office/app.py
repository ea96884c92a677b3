from fastapi import Depends, FastAPI

from tikra.back_office.dependencies import get_page_context
from tikra.back_office.error_pages import add_error_pages, render_unavailable_page
from tikra.back_office.routes import (
    account,
    administrators,
    api_keys,
    audit_log,
    catalogue,
    codes,
    customers,
    entitlements,
    imports,
    live_updates,
    operators,
    organisation,
    overview,
    printing,
    redemptions,
    sign_in,
    sites,
    tickets,
)
from tikra.back_office.security_headers import SecurityHeadersMiddleware
from tikra.back_office.static_files import STATIC_DIRECTORY, CachedStaticFiles
from tikra.fonts import FONT_DIRECTORY
from tikra.services.imports.limits import MAX_FILE_BYTES
from tikra.services.redemption_listener import RedemptionListener
from tikra.web.middleware import BodySizeLimitMiddleware, DeadlineMiddleware

# The largest import file, and room for the multipart encoding.
MAX_BODY_BYTES = MAX_FILE_BYTES + 1024 * 1024

_PROTECTED_ROUTERS = (
    account.router,
    administrators.router,
    api_keys.router,
    audit_log.router,
    catalogue.router,
    codes.router,
    customers.router,
    entitlements.router,
    operators.router,
    organisation.router,
    overview.router,
    redemptions.router,
    imports.router,
    printing.router,
    sites.router,
    tickets.router,
)


def create_back_office(listener: RedemptionListener) -> FastAPI:
    app = FastAPI(openapi_url=None)
    app.state.redemption_listener = listener
    app.add_middleware(BodySizeLimitMiddleware, max_bytes=MAX_BODY_BYTES)
    app.add_middleware(
        DeadlineMiddleware,
        build_response=render_unavailable_page,
        # Uploading or confirming a large file can take longer than the deadline.
        exempt_path_prefixes=(imports.IMPORTS_PATH,),
    )
    app.add_middleware(SecurityHeadersMiddleware)
    add_error_pages(app)
    app.mount("/static", CachedStaticFiles(directory=STATIC_DIRECTORY))
    app.mount("/fonts", CachedStaticFiles(directory=FONT_DIRECTORY))
    app.include_router(sign_in.router)
    app.include_router(live_updates.router)
    for router in _PROTECTED_ROUTERS:
        app.include_router(router, dependencies=[Depends(get_page_context)])
    return app
