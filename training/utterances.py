"""Cuts, splices and retimes aligned clips, so that the model cannot learn their words by heart."""

import random
from dataclasses import dataclass

import numpy as np

from clips import MEL_BANDS, Clip, Floats, Segment, Version, quality

MAX_HOPS = 330
SPLICE_CHANCE = 0.4
LENGTH_SWAP_CHANCE = 0.12


@dataclass
class Utterance:
    hops: Floats
    segments: list[Segment]


def cut(version: Version, segments: list[Segment]) -> Utterance:
    first = int(segments[0].start / version.speed)
    hops = version.decode(slice(first, int(segments[-1].end / version.speed) + 2))
    return Utterance(
        hops,
        [
            Segment(s.label, s.start / version.speed - first, s.end / version.speed - first, s.word)
            for s in segments
        ],
    )


def excerpt(clip: Clip) -> Utterance:
    """A few words of one version of the clip."""
    segments = clip.segments
    if segments[-1].end > 200:
        start = random.choice(
            [
                i
                for i, s in enumerate(segments)
                if s.label and (i == 0 or s.word != segments[i - 1].word or not segments[i - 1].label)
            ]
        )
        limit = segments[start].start + random.uniform(50, 150)
        end = start + 1
        while end < len(segments) and (
            segments[end].start < limit or segments[end].word == segments[end - 1].word
        ):
            end += 1
        segments = segments[start - (start > 0 and not segments[start - 1].label) : end]
    version = random.choice(clip.versions)
    if not segments[-1].label and segments[-1].end == clip.segments[-1].end:
        # A degraded copy runs on while its room rings.
        segments = [*segments[:-1], segments[-1]._replace(end=len(version.stored) * version.speed - 1)]
    return cut(version, segments)


def splice(head: Clip, joint: int, tail: Clip, tail_joint: int) -> Utterance:
    """One word's start and another's end, by one voice, joined in the middle of a sound that they share."""
    first, second = cut(head.versions[0], head.segments), cut(tail.versions[0], tail.segments)
    before, after = first.segments[joint], second.segments[tail_joint]
    leave, enter = int((before.start + before.end) / 2), int((after.start + after.end) / 2)
    rest = second.hops[enter:]
    rest[:, :MEL_BANDS] += np.clip((first.hops[leave] - rest[0])[:MEL_BANDS].mean(), -6, 6)
    shift = leave - enter
    segments = [
        *first.segments[:joint],
        before._replace(end=after.end + shift),
        *(
            Segment(s.label, s.start + shift, s.end + shift, s.word)
            for s in second.segments[tail_joint + 1 :]
        ),
    ]
    return Utterance(np.concatenate([first.hops[:leave], rest]), segments)


def swap_length(
    segments: list[Segment], index: int, sounds: list[str], vowels: set[str]
) -> tuple[Segment, float]:
    """Makes a long sound short or a short one long, where the language has both, and says by how much."""
    segment = segments[index]
    if not segment.label:
        return segment, 1
    sound = segment.label.sound
    other = quality(sound) if sound.endswith("ː") else f"{sound}ː"
    previous = segments[index - 1].label if index else None
    if (
        other not in sounds
        or quality(sound) == "ɛ"
        or not (sound in vowels or (previous and previous.sound in vowels))
    ):
        return segment, 1
    duration = segment.end - segment.start
    swapped = segment._replace(label=segment.label._replace(sound=other))
    if sound.endswith("ː"):
        return swapped, random.uniform(0.35, 0.5)
    return (swapped, random.uniform(2.0, 2.7)) if duration >= 6 else (segment, 1)


def retime(utterance: Utterance, tempo: float, sounds: list[str], vowels: set[str]) -> Utterance:
    """Stretches the whole by `tempo`, and each sound and pause a little by itself."""
    sources: list[float] = [utterance.segments[0].start]
    edges = [0.0]
    segments = []
    for index, segment in enumerate(utterance.segments):
        stretch = 1.0
        if random.random() < LENGTH_SWAP_CHANCE:
            segment, stretch = swap_length(utterance.segments, index, sounds, vowels)
        duration = (segment.end - segment.start) * stretch * tempo * random.uniform(0.87, 1.15)
        duration = max(duration, 4) if segment.label else min(duration * random.uniform(0.3, 1.2), 25)
        sources.append(segment.end)
        edges.append(edges[-1] + duration)
        segments.append(Segment(segment.label, edges[-2], edges[-1], segment.word))
    places = np.interp(np.arange(edges[-1]) + 0.5, edges, sources).astype(np.float32) - 0.5
    places = np.clip(places, 0, len(utterance.hops) - 1.001)
    below = places.astype(np.int64)
    share = (places - np.floor(places))[:, None]
    return Utterance(utterance.hops[below] * (1 - share) + utterance.hops[below + 1] * share, segments)


class Voices:
    """Draws utterances of one language, giving small voices and rare sounds more than their share."""

    KIND_WEIGHTS = {"word": 1.0, "sentence": 0.75, "learner": 0.4, "synthetic": 0.25, "kokoro": 0.6}

    def __init__(self, clips: list[Clip], sounds: list[str], vowels: set[str]) -> None:
        self.clips, self.sounds, self.vowels = clips, sounds, vowels
        self.joints: dict[tuple[str, str], list[tuple[Clip, int]]] = {}
        speech: dict[str, float] = {}
        counts = dict.fromkeys(sounds, 0)
        for clip in clips:
            speech[clip.speaker] = speech.get(clip.speaker, 0) + clip.segments[-1].end
            for index, segment in enumerate(clip.segments):
                if segment.label:
                    counts[segment.label.sound] += 1
                    if clip.kind == "word":
                        self.joints.setdefault((clip.speaker, segment.label.sound), []).append((clip, index))
        usual = sum(counts.values()) / len(counts)
        weights = []
        for clip in clips:
            rarest = min(counts[segment.label.sound] for segment in clip.segments if segment.label)
            rarity = min(4, max(1, usual / 2 / rarest) ** 0.5) if clip.kind == "word" else 1
            # A voice's share grows as the square root of its length, and from a minute down in proportion.
            share = clip.segments[-1].end / max(speech[clip.speaker], 6000) ** 0.5
            weights.append(share * rarity * self.KIND_WEIGHTS[clip.kind])
        self.cumulative_weights = np.cumsum(weights).tolist()

    def draw(self) -> Utterance:
        while True:
            [clip] = random.choices(self.clips, cum_weights=self.cumulative_weights)
            joint = random.randrange(len(clip.segments))
            label = clip.segments[joint].label
            if label and clip.kind == "word" and random.random() < SPLICE_CHANCE:
                utterance = splice(clip, joint, *random.choice(self.joints[clip.speaker, label.sound]))
            else:
                utterance = excerpt(clip)
            # Sentences are quicker than words said alone.
            tempo = random.lognormvariate(0.2 if clip.kind == "sentence" else 0, 0.2)
            utterance = retime(utterance, tempo, self.sounds, self.vowels)
            if 8 <= len(utterance.hops) <= MAX_HOPS:
                return utterance
