from collections.abc import Awaitable, Callable
from concurrent.futures import ThreadPoolExecutor
from typing import Any

from asgiref.sync import ThreadSensitiveContext

AsgiApplication = Callable[[Any, Any, Any], Awaitable[None]]

MAX_IDLE_THREAD_COUNT = 32


def reuse_request_threads(application: AsgiApplication) -> AsgiApplication:
    """Run each request's synchronous code on an idle thread, where Django would start a new one."""
    idle_executors: list[ThreadPoolExecutor] = []

    async def handle_request(scope: Any, receive: Any, send: Any) -> None:
        executor = idle_executors.pop() if idle_executors else ThreadPoolExecutor(max_workers=1)
        async with ThreadSensitiveContext(executor=executor):
            await application(scope, receive, send)
        # After an exception the thread may still be busy, so it is not reused.
        if len(idle_executors) < MAX_IDLE_THREAD_COUNT:
            idle_executors.append(executor)

    return handle_request
