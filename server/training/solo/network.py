"""The onset network. internal/transcribe/notes/network.go runs the same layers."""

from pathlib import Path

import torch
from torch import nn
from torch.nn import functional

FEATURE_COUNT = 48
CHANNEL_COUNT = 48
KERNEL_SIZE = 3
DILATIONS = (1, 2, 4, 8, 16, 2)
# The logits of an onset, of a sounding note, and of an onset being a melisma's.
OUTPUT_COUNT = 3
DROPOUT_PROBABILITY = 0.1


class OnsetNetwork(nn.Module):
    """Residual dilated convolutions over time, which see half a second to either side."""

    def __init__(self) -> None:
        super().__init__()
        self.input = nn.Conv1d(FEATURE_COUNT, CHANNEL_COUNT, KERNEL_SIZE, padding="same")
        self.blocks = nn.ModuleList(
            nn.Conv1d(CHANNEL_COUNT, CHANNEL_COUNT, KERNEL_SIZE, padding="same", dilation=dilation)
            for dilation in DILATIONS
        )
        self.output = nn.Conv1d(CHANNEL_COUNT, OUTPUT_COUNT, KERNEL_SIZE, padding="same")
        self.dropout = nn.Dropout1d(DROPOUT_PROBABILITY)

    def forward(self, features: torch.Tensor) -> torch.Tensor:
        """Map features [example, feature, frame] to logits [example, output, frame]."""
        hidden = functional.relu(self.input(self.dropout(features)))
        for block in self.blocks:
            hidden = hidden + self.dropout(functional.relu(block(hidden)))
        logits: torch.Tensor = self.output(hidden)
        return logits

    def write_weights(self, path: Path) -> None:
        """Write each layer's kernel [output, tap, input] and bias as little-endian float32."""
        tensors = [
            parameter.transpose(1, 2) if parameter.ndim > 1 else parameter
            for parameter in self.parameters()
        ]
        weights = torch.cat([tensor.flatten() for tensor in tensors])
        weights.detach().numpy().astype("<f4").tofile(path)
