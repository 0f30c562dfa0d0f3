import asyncio
import threading

from asgiref.sync import sync_to_async

from rowpress.core.request_threads import reuse_request_threads


async def test_consecutive_requests_share_a_thread():
    threads = []

    @reuse_request_threads
    async def handle_request(scope, receive, send):
        threads.append(await sync_to_async(threading.current_thread)())

    await handle_request({}, None, None)
    await handle_request({}, None, None)

    assert threads[0] is threads[1]


async def test_concurrent_requests_do_not_block_each_other():
    barrier = threading.Barrier(2, timeout=10)

    @reuse_request_threads
    async def handle_request(scope, receive, send):
        await sync_to_async(barrier.wait)()

    await asyncio.gather(handle_request({}, None, None), handle_request({}, None, None))

    assert not barrier.broken
