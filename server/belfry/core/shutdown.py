"""Tells running jobs about a worker's warm shutdown, which Celery signals only in its main process."""

import multiprocessing
from ctypes import c_bool

from celery.signals import worker_shutting_down

# Shared memory, which the pool's processes inherit.
_is_shutting_down = multiprocessing.RawValue(c_bool, False)


def is_shutting_down() -> bool:
    return bool(_is_shutting_down.value)


@worker_shutting_down.connect
def _record_shutdown(**_arguments: object) -> None:
    _is_shutting_down.value = True
