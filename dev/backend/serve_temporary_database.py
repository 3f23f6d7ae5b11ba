"""Creates the database of DATABASE_URL, runs the server on it, and drops it after SIGTERM.

One process does all three, because importing the server's packages takes longer than each of them.
"""

import asyncio
import signal
import sys

from cuestack.cli import main
from cuestack.config import DatabaseSettings
from cuestack.schema_management import drop_database

main(["migrate", "--create"])
# Uvicorn raises the signal again after its shutdown, and the default handler would skip `finally`.
signal.signal(signal.SIGTERM, lambda *_: sys.exit())
try:
    main(["serve", *sys.argv[1:]])
finally:
    asyncio.run(drop_database(DatabaseSettings()))
