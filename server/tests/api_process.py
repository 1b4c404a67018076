"""Runs `trenchlog serve` as a child process, for behaviour that depends on real sockets."""

import os
import subprocess
import sys
import time
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

import httpx2

from tests.support import find_free_port

STARTUP_TIMEOUT_S = 60
POLL_INTERVAL_S = 0.1


@dataclass(frozen=True)
class ApiProcess:
    http: httpx2.Client
    socket_url: str
    log_path: Path


def wait_until_serving(process, http, log_path):
    deadline = time.monotonic() + STARTUP_TIMEOUT_S
    while process.poll() is None and time.monotonic() < deadline:
        try:
            http.get("/health")
        except httpx2.ConnectError:
            time.sleep(POLL_INTERVAL_S)
        else:
            return
    raise RuntimeError(f"The API process did not start:\n{log_path.read_text()}")


@contextmanager
def run_api_process(log_directory, **environment):
    port = find_free_port()
    url = f"http://127.0.0.1:{port}"
    log_path = log_directory / f"api-{port}.log"
    with (
        log_path.open("w") as log_file,
        httpx2.Client(base_url=url, trust_env=False, timeout=30) as http,
        subprocess.Popen(
            [sys.executable, "-m", "trenchlog", "serve", "--port", str(port)],
            env={**os.environ, "PUBLIC_URL": url, **environment},
            stdout=log_file,
            stderr=subprocess.STDOUT,
        ) as process,
    ):
        try:
            wait_until_serving(process, http, log_path)
            yield ApiProcess(http, f"ws://127.0.0.1:{port}", log_path)
        finally:
            process.terminate()
