"""The phone model. src/scoring/model/network.ts runs the same forward pass."""

import torch
from torch import nn

from cepstra import INPUTS_PER_HOP
from classes import Classes

CHANNELS = 144
BLOCKS = 8
EMBEDDING_SIZE = 24
# The frames that each layer reads, relative to its own: nine layers look 180 ms ahead in all.
STEM_OFFSETS = (-1, 0, 1)
BLOCK_OFFSETS = (-3, -2, -1, 0, 1)
ABSENT = -1e4


def shifted(frames: torch.Tensor, offsets: tuple[int, ...]) -> list[torch.Tensor]:
    padded = nn.functional.pad(frames, (0, 0, -offsets[0], offsets[-1]))
    return [padded[index : index + len(frames)] for index in range(len(offsets))]


class Block(nn.Module):
    """A depthwise-separable convolution, added to its input."""

    def __init__(self) -> None:
        super().__init__()
        self.depthwise = nn.Parameter(torch.randn(len(BLOCK_OFFSETS), CHANNELS) * 0.35)
        self.pointwise = nn.Linear(CHANNELS, CHANNELS, bias=False)
        self.norm = nn.BatchNorm1d(CHANNELS, momentum=0.02)

    def forward(self, frames: torch.Tensor, present: torch.Tensor) -> torch.Tensor:
        taps = shifted(frames, BLOCK_OFFSETS)
        mixed = taps[0] * self.depthwise[0]
        for index in range(1, len(taps)):
            mixed = mixed + taps[index] * self.depthwise[index]
        return frames + torch.relu(self.norm(self.pointwise(mixed))) * present


class SharedOutput(nn.Module):
    """An output layer for each language, whose classes are sums of named parts that the languages share."""

    recipes: torch.Tensor
    absent: torch.Tensor

    def __init__(self, parts: list[list[list[str]]]) -> None:
        super().__init__()
        names = {name: None for language in parts for recipe in language for name in recipe}
        columns = {name: index for index, name in enumerate(names)}
        recipes = torch.zeros(len(parts), max(map(len, parts)), len(columns))
        for language, classes in enumerate(parts):
            for index, recipe in enumerate(classes):
                for rank, name in enumerate(recipe):
                    recipes[language, index, columns[name]] = 1 if rank == 0 else 0.5
        self.register_buffer("recipes", recipes, persistent=False)
        self.register_buffer("absent", ABSENT * (recipes.sum(2) == 0), persistent=False)
        self.parts = nn.Parameter(torch.zeros(len(columns), CHANNELS + 1))

    def weights(self) -> tuple[torch.Tensor, torch.Tensor]:
        """Weights by language, class and channel, and biases by language and class."""
        summed = self.recipes @ self.parts
        return summed[..., :-1], summed[..., -1] + self.absent

    def forward(self, rows: torch.Tensor, languages: torch.Tensor) -> torch.Tensor:
        weights, biases = self.weights()
        return torch.baddbmm(biases[languages, None], rows, weights[languages].transpose(1, 2))


class PhoneModel(nn.Module):
    def __init__(self, classes: Classes) -> None:
        super().__init__()
        self.stem = nn.Linear(len(STEM_OFFSETS) * 2 * INPUTS_PER_HOP, CHANNELS, bias=False)
        self.stem_norm = nn.BatchNorm1d(CHANNELS, momentum=0.02)
        self.blocks = nn.ModuleList(Block() for _ in range(BLOCKS))
        self.norm = nn.BatchNorm1d(CHANNELS, momentum=0.02, affine=False)
        self.sequence = SharedOutput([classes.sequence_parts(language) for language in classes.languages])
        self.frame = SharedOutput([classes.frame_parts(language) for language in classes.languages])
        self.extras = nn.Linear(CHANNELS, EMBEDDING_SIZE + 2)  # the embedding, stress, then haze
        self.prototypes = nn.Parameter(torch.randn(1 + 2 * len(classes.universal), EMBEDDING_SIZE) * 0.3)

    def forward(self, inputs: torch.Tensor, present: torch.Tensor) -> torch.Tensor:
        """Hidden frames. `present` keeps the gaps at zero, as before and after a take."""
        frames = torch.relu(self.stem_norm(self.stem(torch.cat(shifted(inputs, STEM_OFFSETS), 1)))) * present
        for block in self.blocks:
            frames = block(frames, present)
        hidden: torch.Tensor = self.norm(frames)
        return hidden
