import gc
from threading import Condition, Thread

from cachetools import cached

from belfry.ai.service import AiService
from belfry.assistant.interpreter import Interpreter


@cached({}, condition=Condition())
def get_interpreter(ai: AiService) -> Interpreter:
    """Raise `UnavailableError` unless `ai.is_available`. A call during the warm-up waits for it."""
    return Interpreter(ai.encoder, ai.category_proposer)


def start_warm_up(ai: AiService) -> None:
    """Load the models in the background, so that start-up does not wait for them."""
    Thread(target=_load_models, args=[ai], daemon=True).start()


def _load_models(ai: AiService) -> None:
    ai.load_models()
    if ai.is_available:
        get_interpreter(ai)
    # The models are never freed, and each full collection would scan them while every request waits.
    gc.freeze()
