"""Settings, read from environment variables."""

from pathlib import Path
from typing import Annotated, TypeVar

from pydantic import Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings

DatabaseUrl = Annotated[str, Field(pattern=r"^postgres(ql)?://", repr=False)]
SecretKey = Annotated[SecretStr, Field(min_length=32)]

SettingsT = TypeVar("SettingsT", bound=BaseSettings)


class DatabaseSettings(BaseSettings):
    database_url: DatabaseUrl


class StorageSettings(DatabaseSettings):
    # Every server process and the worker must see the same directory. Its files hold customers'
    # codes, so the default is under the user's home, not in the shared temporary directory.
    upload_directory: Path = Field(
        default_factory=lambda: Path.home() / ".local" / "state" / "tikra" / "uploads"
    )


class Settings(StorageSettings):
    secret_key: SecretKey
    secure_cookies: bool = True


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read settings_class from the environment, or exit with one line per invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = [
            f"Invalid environment variable {str(detail['loc'][0]).upper()}: {detail['msg']}"
            for detail in error.errors()
        ]
        raise SystemExit("\n".join(lines)) from None
