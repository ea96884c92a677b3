from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlmodel import CheckConstraint, Field, Index

from tikra.models.base import OrganisationRow, Row


class Locale(StrEnum):
    EN = auto()
    LT = auto()


class Account(OrganisationRow):
    """The columns that operators and administrators share."""

    # The subject of the account's tokens.
    auth_uid: UUID = Field(default_factory=uuid4, unique=True)
    login: str = Field(unique=True)
    password_hash: str = Field(repr=False)
    active: bool = True
    locale: Locale = Locale.EN


class Operator(Account, table=True):
    __table_args__ = (Index(None, "organisation_id"),)

    display_name: str
    site_id: UUID = Field(foreign_key="site.id", index=True)


class Administrator(Account, table=True):
    """A back-office user. login is an email address."""

    __table_args__ = (Index(None, "organisation_id"),)

    daily_summary_enabled: bool = False


class AuthSession(Row, table=True):
    __table_args__ = (
        CheckConstraint("num_nonnulls(operator_id, administrator_id) = 1", name="one_account"),
    )

    operator_id: UUID | None = Field(default=None, foreign_key="operator.id", index=True)
    administrator_id: UUID | None = Field(default=None, foreign_key="administrator.id", index=True)
    expires_at: datetime
    ended_at: datetime | None = None


class SignInFailure(Row, table=True):
    __table_args__ = (Index(None, "client_key", "created_at"),)

    # A hash of the login and the IP address. People sometimes type a password as the login.
    client_key: str


class ApiKey(OrganisationRow, table=True):
    __table_args__ = (Index(None, "organisation_id"),)

    name: str
    key_prefix: str
    key_hash: str = Field(unique=True, repr=False)
    revoked_at: datetime | None = None
