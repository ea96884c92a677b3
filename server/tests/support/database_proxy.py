import asyncio
from contextlib import closing, suppress

from sqlalchemy import make_url


class DatabaseProxy:
    """A loopback TCP proxy in front of the test database, which can simulate an outage."""

    def __init__(self, database_url):
        self.target_url = make_url(database_url)
        self.is_down = False
        self.is_forwarding = asyncio.Event()
        self.writers = []

    async def __aenter__(self):
        self.server = await asyncio.start_server(self._handle_connection, "127.0.0.1", 0)
        port = self.server.sockets[0].getsockname()[1]
        proxy_url = self.target_url.set(host="127.0.0.1", port=port)
        self.database_url = proxy_url.render_as_string(hide_password=False)
        self.restore_service()
        return self

    async def __aexit__(self, *_exception_info):
        self.drop_connections()
        self.is_forwarding.set()
        self.server.close()

    def drop_connections(self):
        """Close current and future connections, as a stopped database would."""
        self.is_down = True
        for writer in self.writers:
            writer.close()

    def pause_traffic(self):
        """Keep connections open without forwarding, as a hung database would."""
        self.is_forwarding.clear()

    def restore_service(self):
        self.is_down = False
        self.is_forwarding.set()

    async def _handle_connection(self, client_reader, client_writer):
        if self.is_down:
            client_writer.close()
            return
        target_reader, target_writer = await asyncio.open_connection(
            self.target_url.host or "127.0.0.1", self.target_url.port or 5432
        )
        self.writers += [client_writer, target_writer]
        await asyncio.gather(
            self._forward_bytes(client_reader, target_writer),
            self._forward_bytes(target_reader, client_writer),
        )

    async def _forward_bytes(self, reader, writer):
        with closing(writer), suppress(ConnectionError):
            while chunk := await reader.read(65536):
                await self.is_forwarding.wait()
                writer.write(chunk)
