"""Trains one stage of the phone model. Run it again to resume from its last checkpoint."""

import argparse
from pathlib import Path

import torch
from torch import distributed
from torch.multiprocessing.spawn import spawn
from tqdm import tqdm

from batches import Batches
from channel import seed
from classes import Classes, half_class
from clips import Clip, quality
from export import export
from losses import Loss, sequence_loss
from model import Block, PhoneModel
from optimiser import muon_step
from realign import frame_logits
from segments import align, read_aligned

# Each makes a batch a step on one core: the layers are too small to share among threads.
PROCESSES = 3
CHECKPOINT_STEPS = 1000
WARM_UP_STEPS = 150
DECAY_SHARE = 0.8
RESTART_SHARE = 0.8
MUON_RATE, MUON_DECAY = 0.012, 0.03
ADAM_RATE, ADAM_DECAY = 4e-3, 0.03


def sounds_recognised(model: PhoneModel, classes: Classes, clips: list[Clip], language: str) -> float:
    """The share of aligned sounds whose frames, taken together, favour the right class."""
    model.eval()
    right = []
    for clip in [clip for clip in clips if clip.language == language][::2][:250]:
        logits = torch.from_numpy(frame_logits(model, classes, clip))
        both_halves = logits[:, half_class(0, 0) :].unflatten(1, (-1, 2)).logsumexp(2)
        for label, start, end, _ in clip.segments:
            if label:
                best = both_halves[int(start / 2) : int((end + 1) / 2)].sum(0).argmax()
                right.append(best == classes.qualities[language].index(quality(label.sound)))
    model.train()
    return float(torch.stack(right).float().mean())


def share_gradients(model: PhoneModel) -> None:
    gradients = [parameter.grad for parameter in model.parameters() if parameter.grad is not None]
    flat = torch.cat([gradient.flatten() for gradient in gradients]) / PROCESSES
    distributed.all_reduce(flat)
    for gradient, mean in zip(gradients, flat.split([each.numel() for each in gradients]), strict=True):
        gradient.copy_(mean.view_as(gradient))


def train(rank: int, folder: Path, name: str, steps: int, set_aside: bool, start_from: str | None) -> None:
    distributed.init_process_group(
        "gloo", (folder / "processes").resolve().as_uri(), rank=rank, world_size=PROCESSES
    )
    # Every process starts alike, and then draws its own batches.
    seed(1)
    torch.manual_seed(1)
    corpus = read_aligned(folder)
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

    seed((steps + done) * PROCESSES + rank)
    mean_losses = torch.zeros(6)
    for step in tqdm(range(done, steps), name, steps, initial=done, mininterval=10, disable=rank > 0):
        rate = (RESTART_SHARE if start_from else 1) * min(
            (step + 1) / WARM_UP_STEPS, 1, (steps - step) / (DECAY_SHARE * steps)
        )
        batch = batches.draw()
        targets = batch.frame_classes, batch.universal_classes, batch.wrong_classes, batch.stress, batch.haze
        losses, log_probabilities = frame_losses(batch.inputs, batch.present, *targets)
        losses = torch.cat([losses, sequence_loss(log_probabilities, batch)[None]])
        model.zero_grad()
        losses.sum().backward()
        share_gradients(model)
        torch.nn.utils.clip_grad_norm_(model.parameters(), 3)
        adam.param_groups[0]["lr"] = ADAM_RATE * rate
        adam.step()
        muon_step(squares, momentum, MUON_RATE * rate, MUON_DECAY)
        mean_losses.lerp_(losses.detach(), 0.01)

        if rank == 0 and ((step + 1) % CHECKPOINT_STEPS == 0 or step + 1 == steps):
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
    if rank == 0:
        export(model, classes, example, folder / f"{name}.json")
    distributed.destroy_process_group()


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
    if not (arguments.folder / f"{arguments.name}.pt").exists():
        align(arguments.folder, arguments.start_from)
    (arguments.folder / "processes").unlink(missing_ok=True)
    stage = arguments.folder, arguments.name, arguments.steps, arguments.set_aside, arguments.start_from
    spawn(train, stage, PROCESSES)
