"""Checks that PostgreSQL and Redis answer, and creates the database if it is missing."""

import argparse
import os
import sys

import psycopg
from psycopg import sql
from redis import Redis, RedisError
from sqlalchemy import make_url

CONNECT_TIMEOUT_S = 5


def find_redis_error(redis_url: str) -> str | None:
    try:
        Redis.from_url(redis_url, socket_connect_timeout=CONNECT_TIMEOUT_S).ping()
    except (RedisError, ValueError) as error:
        return f"Redis does not answer. Start it, or set its address.\n  {error}"
    return None


def create_database(database_url: str, *, drop_existing: bool) -> None:
    url = make_url(database_url)
    maintenance_url = url.set(drivername="postgresql", database="postgres")
    database = sql.Identifier(url.database or "")
    with psycopg.connect(
        maintenance_url.render_as_string(hide_password=False),
        autocommit=True,
        connect_timeout=CONNECT_TIMEOUT_S,
    ) as connection:
        if drop_existing:
            connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(database))
        query = "SELECT FROM pg_database WHERE datname = %s"
        if connection.execute(query, [url.database]).rowcount == 0:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(database))


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--drop-existing", action="store_true")
    arguments = parser.parse_args()

    errors = [find_redis_error(os.environ["REDIS_URL"])]
    try:
        create_database(os.environ["DATABASE_URL"], drop_existing=arguments.drop_existing)
    except psycopg.Error as error:
        errors.append(
            "PostgreSQL does not answer, or the role cannot create the database. Start it and"
            " add a role for your login (sudo -u postgres createuser --superuser $USER), or set"
            f" its address.\n  {error}"
        )
    if any(errors):
        sys.exit("\n".join(filter(None, errors)))


if __name__ == "__main__":
    main()
