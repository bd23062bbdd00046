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
LEVEL_KNOT_COUNT = 3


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
            apply_random_gains(torch.from_numpy(np.stack(features)) / FEATURE_SCALE),
            torch.from_numpy(np.stack(pitch)),
            torch.from_numpy(np.stack(is_onset)).float(),
        )


def apply_random_gains(features: torch.Tensor) -> torch.Tensor:
    """Equalise features [example, frame, window, bin], vary their level, and flatten the frames."""
    example_count, frame_count = features.shape[:2]
    by_bin = 0.3 * torch.randn(example_count, 1, EQUALISER_BAND_COUNT)
    # Mostly small, but a quiet entry can follow a loud phrase that sets the reference level.
    attenuation = 0.4 * torch.empty(example_count, 1, 1).exponential_()
    by_frame = 0.35 * torch.randn(example_count, 1, LEVEL_KNOT_COUNT) + 0.15 - attenuation
    gains = (
        functional.interpolate(by_bin, BIN_COUNT, mode="linear").exp()
        * functional.interpolate(by_frame, frame_count, mode="linear").exp().mT
    )
    return ((features.exp() - 1) * gains[:, :, None] + 1).log().flatten(2)
