"""Chooses whose speech goes into a batch."""

import random
from collections import Counter

import numpy as np

from clips import Clip, Label
from retiming import may_be_drawn_out, retime, sustained
from utterances import Utterance, excerpt, splice
from voice_shapes import VoiceShapes

MAX_HOPS = 330
SPLICE_CHANCE = 0.4
RESHAPE_CHANCE = 0.7
SUSTAIN_CHANCE = 0.1


class Voices:
    """Draws utterances of one language, giving small voices and rare sounds more than their share."""

    KIND_WEIGHTS = {"word": 1.3, "sentence": 0.8, "learner": 0.45, "synthetic": 1.3, "kokoro": 0.6}

    def __init__(self, clips: list[Clip], sounds: list[str], vowels: set[str], shapes: VoiceShapes) -> None:
        self.clips, self.sounds, self.vowels, self.shapes = clips, sounds, vowels, shapes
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
        readings = Counter(str(clip.words) for clip in clips)
        weights = []
        for clip in clips:
            rarest = min(counts[segment.label.sound] for segment in clip.segments if segment.label)
            rarity = min(4, max(1, usual / 2 / rarest) ** 0.5) if clip.kind == "word" else 1
            # A voice's share grows as the square root of its length, and from 30 s down in proportion.
            share = clip.segments[-1].end / max(speech[clip.speaker], 3000) ** 0.5
            share /= max(1, readings[str(clip.words)] / 3) ** 0.4  # what many read could be learnt by heart
            weights.append(share * rarity * self.KIND_WEIGHTS[clip.kind])
        self.cumulative_weights = np.cumsum(weights).tolist()

    def draw(self) -> Utterance:
        while True:
            [clip] = random.choices(self.clips, cum_weights=self.cumulative_weights)
            utterance = self._part_of(clip)
            if 8 <= len(utterance.hops) <= MAX_HOPS:
                if random.random() < RESHAPE_CHANCE:
                    self.shapes.reshape(utterance.hops, (clip.speaker, clip.language))
                return utterance

    def _part_of(self, clip: Clip) -> Utterance:
        joint = random.randrange(len(clip.segments))
        segment = clip.segments[joint]
        label = segment.label
        if (
            label
            and self._may_be_sustained(label)
            and segment.end - segment.start >= 9
            and random.random() < SUSTAIN_CHANCE
        ):
            return sustained(clip, segment)
        if label and clip.kind == "word" and random.random() < SPLICE_CHANCE:
            utterance = splice(clip, joint, *random.choice(self.joints[clip.speaker, label.sound]))
        else:
            utterance = excerpt(clip)
        # Sentences are quicker than words said alone.
        tempo = random.lognormvariate(0.2 if clip.kind == "sentence" else 0, 0.2)
        return retime(utterance, tempo, self.sounds, self.vowels)

    def _may_be_sustained(self, label: Label) -> bool:
        if label.sound in ("m", "n"):
            return True
        is_diphthong = sum(letter in "aeoɔɪʊʏ" for letter in label.sound) > 1
        return may_be_drawn_out(label, self.sounds, self.vowels) and not is_diphthong
