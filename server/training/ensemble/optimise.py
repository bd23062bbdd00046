"""The training loop."""

import logging
from collections import defaultdict
from pathlib import Path

import torch

from ensemble.dataset import Dataset
from ensemble.loss import LOSS_WEIGHTS, compute_losses
from ensemble.network import GROUP_FRAME_COUNT, EnsembleNetwork
from ensemble.soap import Soap

BATCH_EXAMPLE_COUNT = 8
# Excerpts lengthen during training: short ones teach pitch cheaply, and long ones teach context.
FIRST_GROUP_COUNT = 16
LAST_GROUP_COUNT = 48
WEIGHT_DECAY = 0.03
MAX_GRADIENT_NORM = 2.0
WARM_UP_STEP_COUNT = 50
# The learning rate falls to 0 over this final share of the steps.
DECAY_FRACTION = 0.8
CHECKPOINT_STEP_COUNT = 250

logger = logging.getLogger(__name__)


def train_network(
    network: EnsembleNetwork,
    dataset: Dataset,
    step_count: int,
    learning_rate: float,
    checkpoint_path: Path,
) -> None:
    optimiser = Soap(network.parameters(), WEIGHT_DECAY)
    mean_losses: defaultdict[str, float] = defaultdict(float)
    for step in range(1, step_count + 1):
        progress = step / step_count
        group_count = round(FIRST_GROUP_COUNT + progress * (LAST_GROUP_COUNT - FIRST_GROUP_COUNT))
        batch = dataset.sample_batch(BATCH_EXAMPLE_COUNT, group_count * GROUP_FRAME_COUNT)
        losses = compute_losses(network(batch.features), batch)
        network.zero_grad()
        torch.autograd.backward([LOSS_WEIGHTS[name] * loss for name, loss in losses.items()])
        torch.nn.utils.clip_grad_norm_(network.parameters(), MAX_GRADIENT_NORM)
        rate_factor = min(1, step / WARM_UP_STEP_COUNT, (1 - progress) / DECAY_FRACTION)
        optimiser.update_parameters(rate_factor * learning_rate)

        for name, loss in losses.items():
            mean_losses[name] += loss.item() / CHECKPOINT_STEP_COUNT
        if step % CHECKPOINT_STEP_COUNT == 0:
            summary = " ".join(f"{name} {loss:.3f}" for name, loss in mean_losses.items())
            logger.info("step %d: %s", step, summary)
            mean_losses.clear()
            torch.save(network.state_dict(), checkpoint_path)
