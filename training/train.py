"""Trains one stage of the phone model. Run it again to resume from its last checkpoint."""

import argparse
import random
from pathlib import Path

import torch
from torch.utils.data import DataLoader
from tqdm import tqdm

from align import align
from batches import Batches
from classes import Classes, half_class
from clips import Clip, quality, read_corpus
from export import export, hidden_frames
from losses import Loss, sequence_loss
from model import Block, PhoneModel
from optimiser import muon_step

CHECKPOINT_STEPS = 2000
WARM_UP_STEPS = 150
DECAY_SHARE = 0.7
RESTART_SHARE = 0.5
MUON_RATE, MUON_DECAY = 0.012, 0.03
ADAM_RATE, ADAM_DECAY = 4e-3, 0.03


@torch.no_grad()
def sounds_recognised(model: PhoneModel, classes: Classes, clips: list[Clip], language: str) -> float:
    """The share of aligned sounds whose frames, taken together, favour the right class."""
    model.eval()
    weights, biases = (part[classes.languages.index(language)] for part in model.frame.weights())
    right = []
    for clip in [clip for clip in clips if clip.language == language][::2][:250]:
        logits = torch.addmm(biases, hidden_frames(model, clip), weights.T)
        both_halves = logits[:, half_class(0, 0) :].unflatten(1, (-1, 2)).logsumexp(2)
        for label, start, end, _ in clip.segments:
            if label:
                best = both_halves[int(start / 2) : int((end + 1) / 2)].sum(0).argmax()
                right.append(best == classes.qualities[language].index(quality(label.sound)))
    model.train()
    return float(torch.stack(right).float().mean())


def train(folder: Path, name: str, steps: int, set_aside: bool, start_from: str | None) -> None:
    random.seed(name)
    torch.manual_seed(1)
    corpus = read_corpus(folder)
    align(corpus, folder)
    classes = Classes.of(corpus)
    batches = Batches(corpus, classes, [clip for clip in corpus.clips if not (set_aside and clip.set_aside)])
    strangers = [clip for clip in corpus.clips if clip.set_aside and clip.kind == "word" and clip.segments]
    example = next(clip for clip in corpus.clips if clip.kind == "synthetic")

    model = PhoneModel(classes)
    squares: list[torch.Tensor] = [
        block.pointwise.weight for block in model.blocks if isinstance(block, Block)
    ]
    momentum = torch.zeros(len(squares), *squares[0].shape)
    others = [
        parameter for parameter in model.parameters() if all(parameter is not square for square in squares)
    ]
    adam = torch.optim.AdamW(others, ADAM_RATE, (0.9, 0.98), weight_decay=ADAM_DECAY, fused=True)
    frame_losses = torch.compile(Loss(model, classes, batches).frame_losses)

    checkpoint, done = folder / f"{name}.pt", 0
    if checkpoint.exists():
        saved = torch.load(checkpoint)
        model.load_state_dict(saved["model"])
        adam.load_state_dict(saved["adam"])
        momentum, done = saved["momentum"], saved["done"]
    elif start_from:
        model.load_state_dict(torch.load(folder / f"{start_from}.pt")["model"])

    torch.manual_seed(steps + done)  # seeds the loader too, so a resumed run draws new batches
    upcoming = iter(DataLoader(batches, batch_size=None, num_workers=1, prefetch_factor=8))
    mean_losses = torch.zeros(5)
    for step in tqdm(range(done, steps), desc=name, initial=done, total=steps, mininterval=10):
        rate = (RESTART_SHARE if start_from else 1) * min(
            (step + 1) / WARM_UP_STEPS, 1, (steps - step) / (DECAY_SHARE * steps)
        )
        batch = next(upcoming)
        targets = batch.frame_classes, batch.universal_classes, batch.wrong_classes, batch.stress
        losses, log_probabilities = frame_losses(batch.inputs, batch.present, *targets)
        losses = torch.cat([losses, sequence_loss(log_probabilities, batch)[None]])
        model.zero_grad()
        losses.sum().backward()
        torch.nn.utils.clip_grad_norm_(model.parameters(), 3)
        adam.param_groups[0]["lr"] = ADAM_RATE * rate
        adam.step()
        muon_step(squares, momentum, MUON_RATE * rate, MUON_DECAY)
        mean_losses.lerp_(losses.detach(), 0.01)

        if (step + 1) % CHECKPOINT_STEPS == 0 or step + 1 == steps:
            state = {
                "model": model.state_dict(),
                "adam": adam.state_dict(),
                "momentum": momentum,
                "done": step + 1,
            }
            torch.save(state, checkpoint.with_suffix(".part"))
            checkpoint.with_suffix(".part").replace(checkpoint)
            shares = (
                f"{code} {sounds_recognised(model, classes, strangers, code):.1%}"
                for code in classes.languages
            )
            tqdm.write(
                f"step {step + 1}: losses {mean_losses.numpy().round(2)}; set aside: {', '.join(shares)}"
            )
    export(model, classes, example, folder / f"{name}.json")


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("folder", type=Path, help="holds clips.json and features/")
    parser.add_argument("name", help="of the checkpoint and the exported weights")
    parser.add_argument("--steps", type=int, required=True)
    parser.add_argument(
        "--set-aside", action="store_true", help="leave out the voices that calibrate the score"
    )
    parser.add_argument("--start-from", help="the name of an earlier stage")
    arguments = parser.parse_args()
    train(arguments.folder, arguments.name, arguments.steps, arguments.set_aside, arguments.start_from)
