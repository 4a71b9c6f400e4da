"""Run gradient descent on the batches that train.js writes to standard input."""

import argparse
import sys
from pathlib import Path
from typing import NamedTuple

import numpy as np
import torch
from network import POINTS_PER_FRAME, Network
from torch import Tensor
from torch.nn import functional

LEARNING_RATE = 0.0025
WARMUP_STEP_COUNT = 40
MUON_MOMENTUM = 0.92
MUON_WEIGHT_DECAY = 0.05
DRAWING_LOSS_WEIGHT = 0.3
MAX_GRADIENT_NORM = 2
REPORT_INTERVAL = 100
# Fixed, because the order of floating-point sums depends on it.
THREAD_COUNT = 2


class Batch(NamedTuple):
    point_counts: Tensor
    text_lengths: Tensor
    labels: Tensor
    features: Tensor


def read_tensor(dtype: type, *shape: int) -> Tensor:
    data = sys.stdin.buffer.read(4 * int(np.prod(shape)))
    return torch.tensor(np.frombuffer(data, dtype).reshape(shape))


def read_batch() -> Batch:
    """Read one batch in the format that batches.js documents."""
    header = read_tensor(np.int32, 4).tolist()
    example_count, point_count, feature_count, label_count = header
    return Batch(
        read_tensor(np.int32, example_count),
        read_tensor(np.int32, example_count),
        read_tensor(np.int32, label_count),
        read_tensor(np.float32, example_count, point_count, feature_count),
    )


def compute_loss(logits: Tensor, batch: Batch) -> Tensor:
    """Return the CTC loss per character plus the loss of the mean drawing logit."""
    frame_counts = (batch.point_counts + POINTS_PER_FRAME - 1) // POINTS_PER_FRAME
    is_drawing = batch.text_lengths == 0
    text_losses = functional.ctc_loss(
        logits[..., :-1].log_softmax(dim=2),
        batch.labels,
        frame_counts,
        batch.text_lengths,
        reduction="none",
        zero_infinity=True,
    )
    frame_mask = torch.arange(len(logits))[:, None] < frame_counts
    drawing_loss = functional.binary_cross_entropy_with_logits(
        (logits[..., -1] * frame_mask).sum(dim=0) / frame_counts, is_drawing.float()
    )
    text_loss = text_losses[~is_drawing].sum() / max(len(batch.labels), 1)
    return text_loss + DRAWING_LOSS_WEIGHT * drawing_loss


def orthogonalize_matrix(matrix: Tensor) -> Tensor:
    """Move the singular values of `matrix` towards 1 by Newton-Schulz iteration."""
    if matrix.shape[0] > matrix.shape[1]:
        return orthogonalize_matrix(matrix.T).T
    matrix = matrix / (matrix.norm() + 1e-7)
    for _ in range(4):
        gram = matrix @ matrix.T
        matrix = 3.4445 * matrix + (2.0315 * gram @ gram - 4.775 * gram) @ matrix
    return matrix


@torch.no_grad()
def apply_muon_step(weights: Tensor, momentum: Tensor, learning_rate: float) -> None:
    """torch.optim.Muon computes in bfloat16, which most CPUs only emulate."""
    momentum.mul_(MUON_MOMENTUM).add_(weights.grad)
    update = orthogonalize_matrix((weights.grad + MUON_MOMENTUM * momentum).flatten(1))
    step_size = learning_rate * 0.2 * max(update.shape) ** 0.5
    weights.mul_(1 - learning_rate * MUON_WEIGHT_DECAY)
    weights.sub_(update.reshape(weights.shape), alpha=step_size)


def get_learning_rate(step: int, step_count: int) -> float:
    """Warm up, hold for a quarter of `step_count`, then fall linearly to 1%."""
    decay = max(0.01, (1 - step / step_count) / 0.75)
    return LEARNING_RATE * min(step / WARMUP_STEP_COUNT, 1, decay)


def fit_network(network: Network, step_count: int) -> None:
    momenta = {
        weights: torch.zeros_like(weights)
        for weights in network.parameters()
        if weights.dim() > 1 and weights is not network.classifier.weight
    }
    adam = torch.optim.AdamW(
        [weights for weights in network.parameters() if weights not in momenta],
        betas=(0.9, 0.98),
    )
    losses = []
    for step in range(1, step_count + 1):
        batch = read_batch()
        loss = compute_loss(network(batch.features), batch)
        network.zero_grad()
        loss.backward()
        torch.nn.utils.clip_grad_norm_(network.parameters(), MAX_GRADIENT_NORM)
        learning_rate = get_learning_rate(step, step_count)
        adam.param_groups[0]["lr"] = learning_rate
        adam.step()
        for weights, momentum in momenta.items():
            apply_muon_step(weights, momentum, learning_rate)
        losses.append(loss.item())
        if step % REPORT_INTERVAL == 0:
            mean_loss = np.mean(losses[-REPORT_INTERVAL:])
            print(f"step {step} of {step_count}: loss {mean_loss:.4f}", flush=True)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    for name in ("--features", "--classes", "--steps", "--seed"):
        parser.add_argument(name, type=int, required=True)
    parser.add_argument("--output", type=Path, required=True)
    options = parser.parse_args()

    torch.manual_seed(options.seed)
    torch.set_num_threads(THREAD_COUNT)
    torch.set_flush_denormal(True)
    network = Network(options.features, options.classes)
    fit_network(network, options.steps)
    options.output.write_bytes(network.eval().encode_weights())


if __name__ == "__main__":
    main()
