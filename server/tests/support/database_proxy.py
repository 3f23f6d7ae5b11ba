import asyncio
from contextlib import suppress
from pathlib import Path

from sqlalchemy import make_url

SOCKET_DIRECTORIES = ["/run/postgresql", "/var/run/postgresql", "/tmp"]


class DatabaseProxy:
    """A loopback proxy to PostgreSQL. Stopping and starting it looks like a database restart."""

    def __init__(self, database_url):
        self.target = make_url(database_url)
        self.port = 0
        self.writers = []
        self.dropped_writers = set()

    @property
    def url(self):
        return self.target.set(host="127.0.0.1", port=self.port).render_as_string(False)

    async def start(self):
        self.server = await asyncio.start_server(self.forward_connection, "127.0.0.1", self.port)
        self.port = self.server.sockets[0].getsockname()[1]

    def stop(self):
        self.server.close()
        for writer in self.writers:
            writer.transport.abort()

    def drop_connections_silently(self):
        """Discard the data of the open connections without closing them, as in a failover."""
        self.dropped_writers.update(self.writers)

    def connect_to_target(self):
        port = self.target.port or 5432
        paths = [Path(directory, f".s.PGSQL.{port}") for directory in SOCKET_DIRECTORIES]
        socket_path = next((path for path in paths if path.exists()), None)
        if self.target.host or socket_path is None:
            return asyncio.open_connection(self.target.host or "127.0.0.1", port)
        return asyncio.open_unix_connection(socket_path)

    async def forward_connection(self, reader, writer):
        target_reader, target_writer = await self.connect_to_target()
        self.writers += [writer, target_writer]
        await asyncio.gather(
            self.copy_stream(reader, target_writer), self.copy_stream(target_reader, writer)
        )

    async def copy_stream(self, reader, writer):
        with suppress(ConnectionError):
            while chunk := await reader.read(65536):
                if writer not in self.dropped_writers:
                    writer.write(chunk)
        if writer not in self.dropped_writers:
            writer.close()
