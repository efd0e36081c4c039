import logging

from kombu.exceptions import OperationalError as BrokerError
from sqlalchemy import select

from mitreline.database import begin_transaction
from mitreline.jobs import celery_app
from mitreline.media.files import delete_abandoned_files, delete_company_files
from mitreline.media.models import MediaDeletion

logger = logging.getLogger(__name__)


@celery_app.task
def purge_media_files() -> None:
    """Delete the files of deleted companies, and abandoned partial uploads."""
    with begin_transaction() as session:
        for deletion in session.scalars(select(MediaDeletion).with_for_update(skip_locked=True)):
            delete_company_files(deletion.company_id)
            session.delete(deletion)
    delete_abandoned_files()


def queue_media_purge() -> None:
    try:
        purge_media_files.delay()
    except BrokerError:
        logger.warning("Redis at REDIS_URL is unavailable; the hourly purge will delete the files.")
