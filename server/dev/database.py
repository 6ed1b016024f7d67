"""Create or drop the database at DATABASE_URL, explaining each way in which that can fail."""

import getpass
import os
import shutil
from pathlib import Path

import click
import psycopg
import redis
from psycopg import pq, sql
from sqlalchemy import make_url


def get_database_name() -> str:
    return make_url(os.environ["DATABASE_URL"]).database or ""


def connect_postgresql() -> psycopg.Connection:
    url = make_url(os.environ["DATABASE_URL"]).set(drivername="postgresql", database="postgres")
    url = url.update_query_dict({"connect_timeout": "5"})
    connection_string = url.render_as_string(hide_password=False)
    try:
        return psycopg.connect(connection_string, autocommit=True)
    except psycopg.OperationalError as error:
        if pq.PGconn.ping(connection_string.encode()) != pq.Ping.OK:
            raise click.ClickException(
                f"PostgreSQL is unreachable: {error}\n"
                "Start it (`sudo systemctl start postgresql`, or `brew services start postgresql`),"
                " or set DATABASE_URL in server/.env."
            ) from error
        raise click.ClickException(
            f"PostgreSQL refused the login: {error}\n"
            f"Create the role (`sudo -u postgres createuser --createdb {getpass.getuser()}`), or"
            " set DATABASE_URL=postgresql://USER:PASSWORD@127.0.0.1/lastloaf_dev in server/.env."
        ) from error


def connect_redis() -> redis.Redis:
    client = redis.Redis.from_url(
        os.environ["REDIS_URL"], socket_timeout=5, socket_connect_timeout=5
    )
    try:
        client.ping()
    except redis.AuthenticationError as error:
        raise click.ClickException(
            f"Redis refused the login: {error}\n"
            "Set REDIS_URL=redis://:PASSWORD@127.0.0.1:6379/0 in server/.env."
        ) from error
    except redis.RedisError as error:
        raise click.ClickException(
            f"Redis is unreachable: {error}\n"
            "Start it (`sudo systemctl start redis-server`, or `brew services start redis`),"
            " or set REDIS_URL in server/.env."
        ) from error
    return client


def require_createdb_privilege(connection: psycopg.Connection) -> None:
    query = "SELECT 1 FROM pg_roles WHERE rolname = current_user AND (rolcreatedb OR rolsuper)"
    if not connection.execute(query).fetchone():
        role = connection.info.user
        raise click.ClickException(
            f"PostgreSQL role {role} lacks the CREATEDB privilege. Grant it:\n"
            f"  sudo -u postgres psql -c 'ALTER ROLE \"{role}\" CREATEDB'"
        )


@click.group()
def cli() -> None:
    """Manage a development or test database."""


@cli.command("check")
def check_services() -> None:
    """Verify that tests can create a database and reach Redis."""
    with connect_postgresql() as connection, connect_redis():
        require_createdb_privilege(connection)


@cli.command("create")
@click.argument("data_directory", type=click.Path(path_type=Path))
def create_database(data_directory: Path) -> None:
    """Create the database if it is absent, and the DATA_DIRECTORY that belongs to it."""
    name = get_database_name()
    with connect_postgresql() as connection, connect_redis():
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if not connection.execute(query, [name]).fetchone():
            require_createdb_privilege(connection)
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
            # Sandbox payments left by a dropped database would match no order.
            shutil.rmtree(data_directory, ignore_errors=True)
        elif not data_directory.exists():
            click.echo(
                f"Database {name} exists but {data_directory} does not. If photos or payments"
                " are missing, start again with `npm run dev -- --reset`."
            )
    data_directory.mkdir(parents=True, exist_ok=True)


@cli.command("drop")
def drop_database() -> None:
    """Drop the database and delete the Redis keys that its name prefixes."""
    name = get_database_name()
    with connect_postgresql() as connection, connect_redis() as client:
        statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
        connection.execute(statement.format(sql.Identifier(name)))
        if keys := list(client.scan_iter(f"{name}:*")):
            client.delete(*keys)


if __name__ == "__main__":
    cli()
