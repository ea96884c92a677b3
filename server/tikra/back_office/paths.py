BACK_OFFICE_PATH = "/back-office"
OVERVIEW_PATH = f"{BACK_OFFICE_PATH}/"
SIGN_IN_PATH = f"{BACK_OFFICE_PATH}/sign-in"


def get_local_path(path: str, *, default: str = OVERVIEW_PATH) -> str:
    """Return path if it is inside the back office, so that no link can redirect to another host."""
    return path if path.startswith(OVERVIEW_PATH) and path.isprintable() else default
