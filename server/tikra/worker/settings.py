"""The worker's settings, read from environment variables."""

from typing import Annotated, Literal

from pydantic import EmailStr, Field, HttpUrl, SecretStr

from tikra.settings import StorageSettings


class WorkerSettings(StorageSettings):
    redis_url: Annotated[str, Field(pattern=r"^rediss?://", repr=False)]
    # The address at which administrators reach the server. Links in emails start with it.
    public_url: HttpUrl
    smtp_host: Annotated[str, Field(min_length=1)]
    smtp_port: Annotated[int, Field(ge=1, le=65535)] = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    smtp_from: EmailStr
