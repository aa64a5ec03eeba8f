"""Writes the weights as JSON, with batch normalisation folded in, for the TypeScript side to pack."""

import json
from pathlib import Path

import torch
from torch import nn

from cepstra import clean_inputs
from classes import Classes
from clips import Clip
from model import Block, PhoneModel


def scale_and_shift(norm: nn.BatchNorm1d) -> tuple[torch.Tensor, torch.Tensor]:
    assert norm.running_mean is not None and norm.running_var is not None
    scale = (norm.running_var + norm.eps).rsqrt() * (norm.weight if norm.affine else 1)
    return scale, (norm.bias if norm.affine else 0) - norm.running_mean * scale


def layer(weights: torch.Tensor, biases: torch.Tensor) -> dict[str, list[float]]:
    return {"weights": weights.flatten().tolist(), "biases": biases.tolist()}


def norm_after(linear: nn.Linear, norm: nn.BatchNorm1d) -> dict[str, list[float]]:
    scale, shift = scale_and_shift(norm)
    return layer(linear.weight * scale[:, None], shift)


def output_layer(model: PhoneModel, classes: Classes, language: str) -> tuple[torch.Tensor, torch.Tensor]:
    """A language's outputs in one layer: sequence classes, frame classes, the embedding, stress, haze."""
    index = classes.languages.index(language)
    heads = [(model.sequence, classes.sequence_parts(language)), (model.frame, classes.frame_parts(language))]
    weights = [head.weights()[0][index, : len(parts)] for head, parts in heads]
    biases = [head.weights()[1][index, : len(parts)] for head, parts in heads]
    return torch.cat([*weights, model.extras.weight]), torch.cat([*biases, model.extras.bias])


def hidden_frames(model: PhoneModel, clip: Clip) -> torch.Tensor:
    inputs = torch.from_numpy(clean_inputs(clip.versions[0].decode()))
    hidden: torch.Tensor = model(inputs.view(len(inputs) // 2, -1), torch.ones(len(inputs) // 2, 1))
    return hidden


@torch.no_grad()
def export(model: PhoneModel, classes: Classes, example: Clip, path: Path) -> None:
    model.eval()
    scale, shift = scale_and_shift(model.norm)
    languages = {}
    for language in classes.languages:
        weights, biases = output_layer(model, classes, language)
        languages[language] = {
            "sounds": classes.sounds[language],
            "qualities": classes.qualities[language],
            "output": layer(weights * scale, biases + weights @ shift),
        }
    outputs = nn.functional.linear(
        hidden_frames(model, example), *output_layer(model, classes, example.language)
    )
    network = {
        "stem": norm_after(model.stem, model.stem_norm),
        "blocks": [
            {
                "depthwise": block.depthwise.flatten().tolist(),
                "pointwise": norm_after(block.pointwise, block.norm),
            }
            for block in model.blocks
            if isinstance(block, Block)
        ],
        "languages": languages,
        "universal": classes.universal,
        "prototypes": nn.functional.normalize(model.prototypes).flatten().tolist(),
    }
    check = {
        "language": example.language,
        "hops": example.versions[0].decode().tolist(),
        "outputs": outputs[::8].tolist(),
    }
    path.write_text(json.dumps({"network": network, "check": check}))
    model.train()
