import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version
from typing import Any

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from pydantic.alias_generators import to_camel
from pydantic.json_schema import models_json_schema

from trenchlog import health, storage
from trenchlog.auth.router import router as auth_router
from trenchlog.components.router import router as components_router
from trenchlog.config import get_settings
from trenchlog.deletion.router import router as deletion_router
from trenchlog.errors import ErrorResponse, register_error_handlers
from trenchlog.exports.router import router as exports_router
from trenchlog.live.hub import LiveHub
from trenchlog.live.router import router as live_router
from trenchlog.live.schemas import LiveAuthentication, LiveEvent
from trenchlog.middleware import (
    AccessLogMiddleware,
    BodyLimitErrorMiddleware,
    NoStoreMiddleware,
    disable_uvicorn_request_log,
)
from trenchlog.photos.router import router as photos_router
from trenchlog.projects.router import router as projects_router
from trenchlog.statistics.router import router as statistics_router
from trenchlog.team.router import router as team_router
from trenchlog.users.router import router as users_router
from trenchlog.welds.router import router as welds_router

MAX_BODY_BYTES = 64 * 1024

ROUTERS = [
    welds_router,
    photos_router,
    projects_router,
    components_router,
    statistics_router,
    exports_router,
    live_router,
    auth_router,
    users_router,
    team_router,
    deletion_router,
    health.router,
]

ERROR_RESPONSE = {
    "description": "An error with a stable code.",
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorResponse"}}},
}


class Api(FastAPI):
    def openapi(self) -> dict[str, Any]:
        """Add the schemas that FastAPI cannot derive from routes: errors and socket messages."""
        document = super().openapi()
        _, extra = models_json_schema(
            [
                (ErrorResponse, "serialization"),
                (LiveEvent, "serialization"),
                (LiveAuthentication, "validation"),
            ],
            ref_template="#/components/schemas/{model}",
        )
        schemas = extra["$defs"] | document["components"]["schemas"]
        document["components"]["schemas"] = dict(sorted(schemas.items()))
        return document


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    settings = get_settings()
    storage.create_directory(settings.storage_directory)
    disable_uvicorn_request_log()
    app.state.database_semaphore = asyncio.Semaphore(settings.database_pool_size)
    app.state.live_hub = LiveHub()
    yield
    await app.state.live_hub.close()


def create_app() -> FastAPI:
    app = Api(
        title="Trenchlog",
        version=version("trenchlog"),
        lifespan=run_lifespan,
        responses={"4XX": ERROR_RESPONSE, "5XX": ERROR_RESPONSE},
        generate_unique_id_function=lambda route: to_camel(route.name),
        # The interactive documentation pages load scripts from a third-party host.
        docs=None,
        redirect_slashes=False,
    )
    register_error_handlers(app)
    app.add_middleware(GZipMiddleware, minimum_size=2048, compresslevel=1)
    app.add_middleware(BodyLimitErrorMiddleware)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(AccessLogMiddleware)
    for router in ROUTERS:
        app.include_router(router, max_body_size=MAX_BODY_BYTES)
    return app
