from fastapi import Depends, FastAPI

from tikra.back_office.dependencies import get_page_context
from tikra.back_office.error_pages import add_error_pages
from tikra.back_office.routes import (
    account,
    sign_in,
    sites,
)
from tikra.back_office.security_headers import SecurityHeadersMiddleware
from tikra.back_office.static_files import STATIC_DIRECTORY, CachedStaticFiles
from tikra.fonts import FONT_DIRECTORY
from tikra.web.middleware import BodySizeLimitMiddleware

# A 10 MB import file, and room for the multipart encoding.
MAX_BODY_BYTES = 11 * 1024 * 1024

_PROTECTED_ROUTERS = (
    account.router,
    sites.router,
)


def create_back_office() -> FastAPI:
    app = FastAPI(openapi_url=None)
    app.add_middleware(BodySizeLimitMiddleware, max_bytes=MAX_BODY_BYTES)
    app.add_middleware(SecurityHeadersMiddleware)
    add_error_pages(app)
    app.mount("/static", CachedStaticFiles(directory=STATIC_DIRECTORY))
    app.mount("/fonts", CachedStaticFiles(directory=FONT_DIRECTORY))
    app.include_router(sign_in.router)
    for router in _PROTECTED_ROUTERS:
        app.include_router(router, dependencies=[Depends(get_page_context)])
    return app
