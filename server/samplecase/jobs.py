"""Background jobs: Celery tasks, run by a worker when REDIS_URL is set and in process otherwise."""

import logging
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from functools import partial
from typing import Any

from celery import Celery, Task
from celery.schedules import crontab
from flask import Flask, current_app
from sqlalchemy import event
from sqlalchemy.orm import Session

from samplecase.database import db

logger = logging.getLogger(__name__)

PENDING_JOBS_KEY = "pending_jobs"


def init_jobs(app: Flask) -> None:
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: object, **kwargs: object) -> object:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery("samplecase", task_cls=AppContextTask)
    celery.conf.update(
        broker_url=app.config["REDIS_URL"] or "memory://",
        broker_connection_max_retries=None,
        task_default_queue=app.config["REDIS_NAMESPACE"],
        task_always_eager=app.config["REDIS_URL"] is None,
        task_eager_propagates=True,
        task_ignore_result=True,
        # The worker imports these, since no route or page does.
        include=["samplecase.cleanup.tasks"],
        beat_schedule={
            "send-due-emails": {"task": "samplecase.mail.tasks.send_due_emails", "schedule": 60},
            "delete-unused-files": {
                "task": "samplecase.cleanup.tasks.delete_unused_files",
                "schedule": crontab(hour=3, minute=0),
            },
        },
    )
    celery.set_default()
    app.extensions["celery"] = celery
    app.extensions["job_executor"] = ThreadPoolExecutor(max_workers=4, thread_name_prefix="job")


def call_after_commit(job_name: str, callback: Callable[[], object]) -> None:
    """Calls callback when the current transaction commits; a rollback discards it.

    The call runs on another thread, so neither an unreachable broker nor an in-process task
    delays or fails the request. A callback that raises is logged and dropped.
    """
    db.session.info.setdefault(PENDING_JOBS_KEY, []).append((job_name, callback))


def enqueue_after_commit(task: "Task[Any, Any]", *args: object) -> None:
    call_after_commit(task.name, partial(task.delay, *args))


def run_job(job_name: str, callback: Callable[[], object]) -> None:
    try:
        callback()
    except Exception:
        logger.exception("job=%s failed or could not be enqueued", job_name)


@event.listens_for(Session, "after_commit")
def submit_pending_jobs(session: Session) -> None:
    if not session.in_nested_transaction():
        for job_name, callback in session.info.pop(PENDING_JOBS_KEY, []):
            current_app.extensions["job_executor"].submit(run_job, job_name, callback)


@event.listens_for(Session, "after_rollback")
def discard_pending_jobs(session: Session) -> None:
    if not session.in_nested_transaction():
        session.info.pop(PENDING_JOBS_KEY, None)
