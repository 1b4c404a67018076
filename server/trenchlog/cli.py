import argparse
import json
import sys

import uvicorn
from pydantic import ValidationError

from trenchlog.app import create_app
from trenchlog.config import DatabaseSettings, get_settings
from trenchlog.migrate import upgrade_database

MAX_SOCKET_MESSAGE_BYTES = 4096
GRACEFUL_SHUTDOWN_TIMEOUT_S = 10

LOG_CONFIG = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"default": {"format": "%(asctime)s %(levelname)s %(name)s: %(message)s"}},
    "handlers": {"default": {"class": "logging.StreamHandler", "formatter": "default"}},
    "root": {"level": "INFO", "handlers": ["default"]},
}


def build_parser() -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(prog="trenchlog")
    commands = parser.add_subparsers(dest="command", required=True)
    commands.add_parser("migrate", help="upgrade the database at DATABASE_URL")
    commands.add_parser("openapi", help="print the OpenAPI document")
    serve = commands.add_parser("serve", help="run one API process")
    serve.add_argument("--host", default="127.0.0.1", help="default: %(default)s")
    serve.add_argument("--port", type=int, default=8000, help="default: %(default)s")
    return parser


def serve_api(host: str, port: int) -> None:
    # Invalid settings end the command here, before uvicorn logs them as a traceback.
    get_settings()
    uvicorn.run(
        "trenchlog.app:create_app",
        factory=True,
        host=host,
        port=port,
        # Processes that share a port divide keep-alive connections unevenly; a proxy does not.
        workers=1,
        log_config=LOG_CONFIG,
        access_log=False,
        server_header=False,
        ws_max_size=MAX_SOCKET_MESSAGE_BYTES,
        # Events are small, and compression would be repeated for every listener.
        ws_per_message_deflate=False,
        timeout_graceful_shutdown=GRACEFUL_SHUTDOWN_TIMEOUT_S,
    )


def format_settings_error(error: ValidationError) -> str:
    lines = [
        f"  {'.'.join(map(str, issue['loc'])).upper() or 'Settings'}: {issue['msg']}"
        for issue in error.errors()
    ]
    return "\n".join(["Invalid environment variables:", *lines])


def main() -> None:
    arguments = build_parser().parse_args()
    try:
        match arguments.command:
            case "migrate":
                upgrade_database(DatabaseSettings().database_url)
            case "openapi":
                print(json.dumps(create_app().openapi(), indent=2))
            case "serve":
                serve_api(arguments.host, arguments.port)
    except ValidationError as error:
        sys.exit(format_settings_error(error))
