"""gunicorn, a Celery worker, Celery beat, the sandbox processor and an SMTP sink."""

import os
import subprocess
import sys
from collections.abc import Mapping
from pathlib import Path
from typing import Any, Self

import redis
import requests
from sqlalchemy import URL

from dev.live_stack.processes import HOST, ManagedProcess, find_free_port
from dev.live_stack.smtp_sink import SmtpSink
from dev.settings import DEVELOPMENT_DEFAULTS, LOCAL_SERVICE_SETTINGS
from lastloaf.config import SERVER_DIRECTORY, load_config

CELERY_COMMAND = ["celery", "--app=lastloaf.wsgi:celery", "--quiet"]


def is_healthy(url: str) -> bool:
    try:
        return requests.get(f"{url}/health", timeout=5).ok
    except requests.RequestException:
        return False


class LiveStack:
    """The production entry point on free ports. Leaving the `with` block kills every process.

    The database must exist. `settings` overrides environment variables, and each process logs to
    `directory`.
    """

    def __init__(
        self,
        database_url: URL,
        redis_url: str,
        directory: Path,
        *,
        api_worker_count: int = 2,
        settings: Mapping[str, str] | None = None,
    ) -> None:
        api_port, sandbox_port = find_free_port(), find_free_port()
        self.directory = directory
        self.api_url = f"http://{HOST}:{api_port}"
        self.sandbox_url = f"http://{HOST}:{sandbox_port}"
        self.smtp_sink = SmtpSink()
        self.environment = {
            **os.environ,
            **DEVELOPMENT_DEFAULTS,
            **LOCAL_SERVICE_SETTINGS,
            "DATABASE_URL": database_url.render_as_string(hide_password=False),
            "REDIS_URL": redis_url,
            "PUBLIC_URL": self.api_url,
            "PHOTO_DIRECTORY": str(directory / "photos"),
            "PAYMENT_API_URL": self.sandbox_url,
            "SMTP_PORT": str(self.smtp_sink.port),
            "RATELIMIT_ENABLED": "false",
            **(settings or {}),
        }
        self.config = load_config(self.environment)

        api_command = [
            "gunicorn",
            f"--bind={HOST}:{api_port}",
            f"--workers={api_worker_count}",
        ]
        sandbox_command = [
            "dev.sandbox",
            f"--port={sandbox_port}",
            f"--database={directory / 'sandbox.sqlite3'}",
            f"--api-url={self.api_url}",
        ]
        self.api = self._define_process(
            "api", api_command, is_ready=lambda: is_healthy(self.api_url)
        )
        self.sandbox = self._define_process(
            "sandbox", sandbox_command, is_ready=lambda: is_healthy(self.sandbox_url)
        )
        self.worker = self._define_process(
            "worker", [*CELERY_COMMAND, "worker", "--pool=threads", "--concurrency=8"]
        )
        self.beat = self._define_process(
            "beat", [*CELERY_COMMAND, "beat", f"--schedule={directory / 'beat-schedule'}"]
        )
        self._processes = (self.api, self.sandbox, self.worker, self.beat)

    def __enter__(self) -> Self:
        self.smtp_sink.start()
        return self

    def __exit__(self, *_: object) -> None:
        for process in self._processes:
            process.stop()
        self.smtp_sink.stop()
        with redis.Redis.from_url(self.config.redis_url) as client:
            for key in client.scan_iter(f"{self.config.redis_key_prefix}*"):
                client.delete(key)

    def start(self, *processes: ManagedProcess) -> None:
        """Start `processes`, by default all four, and wait until they are ready."""
        processes = processes or self._processes
        for process in processes:
            process.spawn()
        for process in processes:
            process.wait_until_ready()

    def run_flask(self, *arguments: str) -> subprocess.CompletedProcess[str]:
        return subprocess.run(
            [sys.executable, "-m", "flask", "--app=lastloaf.cli", *arguments],
            cwd=SERVER_DIRECTORY,
            env=self.environment,
            capture_output=True,
            text=True,
        )

    def _define_process(
        self, name: str, module_command: list[str], **options: Any
    ) -> ManagedProcess:
        return ManagedProcess(
            [sys.executable, "-m", *module_command],
            self.directory / f"{name}.log",
            cwd=SERVER_DIRECTORY,
            env=self.environment,
            **options,
        )
