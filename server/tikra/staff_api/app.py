from fastapi import FastAPI

from tikra.errors import ErrorCode
from tikra.staff_api import auth, health, lookup, profile, redemptions
from tikra.web.json_api import create_json_api
from tikra.web.json_errors import declare_errors


def create_staff_api() -> FastAPI:
    app = create_json_api(title="Tikra staff API")
    session_errors = declare_errors(ErrorCode.INVALID_TOKEN, ErrorCode.NOT_AUTHORISED)
    app.include_router(health.router)
    app.include_router(lookup.router, responses=session_errors)
    app.include_router(redemptions.router, responses=session_errors)
    app.include_router(profile.router, responses=session_errors)
    app.include_router(auth.router)
    return app
