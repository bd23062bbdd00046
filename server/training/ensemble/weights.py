"""Writes the weight files that the Go package ensemble/network reads."""

import gzip
import json
from collections.abc import Mapping
from pathlib import Path

import torch

DECIMAL_COUNT = 5


def write_weights(path: Path, document: Mapping[str, object]) -> None:
    """Write `document` as gzip-compressed JSON, with each tensor as nested arrays."""
    text = json.dumps(document, default=convert_tensor, separators=(",", ":"))
    path.write_bytes(gzip.compress(text.encode(), mtime=0))


def convert_tensor(tensor: torch.Tensor) -> object:
    if tensor.is_floating_point():
        tensor = tensor.double().round(decimals=DECIMAL_COUNT)
    return tensor.tolist()
