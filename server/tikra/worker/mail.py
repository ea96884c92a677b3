"""Sends email through the configured SMTP server."""

from email.message import Message
from typing import NamedTuple, cast

import structlog
from aiosmtplib import SMTPException
from fastapi_mail import (
    ConnectionConfig,
    FastMail,
    MessageSchema,
    MessageType,
    MultipartSubtypeEnum,
    NameEmail,
)
from fastapi_mail.connection import Connection
from fastapi_mail.errors import ConnectionErrors

from tikra.worker.settings import WorkerSettings

SMTP_TIMEOUT_SECONDS = 30

# The exceptions that mean "the server did not accept the message".
MAIL_ERRORS = (ConnectionErrors, SMTPException)

logger = structlog.get_logger()


class Email(NamedTuple):
    recipient: str
    subject: str
    text: str
    html: str


async def send_email(email: Email, *, settings: WorkerSettings) -> None:
    config = _build_connection_config(settings)
    message = cast(Message, await FastMail(config).get_message(_build_message_schema(email)))
    # FastMail.send_message also raises when QUIT fails. The server has accepted the message by
    # then, so a retry would deliver a second copy.
    is_accepted = False
    try:
        async with Connection(config) as connection:
            await connection.session.send_message(message)
            is_accepted = True
    except SMTPException as error:
        if not is_accepted:
            raise
        logger.warning("smtp_quit_failed", error=str(error))


def _build_connection_config(settings: WorkerSettings) -> ConnectionConfig:
    return ConnectionConfig(
        MAIL_SERVER=settings.smtp_host,
        MAIL_PORT=settings.smtp_port,
        MAIL_STARTTLS=settings.smtp_security == "starttls",
        MAIL_SSL_TLS=settings.smtp_security == "tls",
        USE_CREDENTIALS=bool(settings.smtp_username),
        MAIL_USERNAME=settings.smtp_username,
        MAIL_PASSWORD=settings.smtp_password,
        MAIL_FROM=settings.smtp_from,
        MAIL_FROM_NAME="Tikra",
        TIMEOUT=SMTP_TIMEOUT_SECONDS,
    )


def _build_message_schema(email: Email) -> MessageSchema:
    return MessageSchema(
        recipients=[NameEmail(name="", email=email.recipient)],
        # A name can contain a Unicode line separator, which would end the header.
        subject=" ".join(email.subject.split()),
        # Mail clients display the last alternative that they support, so HTML comes second.
        subtype=MessageType.plain,
        body=email.text,
        alternative_body=email.html,
        multipart_subtype=MultipartSubtypeEnum.alternative,
        headers={"Auto-Submitted": "auto-generated"},
    )
