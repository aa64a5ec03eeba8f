"""Keeps the alignment that a stage of training reads."""

import pickle
from pathlib import Path

import torch

from align import find_segments
from classes import Classes
from clips import Corpus, read_corpus
from model import PhoneModel
from realign import segments_by_model


def read_aligned(folder: Path) -> Corpus:
    corpus = read_corpus(folder)
    segments = pickle.loads((folder / "segments.pickle").read_bytes())
    for clip in corpus.clips:
        clip.segments = segments.get(clip.id, [])
    return corpus


def align(folder: Path, stage: str | None) -> None:
    """By the model of an earlier stage, or else from a flat start."""
    corpus = read_corpus(folder)
    if stage:
        classes = Classes.of(corpus)
        model = PhoneModel(classes)
        model.load_state_dict(torch.load(folder / f"{stage}.pt")["model"])
        segments = segments_by_model(model, classes, corpus)
    else:
        segments = find_segments(corpus)
    (folder / "segments.pickle").write_bytes(pickle.dumps(segments))
