"""PostgreSQL and Redis instances that belong to one fault run or benchmark."""

import os
import pwd
import shutil
import signal
import subprocess
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any

import redis
from psycopg import pq

from dev.live_stack.processes import HOST, ManagedProcess, find_free_port


@dataclass(frozen=True)
class Service:
    url: str
    process: ManagedProcess


def find_postgresql_program(name: str) -> str | Path:
    if path := shutil.which(name):
        return path
    # Debian keeps the server programs off PATH.
    return Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip(), name)


def prepare_cluster_directory(directory: Path) -> dict[str, Any]:
    """Return the Popen options for a cluster in `directory`. PostgreSQL refuses to run as root."""
    if os.geteuid() != 0:
        return {"cwd": directory}
    account = pwd.getpwnam("nobody")
    os.chown(directory, account.pw_uid, account.pw_gid)
    return {"cwd": directory, "user": account.pw_uid, "group": account.pw_gid, "extra_groups": []}


@contextmanager
def run_postgresql(output_directory: Path) -> Iterator[Service]:
    with (
        TemporaryDirectory(prefix="lastloaf-postgresql-") as directory,
        run_cluster(Path(directory), output_directory) as service,
    ):
        yield service


@contextmanager
def run_cluster(directory: Path, output_directory: Path, *options: str) -> Iterator[Service]:
    """Run PostgreSQL with `options` on the cluster in `directory`, creating it if absent."""
    port = find_free_port()
    url = f"postgresql://lastloaf@{HOST}:{port}/postgres"
    directory.mkdir(exist_ok=True)
    popen_options = prepare_cluster_directory(directory)
    if not (directory / "PG_VERSION").exists():
        initdb_options = ["--username=lastloaf", "--auth=trust", "--encoding=UTF8", "--no-locale"]
        subprocess.run(
            [find_postgresql_program("initdb"), *initdb_options, directory],
            check=True,
            stdout=subprocess.DEVNULL,
            **popen_options,
        )
    server_options = ["-D", directory, "-h", HOST, "-p", str(port), "-k", "", *options]
    process = ManagedProcess(
        [find_postgresql_program("postgres"), *server_options],
        output_directory / "postgresql.log",
        is_ready=lambda: pq.PGconn.ping(url.encode()) == pq.Ping.OK,
        **popen_options,
    )
    try:
        process.start()
        yield Service(url, process)
    finally:
        process.stop(signal.SIGINT)


def is_redis_ready(url: str) -> bool:
    try:
        return bool(redis.Redis.from_url(url).ping())
    except redis.ConnectionError:
        return False


@contextmanager
def run_redis(output_directory: Path) -> Iterator[Service]:
    port = find_free_port()
    url = f"redis://{HOST}:{port}/0"
    process = ManagedProcess(
        ["redis-server", "--bind", HOST, "--port", str(port), "--save", ""],
        output_directory / "redis.log",
        is_ready=lambda: is_redis_ready(url),
        cwd=output_directory,
    )
    try:
        process.start()
        yield Service(url, process)
    finally:
        process.stop()
