"""The ensemble network. Activations are [example, group, pitch, channel] throughout."""

import math
from typing import NamedTuple

import torch
from torch import nn
from torch.nn import functional

# The layout of a frame of the Go package ensemble/features.
WINDOW_COUNT = 3
BIN_COUNT = 270
BINS_PER_SEMITONE = 3
LOWEST_BIN_PITCH = 28

# The network's pitches: D2 to C#6.
LOWEST_PITCH = 38
PITCH_COUNT = 48

# A pitch reads five bins around its first harmonics, and three around other ratios: higher
# harmonics, and partials that betray it as an overtone of a lower note.
WIDE_RATIOS = (1, 2, 3, 4, 5, 6, 7, 8)
NARROW_RATIOS = (1 / 4, 1 / 3, 1 / 2, 2 / 3, 3 / 2, 5 / 2, 9, 10)

# Adjacent frames are much alike, so the hidden layers run once for each group of frames.
GROUP_FRAME_COUNT = 2
# The spectra that a group reads, as (frame, window). Only the shortest window is read twice.
GROUP_SPECTRA = ((0, 0), (1, 0), (1, 1), (0, 2))

STEM_CHANNEL_COUNT = 64
CHANNEL_COUNT = 32
GATE_COUNT = 16
# The first gates of each block are trained to tell whether any line sounds the pitch.
SALIENCE_GATE_COUNT = 2
# Each block's dilation in groups, and its pitch radius.
BLOCK_SHAPES = ((1, 1), (2, 0), (4, 0), (1, 0), (8, 0), (3, 0), (2, 0), (1, 0))


class Prediction(NamedTuple):
    """Each field but the last is [example, frame, line, pitch]."""

    pitch_logits: torch.Tensor
    """Relative to the logit of a rest, which is 0."""
    onset_logits: torch.Tensor
    deviation: torch.Tensor
    """Semitones from the pitch to the performed note."""
    salience_logits: torch.Tensor
    """[gate, example x group x pitch], for the auxiliary loss."""


def create_input_indices() -> torch.Tensor:
    """Return [pitch, input] indices into a group. Bins out of range index a zero after it."""
    offsets = [
        round(12 * BINS_PER_SEMITONE * math.log2(ratio)) + shift
        for ratios, radius in ((WIDE_RATIOS, 2), (NARROW_RATIOS, 1))
        for ratio in ratios
        for shift in range(-radius, radius + 1)
    ]
    centres = (torch.arange(PITCH_COUNT) + LOWEST_PITCH - LOWEST_BIN_PITCH) * BINS_PER_SEMITONE
    bins = centres[:, None, None] + torch.tensor(offsets)
    spectra = torch.tensor([frame * WINDOW_COUNT + window for frame, window in GROUP_SPECTRA])
    indices = bins + BIN_COUNT * spectra[:, None]
    zero_index = GROUP_FRAME_COUNT * WINDOW_COUNT * BIN_COUNT
    return indices.where((bins >= 0) & (bins < BIN_COUNT), zero_index).flatten(1)


class Convolution(nn.Module):
    """A zero-padded convolution over groups and pitches, with ReLU."""

    def __init__(
        self, input_count: int, output_count: int, dilation: int = 0, pitch_radius: int = 0
    ) -> None:
        """With a `dilation` of 0, the convolution reads one group instead of three."""
        super().__init__()
        self.dilation, self.pitch_radius = dilation, pitch_radius
        self.kernel_shape = (3 if dilation else 1, 2 * pitch_radius + 1, input_count)
        fan_in = math.prod(self.kernel_shape)
        matrix = 0.7 * torch.randn(output_count, fan_in) / math.sqrt(fan_in)
        # The inputs are mostly positive, so a row with a negative mean would start inactive.
        self.matrix = nn.Parameter(matrix - matrix.mean(1, keepdim=True))
        self.bias = nn.Parameter(torch.zeros(output_count))

    def forward(self, inputs: torch.Tensor) -> torch.Tensor:
        outputs = functional.conv2d(
            inputs.permute(0, 3, 1, 2),
            self.matrix.view(-1, *self.kernel_shape).permute(0, 3, 1, 2),
            self.bias,
            padding=(self.dilation, self.pitch_radius),
            dilation=(max(1, self.dilation), 1),
        )
        return functional.relu(outputs, inplace=True).permute(0, 2, 3, 1)


