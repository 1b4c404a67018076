"""A child process and its descendants. Signals go to their process ids only."""

import subprocess
import time
from collections.abc import Callable, Mapping, Sequence
from contextlib import suppress
from pathlib import Path

import psutil

TIMEOUT_S = 60
POLL_INTERVAL_S = 0.05


def wait_until(condition: Callable[[], bool], description: str) -> None:
    deadline = time.monotonic() + TIMEOUT_S
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"Timeout after {TIMEOUT_S} s while waiting until {description}.")
        time.sleep(POLL_INTERVAL_S)


def has_exited(process: psutil.Process) -> bool:
    try:
        return process.status() == psutil.STATUS_ZOMBIE
    except psutil.NoSuchProcess:
        return True


class Service:
    def __init__(
        self,
        name: str,
        command: Sequence[str | Path],
        *,
        directory: Path,
        environment: Mapping[str, str],
        is_ready: Callable[[], bool],
        user: str | None = None,
    ) -> None:
        self.name = name
        self.log_path = directory / f"{name}.log"
        self._command = command
        self._directory = directory
        self._environment = environment
        self._is_ready = is_ready
        self._user = user
        self._process: subprocess.Popen[bytes] | None = None

    def start(self) -> None:
        with self.log_path.open("w") as log_file:
            self._process = process = subprocess.Popen(
                self._command,
                cwd=self._directory,
                env=self._environment,
                user=self._user,
                stdout=log_file,
                stderr=subprocess.STDOUT,
                # Ctrl-C reaches only the harness, which then finds every descendant still attached.
                start_new_session=True,
            )
        wait_until(lambda: process.poll() is not None or self._is_ready(), f"{self.name} is ready")
        if not self.is_running():
            raise RuntimeError(f"{self.name} did not start:\n{self.log_path.read_text()}")

    def is_running(self) -> bool:
        return self._process is not None and self._process.poll() is None

    def list_processes(self) -> list[psutil.Process]:
        """Return the main process, followed by its descendants."""
        if self._process is None or not self.is_running():
            return []
        parent = psutil.Process(self._process.pid)
        return [parent, *parent.children(recursive=True)]

    def kill(self) -> None:
        """Send SIGKILL to the main process and its descendants, and wait for their exit."""
        if self._process is None or not self.is_running():
            return
        # A suspended parent cannot fork a child that the list would miss.
        psutil.Process(self._process.pid).suspend()
        processes = self.list_processes()
        for process in processes:
            with suppress(psutil.NoSuchProcess):
                process.kill()
        self._process.wait()
        wait_until(lambda: all(map(has_exited, processes)), f"{self.name} has exited")

    def stop(self, signal_number: int) -> None:
        if self._process is not None:
            self._process.send_signal(signal_number)
            self._process.wait(TIMEOUT_S)

    def get_cpu_time_s(self) -> float:
        cpu_time_s = 0.0
        for process in self.list_processes():
            with suppress(psutil.NoSuchProcess):
                times = process.cpu_times()
                cpu_time_s += times.user + times.system
                cpu_time_s += times.children_user + times.children_system
        return cpu_time_s
