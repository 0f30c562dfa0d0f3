import logging
from typing import Any

from celery import Task
from django.db import transaction
from kombu.exceptions import OperationalError

logger = logging.getLogger(__name__)


def enqueue_on_commit(task: "Task[Any, Any]", *args: Any) -> None:
    """Queue `task` when the current transaction commits. A failure is logged, never raised.

    While the broker is unreachable, the task runs once in this process instead.
    """

    def enqueue_task() -> None:
        try:
            task.delay(*args)
        except OperationalError as error:
            logger.warning("Running %s in process; the broker is unreachable: %s", task.name, error)
            task(*args)

    transaction.on_commit(enqueue_task, robust=True)