class Block(nn.Module):
    """Shares information between all pitches of a group, then between neighbouring groups."""

    def __init__(self, dilation: int, pitch_radius: int) -> None:
        super().__init__()
        self.gates = nn.Linear(CHANNEL_COUNT, GATE_COUNT)
        self.interval_weights = nn.Parameter(create_interval_weights())
        self.context = nn.Linear(GATE_COUNT, CHANNEL_COUNT, bias=False)
        self.convolution = Convolution(CHANNEL_COUNT, CHANNEL_COUNT, dilation, pitch_radius)
        nn.init.constant_(self.gates.bias, -2.5)

    def build_mixing_matrices(self) -> torch.Tensor:
        """Return [gate, output pitch, input pitch]. A weight depends only on the interval."""
        return self.interval_weights.unfold(1, PITCH_COUNT, 1).flip(1)

    def forward(self, hidden: torch.Tensor) -> tuple[torch.Tensor, torch.Tensor]:
        # Gates are [gate, position], so that mixing is a batched product without a transposed copy.
        positions = hidden.reshape(-1, CHANNEL_COUNT)
        gate_logits = torch.addmm(self.gates.bias[:, None], self.gates.weight, positions.T)
        gates = gate_logits.sigmoid().view(GATE_COUNT, -1, PITCH_COUNT)
        mixed = (gates @ self.build_mixing_matrices().mT).view(GATE_COUNT, -1)
        hidden = torch.addmm(positions, mixed.T, self.context.weight.T).view_as(hidden)
        return hidden + self.convolution(hidden), gate_logits[:SALIENCE_GATE_COUNT]


def create_interval_weights() -> torch.Tensor:
    """Start the first gates as counts of the notes below and above a pitch, which give its rank."""
    intervals = torch.arange(1 - PITCH_COUNT, PITCH_COUNT)
    weights = 0.1 * torch.randn(GATE_COUNT, len(intervals))
    weights[0] = intervals < 0
    weights[1] = intervals > 0
    weights[2] += 0.5
    weights[3] += torch.isin(intervals, torch.tensor([-12, -19, -24]))
    weights[4] += torch.isin(intervals, torch.tensor([12, 19, 24]))
    weights[5] += intervals.abs() <= 2
    weights[6:8] = 0.2
    return weights


class EnsembleNetwork(nn.Module):
    input_indices: torch.Tensor

    def __init__(self, line_count: int) -> None:
        super().__init__()
        self.register_buffer("input_indices", create_input_indices())
        self.stem = Convolution(self.input_indices.shape[1], STEM_CHANNEL_COUNT)
        self.reduction = Convolution(STEM_CHANNEL_COUNT, CHANNEL_COUNT, dilation=1)
        self.range_embedding = nn.Parameter(0.3 * torch.randn(CHANNEL_COUNT, 4))
        self.blocks = nn.ModuleList(Block(*shape) for shape in BLOCK_SHAPES)
        self.head = nn.Linear(CHANNEL_COUNT, GROUP_FRAME_COUNT * 3 * line_count)
        nn.init.normal_(self.head.weight, std=0.01)
        nn.init.constant_(self.head.bias.view(GROUP_FRAME_COUNT, -1)[:, : 2 * line_count], -2)

    def build_pitch_embedding(self) -> torch.Tensor:
        """Return [pitch, channel]. It is smooth, so that it tells the register but not the key."""
        embedding = functional.interpolate(
            self.range_embedding[None], PITCH_COUNT, mode="linear", align_corners=True
        )
        return embedding[0].T

    def forward(self, features: torch.Tensor) -> Prediction:
        """`features` is [example, frame, feature], with a whole number of groups."""
        example_count, frame_count, frame_size = features.shape
        padded = functional.pad(features.reshape(-1, GROUP_FRAME_COUNT * frame_size), (0, 1))
        shape = (example_count, frame_count // GROUP_FRAME_COUNT, PITCH_COUNT, -1)
        inputs = padded.index_select(1, self.input_indices.flatten()).view(shape)
        hidden = self.reduction(self.stem(inputs)) + self.build_pitch_embedding()
        salience_logits = []
        for block in self.blocks:
            hidden, logits = block(hidden)
            salience_logits.append(logits)
        outputs = self.head(hidden).mT.reshape(example_count, frame_count, -1, PITCH_COUNT)
        pitch_logits, onset_logits, deviation = outputs.chunk(3, dim=2)
        return Prediction(pitch_logits, onset_logits, deviation, torch.cat(salience_logits))
