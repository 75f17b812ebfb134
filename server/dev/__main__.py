"""Runs the development API on API_HOST (default 127.0.0.1) and API_PORT (default 5001)."""

import argparse
import logging
import os
import sys
from contextlib import ExitStack

from sqlalchemy.exc import ArgumentError, DBAPIError
from werkzeug.serving import make_server

from dev.app import TEST_LOGIN_CODE, TEST_LOGIN_SUFFIX, create_development_app
from dev.database import get_database_url, open_temporary_database, prepare_database
from dev.signals import exit_on_termination_signals


def serve_api(database_url: str) -> None:
    host = os.environ.get("API_HOST") or "127.0.0.1"
    port = int(os.environ.get("API_PORT") or 5001)
    # Werkzeug's request log would show search text and coordinates.
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    server = make_server(host, port, create_development_app(database_url), threaded=True)
    print(f"API listening on http://{host}:{server.port}")
    print(
        f"Test login: any address ending in {TEST_LOGIN_SUFFIX}, code {TEST_LOGIN_CODE}", flush=True
    )
    server.serve_forever()


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument(
        "--temporary-database", action="store_true", help="use a new database and drop it on exit"
    )
    arguments = parser.parse_args()
    exit_on_termination_signals()

    with ExitStack() as stack:
        try:
            if arguments.temporary_database:
                database_url = stack.enter_context(open_temporary_database())
            else:
                database_url = get_database_url()
                prepare_database(database_url)
        except (ArgumentError, DBAPIError) as error:
            sys.exit(
                "The API cannot use PostgreSQL. Start it, or set DATABASE_URL to a server on "
                f"which you may create databases.\n{error.args[0]}"
            )
        serve_api(database_url)


if __name__ == "__main__":
    main()
