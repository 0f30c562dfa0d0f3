from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection


def run_concurrently(function, thread_count):
    """Call `function(index)` on `thread_count` threads; return each result or raised exception."""
    barrier = Barrier(thread_count)

    def call_function(index):
        barrier.wait()
        try:
            return function(index)
        except Exception as error:
            return error
        finally:
            connection.close()

    with ThreadPoolExecutor(thread_count) as executor:
        return list(executor.map(call_function, range(thread_count)))
