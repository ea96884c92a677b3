"""The defaults that exist only in development. A .env file in the repository overrides them."""

from pathlib import Path

from pydantic import SecretStr
from pydantic_settings import SettingsConfigDict

from tikra.settings import DatabaseUrl, SecretKey, Settings

SERVER_DIRECTORY = Path(__file__).parent.parent


class DevSettings(Settings):
    model_config = SettingsConfigDict(env_file=SERVER_DIRECTORY.parent / ".env", extra="ignore")

    database_url: DatabaseUrl = "postgresql://127.0.0.1:5432/tikra_dev"
    secret_key: SecretKey = SecretStr("development-only-secret-key-never-use-in-production")
    secure_cookies: bool = False
