"""The training loop."""

import logging
from collections.abc import Sequence
from pathlib import Path

import numpy as np
import torch
from torch.nn.functional import binary_cross_entropy_with_logits

from solo.network import FEATURE_COUNT, OnsetNetwork

# The targets after a row's features: onset, sounding, melisma and the melisma's weight.
ROW_LENGTH = FEATURE_COUNT + 4
SYNTHETIC_EXAMPLE_COUNT = 10
RECORDED_EXAMPLE_COUNT = 6
EXAMPLE_FRAME_COUNT = 256
TEMPO_RANGE = (0.7, 1.25)
# Frames this near to the edge of an example lack context and are left out of the loss.
MARGIN_FRAME_COUNT = 8
ONSET_LOSS_WEIGHT = 4
LEARNING_RATE = 4e-3
WEIGHT_DECAY = 0.1
REPORT_STEP_COUNT = 1000

logger = logging.getLogger(__name__)


def load_rows(paths: Sequence[Path]) -> torch.Tensor:
    values = np.concatenate([np.fromfile(path, "<f4") for path in paths])
    return torch.from_numpy(values).reshape(-1, ROW_LENGTH)


def sample_examples(rows: torch.Tensor, count: int) -> torch.Tensor:
    """Return runs of rows, each at a random tempo, as [example, column, frame]."""
    starts = torch.randint(len(rows) - 2 * EXAMPLE_FRAME_COUNT, (count, 1))
    offsets = torch.empty(count, 1).uniform_(*TEMPO_RANGE) * torch.arange(EXAMPLE_FRAME_COUNT)
    indices = starts + offsets.long()
    return rows[indices].lerp(rows[indices + 1], offsets.frac().unsqueeze(2)).transpose(1, 2)


def compute_loss(network: OnsetNetwork, batch: torch.Tensor) -> torch.Tensor:
    frames = slice(MARGIN_FRAME_COUNT, -MARGIN_FRAME_COUNT)
    logits = network(batch[:, :FEATURE_COUNT].contiguous())[:, :, frames]
    onset, sounding, melisma, melisma_weight = batch[:, FEATURE_COUNT:, frames].unbind(1)
    return (
        ONSET_LOSS_WEIGHT * binary_cross_entropy_with_logits(logits[:, 0], onset)
        + binary_cross_entropy_with_logits(logits[:, 1], sounding)
        + binary_cross_entropy_with_logits(logits[:, 2], melisma, melisma_weight)
    )


def train_network(synthetic: torch.Tensor, recorded: torch.Tensor, step_count: int) -> OnsetNetwork:
    network = OnsetNetwork()
    optimiser = torch.optim.AdamW(network.parameters(), weight_decay=WEIGHT_DECAY, fused=True)
    scheduler = torch.optim.lr_scheduler.OneCycleLR(optimiser, LEARNING_RATE, step_count)
    loss_sum = 0.0
    for step in range(1, step_count + 1):
        examples = [
            sample_examples(synthetic, SYNTHETIC_EXAMPLE_COUNT),
            sample_examples(recorded, RECORDED_EXAMPLE_COUNT),
        ]
        loss = compute_loss(network, torch.cat(examples))
        optimiser.zero_grad()
        torch.autograd.backward(loss)
        optimiser.step()
        scheduler.step()
        loss_sum += loss.item()
        if step % REPORT_STEP_COUNT == 0:
            logger.info("step %d: loss %.4f", step, loss_sum / REPORT_STEP_COUNT)
            loss_sum = 0.0
    return network.eval()
