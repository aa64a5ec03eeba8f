"""Muon (Jordan et al. 2024) for the square layers. PyTorch's own uses bfloat16, slow on most CPUs."""

import torch

MOMENTUM = 0.95
NEWTON_SCHULZ = (3.4445, -4.7750, 2.0315)


@torch.no_grad()
def muon_step(weights: list[torch.Tensor], momentum: torch.Tensor, rate: float, decay: float) -> None:
    gradients = torch.stack([weight.grad for weight in weights if weight.grad is not None])
    momentum.lerp_(gradients, 1 - MOMENTUM)
    update = gradients.lerp_(momentum, MOMENTUM)
    update /= update.norm(dim=(1, 2), keepdim=True) + 1e-7
    a, b, c = NEWTON_SCHULZ
    for _ in range(5):
        gram = update @ update.mT
        update = torch.baddbmm(update, torch.baddbmm(gram, gram, gram, beta=b, alpha=c), update, beta=a)
    for weight, step in zip(weights, update, strict=True):
        weight.mul_(1 - rate * decay).add_(step, alpha=-rate)
