"""The training objective."""

import torch
from torch.nn import functional

from ensemble.dataset import Batch
from ensemble.network import GROUP_FRAME_COUNT, LOWEST_PITCH, PITCH_COUNT, Prediction

# A note within this many semitones of the midpoint between two pitches counts towards both.
SHARED_SEMITONES = 0.2
LOSS_WEIGHTS = {"pitch": 1.0, "onset": 3.0, "deviation": 2.0, "salience": 2.0}


def compute_losses(prediction: Prediction, batch: Batch) -> dict[str, torch.Tensor]:
    """Return the unweighted terms that LOSS_WEIGHTS names."""
    deviation = batch.pitch[..., None] - LOWEST_PITCH - torch.arange(PITCH_COUNT)
    target = ((0.5 + SHARED_SEMITONES - deviation.abs()) / (2 * SHARED_SEMITONES)).clamp(0, 1)
    is_rest = batch.pitch[..., None] == 0
    # An unlabelled or out-of-range frame has an all-zero distribution, and adds no loss.
    distribution = torch.cat([target, is_rest], dim=-1)
    log_probabilities = functional.pad(prediction.pitch_logits, (0, 1)).log_softmax(-1)

    # Onset and deviation are trained only at the pitch that sounds.
    sounding = target.nonzero(as_tuple=True)
    weights = target[sounding] / target.sum().clamp(min=1)
    onset_losses = functional.binary_cross_entropy_with_logits(
        prediction.onset_logits[sounding], batch.is_onset[sounding[:3]], reduction="none"
    )
    salience = (
        target[:, ::GROUP_FRAME_COUNT].amax(2).flatten().expand_as(prediction.salience_logits)
    )
    return {
        "pitch": -(distribution * log_probabilities).sum() / distribution.sum(),
        "onset": weights @ onset_losses,
        "deviation": weights @ (prediction.deviation[sounding] - deviation[sounding]).abs(),
        "salience": functional.binary_cross_entropy_with_logits(
            prediction.salience_logits, salience
        ),
    }
