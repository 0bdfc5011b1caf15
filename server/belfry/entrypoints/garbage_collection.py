import gc

COLLECTION_THRESHOLDS = (50_000, 1, 1)


def tune_garbage_collector() -> None:
    """By default, a large query makes the collector scan all modules and live ORM objects many times."""
    gc.freeze()
    gc.set_threshold(*COLLECTION_THRESHOLDS)
