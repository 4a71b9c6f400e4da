"""The network that src/services/recognizer/network runs, and its weight file."""

import struct

import torch
from torch import Tensor, nn

POINTS_PER_FRAME = 4
STEM_WIDTH = 80
WIDTH = 128
LSTM_WIDTH = 96
RESIDUAL_DILATIONS = (1, 1, 2, 1)


def encode_matrix(weights: Tensor, biases: Tensor) -> bytes:
    """Return one matrix in the format that loadNetwork.js documents."""
    row_scales = weights.abs().amax(dim=1) / 127
    quantized = (weights / row_scales[:, None]).round().to(torch.int8)
    arrays = (tensor.numpy().tobytes() for tensor in (biases, row_scales, quantized))
    return struct.pack("<2i", *weights.shape) + b"".join(arrays)


class Convolution(nn.Sequential):
    """Convolution and batch normalization."""

    def __init__(
        self, widths: tuple[int, int], kernel_size: int, stride: int, dilation: int
    ) -> None:
        padding = kernel_size // 2 * dilation
        super().__init__(
            nn.Conv1d(*widths, kernel_size, stride, padding, dilation, bias=False),
            nn.BatchNorm1d(widths[1], momentum=0.02),
        )

    def encode_weights(self) -> bytes:
        """Fold the normalization into a matrix with columns ordered by tap."""
        convolution, norm = self
        fused = nn.utils.fuse_conv_bn_eval(convolution, norm)
        return encode_matrix(fused.weight.transpose(1, 2).flatten(1), fused.bias.data)


class Network(nn.Module):
    """Maps point features to each frame's class logits, then its drawing logit."""

    def __init__(self, feature_count: int, class_count: int) -> None:
        super().__init__()
        self.stem = nn.ModuleList(
            Convolution(widths, 5, 2, 1)
            for widths in ((feature_count, STEM_WIDTH), (STEM_WIDTH, WIDTH))
        )
        self.residuals = nn.ModuleList(
            Convolution((WIDTH, WIDTH), 3, 1, dilation)
            for dilation in RESIDUAL_DILATIONS
        )
        self.lstm = nn.LSTM(WIDTH, LSTM_WIDTH, bidirectional=True)
        self.classifier = nn.Linear(2 * LSTM_WIDTH + WIDTH, class_count + 1)

    def forward(self, features: Tensor) -> Tensor:
        """Map (example, point, feature) to (frame, example, logit)."""
        frames = features.transpose(1, 2)
        for convolution in self.stem:
            frames = convolution(frames).relu_()
        for convolution in self.residuals:
            frames = (frames + convolution(frames)).relu_()
        encoding = frames.permute(2, 0, 1).contiguous()
        states, _ = self.lstm(encoding)
        return self.classifier(torch.cat([states, encoding], dim=2))

    @torch.no_grad()
    def encode_weights(self) -> bytes:
        parts = [layer.encode_weights() for layer in (*self.stem, *self.residuals)]
        for *weights, input_biases, state_biases in self.lstm.all_weights:
            parts.append(
                encode_matrix(torch.cat(weights, dim=1), input_biases + state_biases)
            )
        parts.append(encode_matrix(self.classifier.weight, self.classifier.bias.data))
        return b"".join(parts)
