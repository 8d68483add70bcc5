import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from stomme_server import health
from stomme_server.attachments import endpoints as attachments
from stomme_server.changes import endpoints as changes
from stomme_server.database import open_database
from stomme_server.error_handlers import install_error_handlers
from stomme_server.homes import endpoints as homes
from stomme_server.settings import Settings
from stomme_server.shares import endpoints as shares


def get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


def create_app(settings: Settings | None = None) -> FastAPI:
    settings = settings or Settings()

    @asynccontextmanager
    async def provide_state(_: FastAPI) -> AsyncIterator[dict[str, object]]:
        async with open_database(settings) as session_factory:
            # Without this, each full garbage collection scans all modules and stalls every request.
            gc.freeze()
            yield {"settings": settings, "session_factory": session_factory}

    app = FastAPI(
        title="Stomme sharing server",
        version="1.0.0",
        lifespan=provide_state,
        generate_unique_id_function=get_operation_id,
        separate_input_output_schemas=False,
        # The committed openapi.json is the reference; the server publishes no documentation.
        openapi_url=None,
    )
    install_error_handlers(app)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["*"],
        allow_headers=["*"],
    )
    for router in (changes.router, attachments.router, shares.router, homes.router, health.router):
        app.include_router(router)
    return app
