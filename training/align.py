"""Finds where each sound lies in each clip, from a flat start.

The aligner sees only 45 ms at a time: a net with more context may put a sound anywhere near where it is.
"""

import random

import numpy as np
import torch
from torch import nn
from tqdm import tqdm

from cepstra import COEFFICIENTS, INPUTS_PER_HOP, clean_inputs
from clips import MEL_BANDS, PERIODICITY, Clip, Corpus, Floats, Ints, Segment, quality
from viterbi import STATES_PER_SOUND, Graph, best_path, build_graph, segments_of

CONTEXT = torch.tensor([-1, 0, 1])
WIDTH = 160
VOWEL_BANDS = 24  # up to about 2.6 kHz
# Each round's training steps, and the shares of single words and of longer clips that it aligns.
ROUNDS = [(150, 0.3, 0), (150, 0.3, 0), (200, 0.4, 0), (400, 0.5, 0), (500, 0.5, 0.3), (1500, 1, 1)]
# At first a sound's states share one class. Free from the start, an edge state learns the neighbouring sound.
TIED_ROUNDS = 4
# Dropping more costs accuracy: the clips that fit worst are mostly unusual voices.
WORST_SHARE_DROPPED = 0.02

Paths = dict[str, tuple[Ints, float]]


def even_split(clip: Clip, qualities: dict[str, int], vowels: set[str]) -> Ints:
    """The first guess: a word's loud part shared among its sounds, with more for vowels and long ones."""
    start, end = loud_span(clip)
    states = [
        1 + qualities[quality(label.sound)] * STATES_PER_SOUND + part
        for word in clip.words
        for label in word[0]
        for part in range(STATES_PER_SOUND)
        for _ in range((2 + (label.sound in vowels)) * (1 + label.sound.endswith("ː")))
    ]
    classes = np.zeros(len(clip.versions[0].stored), np.int64)
    classes[start:end] = np.array(states)[np.arange(end - start) * len(states) // (end - start)]
    return classes


def with_context(inputs: torch.Tensor, hops: torch.Tensor) -> torch.Tensor:
    return inputs[(hops[:, None] + CONTEXT).clamp(0, len(inputs) - 1)].flatten(1)


def fit(net: nn.Module, inputs: list[Floats], classes: list[Ints], steps: int, count: int) -> torch.Tensor:
    """Trains on the current alignment and returns the log prior of each class."""
    features, targets = torch.from_numpy(np.concatenate(inputs)), torch.from_numpy(np.concatenate(classes))
    optimiser = torch.optim.AdamW(net.parameters(), 3e-3)
    schedule = torch.optim.lr_scheduler.LinearLR(optimiser, 1, 0.05, steps)
    for _ in range(steps):
        hops = torch.randint(len(targets), (1024,))
        optimiser.zero_grad()
        nn.functional.cross_entropy(net(with_context(features, hops)), targets[hops]).backward()
        optimiser.step()
        schedule.step()
    log_prior = (torch.bincount(targets, minlength=count) + 50).log()
    log_prior[0] -= 0.7  # silence is one broad class, which would otherwise lose to any narrow one
    return log_prior


def loud_span(clip: Clip) -> tuple[int, int]:
    """From the first to the last hop that stands out from the clip's background."""
    decibels = clip.versions[0].decode()[:, :MEL_BANDS]
    rise = np.sort(decibels - np.percentile(decibels, 10, axis=0), axis=1)[:, -8:].mean(axis=1)
    level = decibels.max(axis=1)
    loud = np.flatnonzero((rise > min(13, rise.max() - 6)) & (level >= level.max() - 35))
    return (int(loud[0]), int(loud[-1]) + 1) if len(loud) else (0, len(level))


def vowel_states(names: list[str], vowels: set[str]) -> Floats:
    return np.array([0, *np.repeat([name in vowels for name in names], STATES_PER_SOUND)], np.float32)


def state_costs(clip: Clip, is_vowel: Floats) -> Floats:
    """Keeps vowels out of a stop's closure, sounds out of the background, and silence off a last burst."""
    hops = clip.versions[0].decode()
    level = hops[:, :VOWEL_BANDS].max(axis=1)
    nearby_peak = nn.functional.max_pool1d(torch.from_numpy(level)[None], 41, 1, 20)[0].numpy()
    allowed_dip = np.where(hops[:, PERIODICITY] > 0.8, 24, 15)
    costs: Floats = np.outer(np.clip((nearby_peak - level - allowed_dip) / 2, 0, 7), is_vowel).astype(
        np.float32
    )
    start, end = loud_span(clip)
    outside = np.maximum(start - np.arange(len(hops)), np.arange(len(hops)) - end)
    costs[:, 1:] += np.clip((outside - 5) / 3, 0, 8)[:, None]
    overall = hops[:, :MEL_BANDS].max(axis=1)
    costs[start:end, 0] += np.clip(
        (overall[start:end] - max(overall.max() - 36, overall.min() + 12)) / 3, 0, 3
    )
    return costs


@torch.no_grad()
def score(net: nn.Module, log_prior: torch.Tensor, inputs: Floats) -> Floats:
    logits = net(with_context(torch.from_numpy(inputs), torch.arange(len(inputs))))
    scores: Floats = (logits - log_prior).numpy()
    return scores


def speaker_normalised(clips: list[Clip]) -> dict[str, Floats]:
    """Each clip's inputs, less its speaker's mean, and with its level taken from its own peak."""
    inputs = {clip.id: clean_inputs(clip.versions[0].decode()) for clip in clips}
    loud: dict[str, list[Floats]] = {}
    for clip in clips:
        level = clip.versions[0].decode()[:, :MEL_BANDS].mean(axis=1)
        inputs[clip.id][:, 0] = np.maximum(level - level.max(), -50) / 12 + 1.5
        loud.setdefault(clip.speaker, []).append(inputs[clip.id][level > level.max() - 20, 1:COEFFICIENTS])
    means = {
        speaker: np.concatenate(hops).sum(axis=0) / (sum(map(len, hops)) + 150)
        for speaker, hops in loud.items()
    }
    for clip in clips:
        inputs[clip.id][:, 1:COEFFICIENTS] -= means[clip.speaker]
    return inputs


def realign(scores: Floats, costs: Floats, graph: Graph) -> tuple[Ints, float]:
    """The best path, and how near its speech comes to the best guess at each hop."""
    path = best_path(scores - costs, graph)
    classes = graph.classes[path]
    shortfall = scores[np.arange(len(path)), classes] - scores.max(axis=1)
    return path, float(shortfall.sum() / np.count_nonzero(classes)) if classes.any() else -np.inf


def find_segments(corpus: Corpus) -> dict[str, list[Segment]]:
    names = sorted({quality(sound) for sounds in corpus.sounds.values() for sound in sounds})
    qualities = {name: index for index, name in enumerate(names)}
    count = 1 + len(names) * STATES_PER_SOUND
    is_vowel = vowel_states(names, corpus.vowels)
    clips = {clip.id: clip for clip in corpus.clips if clip.words}
    inputs = speaker_normalised(list(clips.values()))
    graphs = {name: build_graph(clip, qualities) for name, clip in clips.items()}
    net = nn.Sequential(
        nn.Linear(len(CONTEXT) * INPUTS_PER_HOP, WIDTH),
        nn.ReLU(),
        nn.Linear(WIDTH, WIDTH),
        nn.ReLU(),
        nn.Linear(WIDTH, count),
    )
    words = [clip for clip in clips.values() if len(clip.words) == 1]
    classes = {clip.id: even_split(clip, qualities, corpus.vowels) for clip in words}
    paths: Paths = {}
    middle_states = np.array([0, *np.repeat(np.arange(2, count, STATES_PER_SOUND), STATES_PER_SOUND)])
    for number, (steps, word_share, long_share) in enumerate(tqdm(ROUNDS, desc="Aligning")):
        tying = middle_states if number < TIED_ROUNDS else np.arange(count)
        log_prior = fit(
            net, [inputs[name] for name in classes], [tying[c] for c in classes.values()], steps, count
        )
        chosen = [
            c.id
            for c in clips.values()
            if random.random() < (word_share if len(c.words) == 1 else long_share)
        ]
        paths = {
            name: realign(
                score(net, log_prior, inputs[name])[:, tying],
                state_costs(clips[name], is_vowel),
                graphs[name],
            )
            for name in chosen
        }
        classes = {name: graphs[name].classes[path] for name, (path, _) in paths.items()}
    return fitting_segments(clips, graphs, paths)


def fitting_segments(
    clips: dict[str, Clip], graphs: dict[str, Graph], paths: Paths
) -> dict[str, list[Segment]]:
    """A clip that fits its text badly, and so may be mislabelled, is left out."""
    fits: dict[tuple[str, str], list[float]] = {}
    for name, (_, nearness) in paths.items():
        fits.setdefault((clips[name].language, clips[name].kind), []).append(nearness)
    least = {group: sorted(scores)[int(len(scores) * WORST_SHARE_DROPPED)] for group, scores in fits.items()}
    return {
        name: segments_of(path, graphs[name])
        for name, (path, nearness) in paths.items()
        if nearness > least[clips[name].language, clips[name].kind]
    }
