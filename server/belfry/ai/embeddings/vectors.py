import numpy as np
from numpy.typing import NDArray

FloatArray = NDArray[np.float32]


def apply_softmax(scores: FloatArray) -> FloatArray:
    weights: FloatArray = np.exp(scores - scores.max(axis=-1, keepdims=True))
    weights /= weights.sum(axis=-1, keepdims=True)
    return weights


def normalize_rows(vectors: FloatArray) -> FloatArray:
    unit_vectors: FloatArray = vectors / np.linalg.norm(vectors, axis=-1, keepdims=True)
    return unit_vectors
