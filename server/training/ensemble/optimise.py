"""The training loop."""

import logging
from collections import defaultdict
from pathlib import Path

import torch
from torch.optim.lr_scheduler import LambdaLR

from ensemble.dataset import Dataset
from ensemble.loss import LOSS_WEIGHTS, compute_losses
from ensemble.network import EnsembleNetwork

BATCH_EXAMPLE_COUNT = 8
BATCH_FRAME_COUNT = 64
LEARNING_RATE = 5e-3
WEIGHT_DECAY = 0.05
MAX_GRADIENT_NORM = 2.0
WARM_UP_STEP_COUNT = 50
# The learning rate falls to 0 over this final share of the steps.
DECAY_FRACTION = 0.6
CHECKPOINT_STEP_COUNT = 250

logger = logging.getLogger(__name__)


def create_optimisers(network: EnsembleNetwork) -> list[torch.optim.Optimizer]:
    """Muon trains the convolutions, and AdamW the rest."""
    parameters = dict(network.named_parameters())
    matrices = [parameters.pop(name) for name in list(parameters) if name.endswith(".matrix")]
    return [
        torch.optim.Muon(matrices, LEARNING_RATE, WEIGHT_DECAY, adjust_lr_fn="match_rms_adamw"),
        torch.optim.AdamW(parameters.values(), LEARNING_RATE, (0.9, 0.99), fused=True),
    ]


def train_network(
    network: EnsembleNetwork, dataset: Dataset, step_count: int, checkpoint_path: Path
) -> None:
    def get_rate_factor(step: int) -> float:
        return min(1, (step + 1) / WARM_UP_STEP_COUNT, (1 - step / step_count) / DECAY_FRACTION)

    schedulers = [LambdaLR(optimiser, get_rate_factor) for optimiser in create_optimisers(network)]
    mean_losses: defaultdict[str, float] = defaultdict(float)
    network.train()
    for step in range(1, step_count + 1):
        batch = dataset.sample_batch(BATCH_EXAMPLE_COUNT, BATCH_FRAME_COUNT)
        losses = compute_losses(network(batch.features), batch)
        network.zero_grad()
        torch.autograd.backward([LOSS_WEIGHTS[name] * loss for name, loss in losses.items()])
        torch.nn.utils.clip_grad_norm_(network.parameters(), MAX_GRADIENT_NORM)
        for scheduler in schedulers:
            scheduler.optimizer.step()
            scheduler.step()

        for name, loss in losses.items():
            mean_losses[name] += loss.item() / CHECKPOINT_STEP_COUNT
        if step % CHECKPOINT_STEP_COUNT == 0:
            summary = " ".join(f"{name} {loss:.3f}" for name, loss in mean_losses.items())
            logger.info("step %d: %s", step, summary)
            mean_losses.clear()
            torch.save(network.state_dict(), checkpoint_path)
