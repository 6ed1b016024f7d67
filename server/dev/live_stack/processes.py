"""Child processes that can be stopped, killed and started again."""

import os
import signal
import socket
import subprocess
import time
from collections.abc import Callable, Sequence
from contextlib import suppress
from pathlib import Path
from typing import Any

HOST = "127.0.0.1"
POLL_INTERVAL_SECONDS = 0.05
WAIT_TIMEOUT_SECONDS = 120


def find_free_port() -> int:
    with socket.create_server((HOST, 0)) as server:
        return server.getsockname()[1]


def wait_until(condition: Callable[[], object], description: str) -> None:
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"waited {WAIT_TIMEOUT_SECONDS} s until {description}")
        time.sleep(POLL_INTERVAL_SECONDS)


class ManagedProcess:
    """A command in its own process group, whose output is appended to `log_path`."""

    def __init__(
        self,
        command: Sequence[str | Path],
        log_path: Path,
        *,
        is_ready: Callable[[], bool] = lambda: True,
        **popen_options: Any,
    ) -> None:
        self.command = command
        self.log_path = log_path
        self._is_ready = is_ready
        self._popen_options = popen_options
        self._popen: subprocess.Popen[bytes] | None = None

    @property
    def pid(self) -> int:
        if self._popen is None:
            raise RuntimeError(f"{self.log_path.stem} is not running")
        return self._popen.pid

    def spawn(self) -> None:
        with self.log_path.open("ab") as log_file:
            self._popen = subprocess.Popen(
                self.command,
                stdin=subprocess.DEVNULL,
                stdout=log_file,
                stderr=subprocess.STDOUT,
                start_new_session=True,
                **self._popen_options,
            )

    def wait_until_ready(self) -> None:
        wait_until(self._check_readiness, f"{self.log_path.stem} is ready")

    def start(self) -> None:
        self.spawn()
        self.wait_until_ready()

    def send_signal(self, signal_number: signal.Signals) -> None:
        with suppress(ProcessLookupError):
            os.killpg(self.pid, signal_number)

    def stop(self, signal_number: signal.Signals = signal.SIGKILL) -> None:
        """Signal the whole process group, if it is running, and wait for its leader to exit."""
        if self._popen:
            self.send_signal(signal_number)
            self._popen.wait(WAIT_TIMEOUT_SECONDS)
            self._popen = None

    def _check_readiness(self) -> bool:
        if self._popen is None or self._popen.poll() is not None:
            raise RuntimeError(f"{self.log_path.stem} exited:\n{self.log_path.read_text()[-4000:]}")
        return self._is_ready()
