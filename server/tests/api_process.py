"""Runs `trenchlog serve` as a child process, for behaviour that depends on real sockets."""

import os
import subprocess
import sys
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

import httpx2

from tests.support import find_free_port, wait_until


@dataclass(frozen=True)
class ApiProcess:
    http: httpx2.Client
    socket_url: str
    log_path: Path


def is_serving(http):
    try:
        http.get("/health")
    except httpx2.ConnectError:
        return False
    return True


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
            wait_until(lambda: process.poll() is not None or is_serving(http))
            assert process.poll() is None, f"The API process exited:\n{log_path.read_text()}"
            yield ApiProcess(http, f"ws://127.0.0.1:{port}", log_path)
        finally:
            process.terminate()
