"""Aligns every clip again, by a trained phone model, which also picks its variants better."""

import numpy as np
import torch
from tqdm import tqdm

from align import Paths, fitting_segments, realign, state_costs, vowel_states
from classes import Classes
from clips import Clip, Corpus, Floats, Segment
from export import hidden_frames
from model import PhoneModel
from viterbi import build_graph

# The model needs the aligner's safeguards less.
COST_SHARE = 0.5


@torch.no_grad()
def frame_logits(model: PhoneModel, classes: Classes, clip: Clip) -> Floats:
    weights, biases = (part[classes.languages.index(clip.language)] for part in model.frame.weights())
    logits: Floats = torch.addmm(biases, hidden_frames(model, clip), weights.T).numpy()
    return logits[:, : len(classes.frame_parts(clip.language))]


def state_scores(logits: Floats) -> Floats:
    """From two halves of each sound at each frame to the aligner's three states at each hop."""
    frames = logits - logits.max(axis=1, keepdims=True)
    padded = np.concatenate([frames[:1], frames, frames[-1:]])
    hops = 0.75 * frames[:, None] + 0.25 * np.stack([padded[:-2], padded[2:]], axis=1)
    hops = hops.reshape(-1, frames.shape[1])
    first, second = hops[:, 1::2], hops[:, 2::2]
    states = np.stack([first, np.logaddexp(first, second) - 0.5, second], axis=2)
    scores: Floats = np.c_[hops[:, 0], states.reshape(len(hops), -1)].astype(np.float32)
    return scores


def segments_by_model(model: PhoneModel, classes: Classes, corpus: Corpus) -> dict[str, list[Segment]]:
    model.eval()
    clips = {clip.id: clip for clip in corpus.clips if clip.words}
    graphs = {}
    paths: Paths = {}
    for name, clip in tqdm(clips.items(), desc="Realigning", mininterval=10):
        names = classes.qualities[clip.language]
        graphs[name] = build_graph(clip, {sound: index for index, sound in enumerate(names)})
        costs = COST_SHARE * state_costs(clip, vowel_states(names, corpus.vowels))
        paths[name] = realign(state_scores(frame_logits(model, classes, clip)), costs, graphs[name])
    model.train()
    return fitting_segments(clips, graphs, paths)
