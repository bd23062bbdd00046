"""The SOAP optimiser (Vyas et al. 2024): Adam in the eigenbases of the gradient's covariances."""

from collections.abc import Iterable

import torch
from torch import nn

MOMENTUM_DECAY = 0.95
VARIANCE_DECAY = 0.99
# An eigendecomposition costs several steps, so the bases are refreshed only this often.
BASIS_STEP_COUNT = 20
EPSILON = 1e-12


class Preconditioner:
    """The statistics of one parameter, whose gradient is flattened to a matrix."""

    def __init__(self, row_count: int, column_count: int) -> None:
        self.momentum = torch.zeros(row_count, column_count)
        self.rotated_variance = torch.zeros(row_count, column_count)
        self.covariances = [torch.zeros(count, count) for count in (row_count, column_count)]
        self.bases = [torch.eye(count) for count in (row_count, column_count)]

    def compute_direction(self, gradient: torch.Tensor) -> torch.Tensor:
        left, right = self.bases
        self.momentum.lerp_(gradient, 1 - MOMENTUM_DECAY)
        self.rotated_variance.lerp_((left.T @ gradient @ right).square(), 1 - VARIANCE_DECAY)
        for covariance, factor in zip(self.covariances, (gradient, gradient.T), strict=True):
            covariance.addmm_(factor, factor.T, beta=VARIANCE_DECAY)
        rotated = left.T @ self.momentum @ right * (self.rotated_variance + EPSILON).rsqrt()
        return left @ rotated @ right.T

    def refresh_bases(self) -> None:
        """Recompute the eigenbases, and convert the variance to them."""
        bases = [torch.linalg.eigh(matrix.double())[1].float() for matrix in self.covariances]
        left, right = ((old.T @ new).square() for old, new in zip(self.bases, bases, strict=True))
        self.rotated_variance = left.T @ self.rotated_variance @ right
        self.bases = bases


class Soap:
    def __init__(self, parameters: Iterable[nn.Parameter], weight_decay: float) -> None:
        self.weight_decay = weight_decay
        self.step_count = 0
        self.preconditioners = {
            parameter: Preconditioner(len(parameter), parameter[0].numel())
            for parameter in parameters
        }

    @torch.no_grad()
    def update_parameters(self, learning_rate: float) -> None:
        self.step_count += 1
        bias_correction = (1 - VARIANCE_DECAY**self.step_count) ** 0.5 / (
            1 - MOMENTUM_DECAY**self.step_count
        )
        for parameter, preconditioner in self.preconditioners.items():
            assert parameter.grad is not None
            direction = preconditioner.compute_direction(parameter.grad.view(len(parameter), -1))
            parameter.mul_(1 - learning_rate * self.weight_decay)
            parameter.sub_(direction.view_as(parameter), alpha=learning_rate * bias_correction)
            if self.step_count % BASIS_STEP_COUNT == 1:
                preconditioner.refresh_bases()
