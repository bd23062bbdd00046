"""The onset network. internal/transcribe/notes/network.go runs the same layers."""

from pathlib import Path

import torch
from torch import nn
from torch.nn import functional

FEATURE_COUNT = 48
CHANNEL_COUNT = 32
KERNEL_SIZE = 3
DILATIONS = (1, 2, 4, 8, 16, 2)
DROPOUT_PROBABILITY = 0.05

# The outputs are logits. Musicians label an onset where a note's pitch begins, and the synthesiser
# where its vowel does. One output for both would have to tell real voices from synthetic ones.
OUTPUT_COUNT = 4
PITCH_ONSET, VOWEL_ONSET, SOUNDING, MELISMA = range(OUTPUT_COUNT)


class Convolution(nn.Linear):
    """A convolution over time. Muon requires its weight to be a matrix: [output, tap * input]."""

    def __init__(self, input_count: int, output_count: int, dilation: int = 1) -> None:
        super().__init__(KERNEL_SIZE * input_count, output_count)
        self.dilation = dilation

    def forward(self, inputs: torch.Tensor) -> torch.Tensor:
        """Convolve [example, channel, 1, frame]. Only conv2d has the fast channels-last kernels."""
        kernel = self.weight.view(self.out_features, 1, KERNEL_SIZE, -1).permute(0, 3, 1, 2)
        return functional.conv2d(
            inputs, kernel, self.bias, padding=(0, self.dilation), dilation=(1, self.dilation)
        )


class OnsetNetwork(nn.Module):
    """Residual dilated convolutions over time, which see 0.7 s to either side."""

    def __init__(self) -> None:
        super().__init__()
        self.input = Convolution(FEATURE_COUNT, CHANNEL_COUNT)
        self.blocks = nn.ModuleList(
            Convolution(CHANNEL_COUNT, CHANNEL_COUNT, dilation) for dilation in DILATIONS
        )
        self.output = Convolution(CHANNEL_COUNT, OUTPUT_COUNT)
        self.dropout = nn.Dropout2d(DROPOUT_PROBABILITY)

    def forward(self, features: torch.Tensor) -> torch.Tensor:
        """Map features [example, frame, feature] to logits [example, frame, output]."""
        hidden = functional.relu(self.input(features.unsqueeze(1).permute(0, 3, 1, 2)))
        for block in self.blocks:
            hidden = hidden + self.dropout(functional.relu(block(hidden)))
        logits: torch.Tensor = self.output(hidden)
        return logits.squeeze(2).transpose(1, 2)

    def write_weights(self, path: Path) -> None:
        """Write each layer's kernel [output, tap, input] and bias as little-endian float32."""
        weights = nn.utils.parameters_to_vector(self.parameters())
        weights.detach().numpy().astype("<f4").tofile(path)
