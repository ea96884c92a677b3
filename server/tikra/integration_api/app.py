from fastapi import FastAPI

from tikra.errors import ErrorCode
from tikra.integration_api import codes, customers, entitlements, operators, redemptions, sites
from tikra.web.json_api import create_json_api
from tikra.web.json_errors import declare_errors


def create_integration_api() -> FastAPI:
    app = create_json_api(title="Tikra integration API")
    errors = declare_errors(ErrorCode.INVALID_TOKEN, ErrorCode.NOT_FOUND, ErrorCode.CONFLICT)
    app.include_router(sites.router, responses=errors)
    app.include_router(operators.router, responses=errors)
    app.include_router(customers.router, responses=errors)
    app.include_router(entitlements.router, responses=errors)
    app.include_router(codes.router, responses=errors)
    app.include_router(redemptions.router, responses=errors)
    return app
