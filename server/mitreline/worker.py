"""The worker's entry point: `python -m celery -A mitreline.worker worker --beat`."""

from datetime import timedelta

from mitreline.auth.tasks import purge_expired_credentials
from mitreline.jobs import celery_app as app
from mitreline.media.tasks import purge_media_files

app.conf.imports = ["mitreline.mail.tasks"]
app.conf.beat_schedule = {
    task.name: {"task": task.name, "schedule": timedelta(hours=1)}
    for task in (purge_expired_credentials, purge_media_files)
}
