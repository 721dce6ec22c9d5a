from concurrent.futures import ThreadPoolExecutor
from threading import Barrier


def run_concurrently(functions):
    """Start `functions` at the same instant, each on its own connection; return their results."""
    barrier = Barrier(len(functions))

    def call_function(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(call_function, functions))
