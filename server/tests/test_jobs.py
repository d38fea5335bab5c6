from unittest.mock import Mock

from sqlalchemy import select

from samplecase.database import db
from samplecase.jobs import enqueue_after_commit
from tests.processes import run_script


def test_job_is_enqueued_once_by_the_commit():
    task = Mock()
    enqueue_after_commit(task, "argument")

    db.session.commit()
    db.session.commit()

    task.delay.assert_called_once_with("argument")


def test_rollback_discards_the_job():
    task = Mock()
    db.session.execute(select(1))
    enqueue_after_commit(task)

    db.session.rollback()
    db.session.commit()

    task.delay.assert_not_called()


def test_savepoint_release_does_not_enqueue_the_job():
    task = Mock()

    with db.session.begin_nested():
        enqueue_after_commit(task)

    task.delay.assert_not_called()


def test_savepoint_rollback_keeps_an_earlier_job():
    task = Mock()
    enqueue_after_commit(task)

    db.session.begin_nested().rollback()
    db.session.commit()

    task.delay.assert_called_once()


def test_worker_has_every_scheduled_task(app, environment):
    schedule = app.extensions["celery"].conf.beat_schedule
    script = (
        "from samplecase.worker import celery; celery.loader.init_worker(); print(*celery.tasks)"
    )

    task_names = run_script(script, [], environment).stdout.split()

    assert {entry["task"] for entry in schedule.values()} <= set(task_names)
