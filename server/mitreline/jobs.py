"""The Celery application, shared by the API, which queues jobs, and the worker."""

from typing import Any

from celery import Celery

from mitreline.config import get_settings
from mitreline.redis_client import REDIS_TIMEOUT_SECONDS


def _build_configuration() -> dict[str, Any]:
    settings = get_settings()
    return {
        "broker_url": settings.redis_url,
        "broker_transport_options": {
            "global_keyprefix": settings.redis_key_prefix,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_timeout": 5 * REDIS_TIMEOUT_SECONDS,
            # A request that queues a job fails at once while Redis is down.
            "max_retries": 0,
        },
        "task_publish_retry": False,
        "task_acks_late": True,
        "broker_connection_max_retries": None,
        "worker_enable_remote_control": False,
    }


celery_app = Celery("mitreline")
celery_app.add_defaults(_build_configuration)
