import json
import shutil
from pathlib import Path

import pytest

from belfry.ai.embeddings.encoder import SentenceEncoder
from belfry.ai.service import AiService
from belfry.core.errors import UnavailableError

# The first 16 components of each text's vector, from TensorFlow.js (@energetic-ai/embeddings 0.2.0).
REFERENCE_VECTORS = json.loads(Path(__file__).with_name("reference_embeddings.json").read_text())


@pytest.fixture(scope="module")
def encoder(model_directory):
    return SentenceEncoder(model_directory)


@pytest.mark.parametrize(("text", "expected"), REFERENCE_VECTORS.items())
def test_output_matches_the_reference_implementation(encoder, text, expected):
    assert encoder.embed_texts([text])[0, :16] == pytest.approx(expected, abs=1e-5)


def test_batching_does_not_change_a_vector(encoder):
    vectors = encoder.embed_texts(["buy milk", "a much longer sentence about cars", "sell milk"])

    assert vectors[2] == pytest.approx(encoder.embed_texts(["sell milk"])[0], abs=1e-5)


@pytest.mark.parametrize("text", ["", "寿司 🍣", "word " * 5000], ids=["empty", "unknown", "long"])
def test_any_text_gives_a_unit_vector(encoder, text):
    (vector,) = encoder.embed_texts([text])

    assert vector @ vector == pytest.approx(1, abs=1e-5)


def test_missing_model_makes_the_service_unavailable():
    with pytest.raises(UnavailableError) as error:
        AiService(None).embed_note("buy milk")

    assert error.value.code == "ai_unavailable"


@pytest.mark.parametrize("name", ["model.json", "vocab.json", "group1-shard7of7"])
def test_changed_file_is_not_loaded(model_directory, tmp_path, name):
    shutil.copytree(model_directory, tmp_path, dirs_exist_ok=True)
    (tmp_path / name).write_bytes((model_directory / name).read_bytes() + b"    ")

    with pytest.raises(UnavailableError, match=name):
        SentenceEncoder(tmp_path)
