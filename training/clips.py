"""The clips and features that the TypeScript front end wrote."""

import json
from dataclasses import dataclass, field
from pathlib import Path
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

Floats = NDArray[np.float32]
Ints = NDArray[np.int64]

MEL_BANDS = 40
PERIODICITY, PITCH = MEL_BANDS, MEL_BANDS + 1  # the columns after the bands
FLOOR_DB = -85.0
LOWEST_PITCH_HZ = 50


class Label(NamedTuple):
    sound: str
    stress: int  # 1 or 0 on the vowels of a longer word, else -1
    trust: int  # 1 if surely said so, -1 if surely not, else 0


class Segment(NamedTuple):
    """An aligned sound, or a pause where `label` is None. Times are in 10 ms hops of the clean clip."""

    label: Label | None
    start: float
    end: float
    word: int


@dataclass
class Version:
    """A clip as recorded, or a degraded copy played at `speed`."""

    stored: NDArray[np.uint8]
    speed: float
    echo_share: float
    snr_db: float

    def decode(self, hops: Ints | slice = slice(None)) -> Floats:
        """A row a hop: the mel bands in decibels, periodicity, then the base-2 log of the pitch in hertz."""
        values = self.stored[hops].astype(np.float32)
        values[:, :MEL_BANDS] = values[:, :MEL_BANDS] / 2 + FLOOR_DB
        values[:, PERIODICITY] /= 255
        values[:, PITCH] = values[:, PITCH] / 64 + np.log2(LOWEST_PITCH_HZ)
        return values


@dataclass
class Clip:
    id: str
    language: str
    speaker: str
    kind: str
    set_aside: bool
    words: list[list[list[Label]]]
    versions: list[Version]
    segments: list[Segment] = field(default_factory=list)


@dataclass
class Corpus:
    sounds: dict[str, list[str]]
    vowels: set[str]
    clips: list[Clip]


def quality(sound: str) -> str:
    """A sound without its length, which no single frame can show."""
    return sound.replace("ː", "")


def read_corpus(folder: Path) -> Corpus:
    versions: dict[str, list[Version]] = {}
    for index in (folder / "features").glob("*.json"):
        stored = np.asarray(np.memmap(index.with_suffix(".bin"), np.uint8, "r")).reshape(-1, PITCH + 1)
        for clip_id, copies in json.loads(index.read_text()).items():
            versions[clip_id] = [
                Version(stored[c["start"] :][: c["hops"]], c["speed"], c["echoShare"], c["snrDb"])
                for c in copies
            ]
    listing = json.loads((folder / "clips.json").read_text())
    clips = [
        Clip(
            clip["id"],
            clip["language"],
            clip["speaker"],
            clip["kind"],
            clip["setAside"],
            [[[Label(*label) for label in variant] for variant in word] for word in clip["words"]],
            versions[clip["id"]],
        )
        for clip in listing["clips"]
    ]
    return Corpus(listing["sounds"], set(listing["vowels"]), clips)
