"""Reads the training sets that the Go command ensemble/generate writes."""

from collections.abc import Sequence
from pathlib import Path
from typing import NamedTuple

import numpy as np
import torch
from torch.nn import functional

from ensemble.network import BIN_COUNT, WINDOW_COUNT

FRAME_COUNT = 256
FEATURE_SCALE = 36
EQUALISER_BAND_COUNT = 12


class Batch(NamedTuple):
    features: torch.Tensor
    """[example, frame, feature]"""
    pitch: torch.Tensor
    """[example, frame, line]: a fractional MIDI pitch, 0 in a rest, or -1 without a label."""
    is_onset: torch.Tensor
    """[example, frame, line]"""


class Dataset:
    def __init__(self, paths: Sequence[Path], line_count: int, seed: int) -> None:
        labels = np.dtype([("pitch", "<f4", FRAME_COUNT), ("is_onset", "u1", FRAME_COUNT)])
        features = np.dtype(("u1", (FRAME_COUNT, WINDOW_COUNT, BIN_COUNT)))
        record = np.dtype([("features", features), ("lines", labels, (line_count,))])
        self.examples = [example for path in paths for example in np.memmap(path, record, "r")]
        self.generator = np.random.default_rng(seed)

    def sample_batch(self, example_count: int, frame_count: int) -> Batch:
        """Return random excerpts, each with a random level and equalisation."""
        features, pitch, is_onset = [], [], []
        for index in self.generator.integers(len(self.examples), size=example_count):
            start = self.generator.integers(FRAME_COUNT - frame_count + 1)
            frames = slice(start, start + frame_count)
            example = self.examples[index]
            features.append(example["features"][frames])
            pitch.append(example["lines"]["pitch"].T[frames])
            is_onset.append(example["lines"]["is_onset"].T[frames])
        return Batch(
            equalise_randomly(torch.from_numpy(np.stack(features)) / FEATURE_SCALE),
            torch.from_numpy(np.stack(pitch)),
            torch.from_numpy(np.stack(is_onset)).float(),
        )


def equalise_randomly(features: torch.Tensor) -> torch.Tensor:
    """Apply a smooth gain curve to features [example, frame, window, bin], and flatten frames."""
    count = len(features)
    log_gains = 0.3 * torch.randn(count, 1, EQUALISER_BAND_COUNT) + 0.3 * torch.randn(count, 1, 1)
    gains = functional.interpolate(log_gains - 0.1, BIN_COUNT, mode="linear").exp()
    return ((features.exp() - 1) * gains[:, None] + 1).log().flatten(2)
