from uuid import UUID

from fastapi import Request

BACK_OFFICE_PATH = "/back-office"
OVERVIEW_PATH = f"{BACK_OFFICE_PATH}/"
SIGN_IN_PATH = f"{BACK_OFFICE_PATH}/sign-in"


def get_customer_path(customer_id: UUID) -> str:
    return f"{BACK_OFFICE_PATH}/customers/{customer_id}"


def get_local_path(path: str, *, default: str = OVERVIEW_PATH) -> str:
    """Return path if it is inside the back office, so that no link can redirect to another host."""
    return path if path.startswith(OVERVIEW_PATH) and path.isprintable() else default


def get_path_with_query(request: Request) -> str:
    return str(request.url.replace(scheme="", netloc=""))
