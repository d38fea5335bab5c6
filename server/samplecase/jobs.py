"""Background jobs: Celery tasks, run by a worker when REDIS_URL is set and in process otherwise."""

import logging
from concurrent.futures import ThreadPoolExecutor
from typing import Any

from celery import Celery, Task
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
        beat_schedule={
            "send-due-emails": {"task": "samplecase.mail.tasks.send_due_emails", "schedule": 60},
        },
    )
    celery.set_default()
    app.extensions["celery"] = celery
    app.extensions["job_executor"] = ThreadPoolExecutor(max_workers=4, thread_name_prefix="job")


def enqueue_after_commit(task: "Task[Any, Any]", *args: object) -> None:
    """Calls task.delay(*args) when the current transaction commits; a rollback discards it.

    The call runs on another thread, so neither an unreachable broker nor an in-process task
    delays or fails the request. A job that cannot be enqueued is logged and dropped.
    """
    db.session.info.setdefault(PENDING_JOBS_KEY, []).append((task, args))


def enqueue_task(task: "Task[Any, Any]", args: tuple[object, ...]) -> None:
    try:
        task.delay(*args)
    except Exception:
        logger.exception("task=%s failed or could not be enqueued", task.name)


@event.listens_for(Session, "after_commit")
def submit_pending_jobs(session: Session) -> None:
    if not session.in_nested_transaction():
        for task, args in session.info.pop(PENDING_JOBS_KEY, []):
            current_app.extensions["job_executor"].submit(enqueue_task, task, args)


@event.listens_for(Session, "after_rollback")
def discard_pending_jobs(session: Session) -> None:
    if not session.in_nested_transaction():
        session.info.pop(PENDING_JOBS_KEY, None)
