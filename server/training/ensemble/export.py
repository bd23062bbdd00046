"""Converts a trained network to the documents that the Go package ensemble/network reads."""

from pathlib import Path

import torch

from ensemble.network import GROUP_FRAME_COUNT, LOWEST_PITCH, Block, Convolution, EnsembleNetwork
from ensemble.weights import write_weights

# The parity test compares every this-many frames, counting from the first.
PARITY_FRAME_STRIDE = 13


@torch.no_grad()
def export_network(network: EnsembleNetwork, path: Path) -> None:
    document = {
        "lowestPitch": LOWEST_PITCH,
        "groupFrameCount": GROUP_FRAME_COUNT,
        "inputIndices": network.input_indices,
        "stem": describe_convolution(network.stem),
        "reduction": describe_convolution(network.reduction),
        "pitchEmbedding": network.build_pitch_embedding().flatten(),
        "blocks": [
            describe_block(block) for block in network.modules() if isinstance(block, Block)
        ],
        "head": {"weights": network.head.weight, "bias": network.head.bias},
    }
    write_weights(path, document)


def describe_block(block: Block) -> dict[str, object]:
    return {
        "gates": {"weights": block.gates.weight, "bias": block.gates.bias},
        "intervalWeights": block.interval_weights,
        "contextWeights": block.context.weight.T,
        "convolution": describe_convolution(block.convolution),
    }


def describe_convolution(convolution: Convolution) -> dict[str, object]:
    dilation = convolution.dilation
    return {
        "frameOffsets": [-dilation, 0, dilation] if dilation else [0],
        "pitchRadius": convolution.pitch_radius,
        "weights": convolution.matrix,
        "bias": convolution.bias,
    }


@torch.no_grad()
def export_parity_case(network: EnsembleNetwork, features: torch.Tensor, path: Path) -> None:
    """Write PyTorch's outputs for features [frame, feature], for the Go parity test."""
    features = features.round(decimals=1)
    prediction = network(features[None])
    outputs = {
        "pitch": torch.nn.functional.pad(prediction.pitch_logits, (0, 1)).softmax(-1),
        "onset": prediction.onset_logits.sigmoid(),
        "deviation": prediction.deviation,
    }
    frames = {
        str(frame): [
            {name: values[0, frame, line] for name, values in outputs.items()}
            for line in range(prediction.deviation.shape[2])
        ]
        for frame in range(0, len(features), PARITY_FRAME_STRIDE)
    }
    write_weights(path, {"features": features, "linesByFrame": frames})
