import os
import socket
import subprocess
import sys

import httpx2

from stomme_server.settings import PROJECT_DIRECTORY
from tests.support.database import format_url

REQUEST_TIMEOUT_SECONDS = 60


class ServerProcess:
    """Uvicorn in a child process, on a free loopback port."""

    def __init__(self, database_url, directory):
        self.log_path = directory / "server.log"
        environment = os.environ | {
            "DATABASE_URL": format_url(database_url),
            "ATTACHMENT_DIRECTORY": str(directory / "attachments"),
            "MAX_NEW_HOMES_PER_ADDRESS_PER_DAY": "1000000",
        }
        # The socket listens before Uvicorn starts, so the first request waits for the start-up.
        with socket.create_server(("127.0.0.1", 0)) as listener, self.log_path.open("a") as log:
            listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
            self.address = listener.getsockname()
            command = [sys.executable, "-m", "uvicorn", "stomme_server.app:create_app", "--factory"]
            self._process = subprocess.Popen(
                [*command, "--fd", str(listener.fileno())],
                pass_fds=[listener.fileno()],
                cwd=PROJECT_DIRECTORY,
                env=environment,
                stdout=log,
                stderr=log,
            )
        self.url = "http://{}:{}".format(*self.address)
        self.client = httpx2.Client(
            base_url=self.url, timeout=REQUEST_TIMEOUT_SECONDS, trust_env=False
        )

    def kill(self):
        self._process.kill()
        self._process.wait()

    def __enter__(self):
        return self

    def __exit__(self, *_):
        self.kill()
        self.client.close()
