from celery import shared_task

from skyfolio.media.service import delete_due_media_files


@shared_task
def delete_unreferenced_media() -> None:
    delete_due_media_files()
