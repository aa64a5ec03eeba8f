"""Says an utterance faster or slower, swaps long and short sounds, and holds vowels."""

import random

import numpy as np
from numpy.typing import NDArray

from channel import generator
from clips import MEL_BANDS, PITCH, Clip, Floats, Label, Segment, quality
from utterances import Utterance, cut

LENGTH_SWAP_CHANCE = 0.12
# A careful speaker holds a vowel far longer than anyone does in a sentence.
DRAWN_OUT_CHANCE = 0.25
LONGEST_VOWEL_HOPS = 50
WEAK_VOWELS = ("ə", "ɐ", "ɐ̯", "ɚ")
STOPS = "pbtdkɡ"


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


def may_be_drawn_out(label: Label, sounds: list[str], vowels: set[str]) -> bool:
    """Where a language has long vowels, its short ones stay short."""
    long_enough = label.sound.endswith("ː") or "aː" not in sounds
    return label.sound in vowels and label.sound not in WEAK_VOWELS and label.stress != 0 and long_enough


def sampled_at(hops: Floats, places: NDArray[np.floating]) -> Floats:
    """The spectra at times that may lie between hops."""
    within = np.clip(places, 0, len(hops) - 1.001).astype(np.float32)
    below = within.astype(np.int64)
    share = (within - np.floor(within))[:, None]
    result: Floats = hops[below] * (1 - share) + hops[below + 1] * share
    return result


def retime(utterance: Utterance, tempo: float, sounds: list[str], vowels: set[str]) -> Utterance:
    """Stretches the whole by `tempo`, and each sound and pause a little by itself."""
    sources: list[float] = [utterance.segments[0].start]
    edges = [0.0]
    segments = []
    careful = random.random() < DRAWN_OUT_CHANCE
    longest_pause = 40 if utterance.version.echo_share else 25
    for index, segment in enumerate(utterance.segments):
        stretch = 1.0
        if random.random() < LENGTH_SWAP_CHANCE:
            segment, stretch = swap_length(utterance.segments, index, sounds, vowels)
        label, start, length = segment.label, edges[-1], segment.end - segment.start
        # The delay of the voice after a stop tells b from p, and changes little with tempo.
        stretch *= tempo**0.6 if label and label.sound in STOPS else tempo
        duration = length * stretch * random.uniform(0.87, 1.15)
        duration = max(duration, 4) if label else min(duration * random.uniform(0.3, 1.2), longest_pause)
        if careful and label and may_be_drawn_out(label, sounds, vowels) and random.random() < 0.7:
            # Only its middle is held: the moves into and out of it keep their pace.
            held = max(duration, min(duration * random.uniform(1.2, 2.6), LONGEST_VOWEL_HOPS))
            sources += [segment.start + 0.3 * length, segment.end - 0.25 * length]
            edges += [start + 0.3 * duration, start + held - 0.25 * duration]
            duration = held
        sources.append(segment.end)
        edges.append(start + duration)
        segments.append(Segment(label, start, edges[-1], segment.word))
    places = np.interp(np.arange(edges[-1]) + 0.5, edges, sources) - 0.5
    return Utterance(sampled_at(utterance.hops, places), segments, utterance.version)


def sustained(clip: Clip, segment: Segment) -> Utterance:
    """One sound alone, held as in "oh" or a hum. Without these, any steady sound is taken for noise."""
    utterance = cut(clip.versions[0], [segment])
    total, length = random.randint(25, 70), segment.end - segment.start
    wander = np.cumsum(generator.normal(0, 0.06, total))
    places = length * (0.5 + 0.22 * np.sin(wander + random.uniform(0, 2 * np.pi)))
    hops = sampled_at(utterance.hops, places)
    from_edge = np.minimum(
        np.arange(total) / random.uniform(1, 5), np.arange(total)[::-1] / random.uniform(3, 12)
    )
    hops[:, :MEL_BANDS] += (
        generator.normal(0, 1, (total, MEL_BANDS)) - 30 * np.maximum(0, 1 - from_edge)[:, None] ** 2
    )
    hops[:, PITCH] += np.linspace(0, random.gauss(-0.1, 0.2), total)
    return Utterance(hops, [segment._replace(start=0, end=total)], utterance.version)
