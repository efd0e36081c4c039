"""Assembles the API. Nothing here reads the settings, so OpenAPI can be exported without them."""

from fastapi import FastAPI

from mitreline import health
from mitreline.auth import account_router
from mitreline.auth import router as auth_router
from mitreline.body_limit import BodyLimitMiddleware
from mitreline.catalog import router as catalog_router
from mitreline.errors import ErrorResponse, register_error_handlers
from mitreline.media import router as media_router
from mitreline.sync import live_router
from mitreline.sync import router as sync_router
from mitreline.sync.live import run_subscriber
from mitreline.team import router as team_router


def create_app() -> FastAPI:
    app = FastAPI(
        title="Mitreline",
        lifespan=lambda _app: run_subscriber(),
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        generate_unique_id_function=lambda route: route.name,
        docs_url=None,
        redoc_url=None,
    )
    app.add_middleware(BodyLimitMiddleware)
    register_error_handlers(app)
    app.include_router(auth_router.router)
    app.include_router(account_router.router)
    app.include_router(team_router.router)
    app.include_router(catalog_router.router)
    app.include_router(sync_router.router)
    app.include_router(live_router.router)
    app.include_router(media_router.router)
    app.include_router(health.router)
    return app
