from pathlib import Path

from fastapi import Response
from fastapi.staticfiles import StaticFiles
from starlette.types import Scope

from tikra.back_office.paths import BACK_OFFICE_PATH

STATIC_DIRECTORY = Path(__file__).parent / "static"


class CachedStaticFiles(StaticFiles):
    async def get_response(self, path: str, scope: Scope) -> Response:
        response = await super().get_response(path, scope)
        response.headers["Cache-Control"] = "public, max-age=31536000, immutable"
        return response


def get_static_url(path: str) -> str:
    """Return a URL that changes with the file, so that browsers can cache it indefinitely."""
    version = int((STATIC_DIRECTORY / path).stat().st_mtime)
    return f"{BACK_OFFICE_PATH}/static/{path}?v={version}"
