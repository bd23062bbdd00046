"""The training loop."""

import logging
from pathlib import Path

import numpy as np
import torch
from torch.nn.functional import binary_cross_entropy_with_logits
from torch.optim import AdamW, Muon, Optimizer
from torch.optim.lr_scheduler import LambdaLR

from solo.network import FEATURE_COUNT, MELISMA, PITCH_ONSET, SOUNDING, VOWEL_ONSET, OnsetNetwork

# The targets after a row's features: onset, sounding, melisma and the melisma's weight.
ROW_LENGTH = FEATURE_COUNT + 4
SYNTHETIC_EXAMPLE_COUNT = 10
RECORDED_EXAMPLE_COUNT = 6
EXAMPLE_FRAME_COUNT = 160
TEMPO_RANGE = (0.7, 1.25)
# Frames this near to the edge of an example lack context and are left out of the loss.
MARGIN_FRAME_COUNT = 6
ONSET_LOSS_WEIGHT = 4

MUON_LEARNING_RATE = 0.02
MUON_WEIGHT_DECAY = 0.2
ADAM_LEARNING_RATE = 4e-3
ADAM_WEIGHT_DECAY = 0.1
WARM_UP_STEP_COUNT = 100
# The learning rates fall linearly to 0 over this last share of the steps.
DECAY_SHARE = 0.7
REPORT_STEP_COUNT = 500

logger = logging.getLogger(__name__)


def load_rows(path: Path) -> torch.Tensor:
    return torch.from_numpy(np.fromfile(path, "<f4")).reshape(-1, ROW_LENGTH)


def sample_examples(rows: torch.Tensor, count: int) -> torch.Tensor:
    """Return runs of rows, each at a random tempo, as [example, frame, column]."""
    starts = torch.randint(len(rows) - 2 * EXAMPLE_FRAME_COUNT, (count, 1))
    offsets = torch.empty(count, 1).uniform_(*TEMPO_RANGE) * torch.arange(EXAMPLE_FRAME_COUNT)
    indices = starts + offsets.long()
    return rows[indices].lerp(rows[indices + 1], offsets.frac().unsqueeze(2))


def compute_loss(
    network: OnsetNetwork, synthetic: torch.Tensor, recorded: torch.Tensor
) -> torch.Tensor:
    batch = torch.cat([synthetic, recorded])
    frames = slice(MARGIN_FRAME_COUNT, -MARGIN_FRAME_COUNT)
    logits = network(batch[:, :, :FEATURE_COUNT].contiguous())[:, frames].movedim(2, 0).contiguous()
    onset, sounding, melisma, melisma_weight = batch[:, frames, FEATURE_COUNT:].unbind(2)
    onset_logits = torch.cat(
        [logits[VOWEL_ONSET, : len(synthetic)], logits[PITCH_ONSET, len(synthetic) :]]
    )
    return (
        ONSET_LOSS_WEIGHT * binary_cross_entropy_with_logits(onset_logits, onset)
        + binary_cross_entropy_with_logits(logits[SOUNDING], sounding)
        + binary_cross_entropy_with_logits(logits[MELISMA], melisma, melisma_weight)
    )


def create_optimisers(network: OnsetNetwork) -> list[Optimizer]:
    """Return Muon for the hidden layers' kernels, and AdamW for the biases and the output layer."""
    kernels: list[torch.Tensor] = []
    others: list[torch.Tensor] = []
    for parameter in network.parameters():
        is_hidden_kernel = parameter.ndim == 2 and parameter is not network.output.weight
        (kernels if is_hidden_kernel else others).append(parameter)
    return [
        Muon(kernels, MUON_LEARNING_RATE, weight_decay=MUON_WEIGHT_DECAY),
        AdamW(others, ADAM_LEARNING_RATE, weight_decay=ADAM_WEIGHT_DECAY, fused=True),
    ]


def train_network(synthetic: torch.Tensor, recorded: torch.Tensor, step_count: int) -> OnsetNetwork:
    def compute_rate_factor(step: int) -> float:
        return min((step + 1) / WARM_UP_STEP_COUNT, 1, (1 - step / step_count) / DECAY_SHARE)

    network = OnsetNetwork()
    schedulers = [LambdaLR(each, compute_rate_factor) for each in create_optimisers(network)]
    loss_sum = 0.0
    for step in range(1, step_count + 1):
        loss = compute_loss(
            network,
            sample_examples(synthetic, SYNTHETIC_EXAMPLE_COUNT),
            sample_examples(recorded, RECORDED_EXAMPLE_COUNT),
        )
        network.zero_grad()
        torch.autograd.backward(loss)
        for scheduler in schedulers:
            scheduler.optimizer.step()
            scheduler.step()
        loss_sum += loss.item()
        if step % REPORT_STEP_COUNT == 0:
            logger.info("step %d: loss %.4f", step, loss_sum / REPORT_STEP_COUNT)
            loss_sum = 0.0
    return network.eval()
