"""The API's entry point: `python -m uvicorn mitreline.main:app`."""

import gc

from fastapi.middleware.cors import CORSMiddleware

from mitreline.api import create_app
from mitreline.config import get_settings
from mitreline.database import require_database
from mitreline.jobs import celery_app

require_database()
# Otherwise concurrent requests would race to configure Celery when they queue the first job.
celery_app.finalize()

app = create_app()
app.add_middleware(
    CORSMiddleware,
    allow_origins=get_settings().cors_origins,
    allow_methods=["GET", "POST", "PATCH", "DELETE"],
    allow_headers=["Authorization", "If-None-Match"],
    expose_headers=["ETag", "Retry-After"],
)

# Otherwise each full collection scans the imported modules, and pauses every request for 0.1 s.
gc.freeze()
