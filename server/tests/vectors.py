import json
from pathlib import Path


def load_test_vectors(name):
    """Load cases that the app's tests run too."""
    return json.loads((Path(__file__).parents[2] / "test-vectors" / f"{name}.json").read_text())
