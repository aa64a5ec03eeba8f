"""Cuts and splices aligned clips, so that the model cannot learn their words by heart."""

import random
from dataclasses import dataclass

import numpy as np

from clips import MEL_BANDS, Clip, Floats, Segment, Version


@dataclass
class Utterance:
    hops: Floats
    segments: list[Segment]
    version: Version


def cut(version: Version, segments: list[Segment]) -> Utterance:
    first = int(segments[0].start / version.speed)
    hops = version.decode(slice(first, int(segments[-1].end / version.speed) + 2))
    return Utterance(
        hops,
        [
            Segment(s.label, s.start / version.speed - first, s.end / version.speed - first, s.word)
            for s in segments
        ],
        version,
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
    return Utterance(np.concatenate([first.hops[:leave], rest]), segments, first.version)
