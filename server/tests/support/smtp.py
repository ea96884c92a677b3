"""A local SMTP server's message handler."""

import asyncio
import queue
from email import message_from_bytes, policy

_RECEIVE_TIMEOUT_SECONDS = 60


class Mailbox:
    """Stores accepted messages. Its attributes make the server fail in different ways."""

    def __init__(self):
        self.messages = []
        self.rejected_recipients = set()
        self.remaining_failure_count = 0
        self.fails_on_quit = False
        self._unread_messages = queue.SimpleQueue()

    @property
    def recipients(self):
        return [message["To"] for message in self.messages]

    async def wait_for_message(self):
        return await asyncio.to_thread(self._unread_messages.get, timeout=_RECEIVE_TIMEOUT_SECONDS)

    async def receive_message(self, _server, _session, envelope):
        if self.rejected_recipients.intersection(envelope.rcpt_tos):
            return "550 No such mailbox"
        if self.remaining_failure_count > 0:
            self.remaining_failure_count -= 1
            return "451 Try again later"
        message = message_from_bytes(envelope.content, policy=policy.default)
        self.messages.append(message)
        self._unread_messages.put(message)
        return "250 OK"

    async def close_session(self, _server, _session, _envelope):
        return "421 Shutting down" if self.fails_on_quit else "221 Bye"
