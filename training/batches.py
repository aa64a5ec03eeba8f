"""Packs utterances end to end into rows of one language each, with the targets for every output."""

import random
from dataclasses import dataclass

import numpy as np
import torch

from cepstra import INPUTS_PER_HOP
from channel import haze, stretch_of, through_channel
from classes import ASPIRATED, Classes, half_class
from clips import Clip, Corpus, Segment, quality
from utterances import Utterance
from voice_shapes import VoiceShapes
from voices import Voices

ROW_LANGUAGES = ["en", "en", "fr", "de", "ja"]
ROW_FRAMES = 768
GAP_FRAMES = 3  # the furthest that any layer looks
EVENT_CHANCE = 0.075
IGNORED = -100


@dataclass
class Batch:
    inputs: torch.Tensor
    present: torch.Tensor  # 0 in the gaps between utterances
    frame_classes: torch.Tensor
    universal_classes: torch.Tensor
    wrong_classes: torch.Tensor  # where experts heard that the sound was not said
    stress: torch.Tensor
    haze: torch.Tensor
    spans: list[tuple[int, int]]  # first frame and length of each fully trusted utterance
    sequences: list[list[int]]


class Batches:
    def __init__(self, corpus: Corpus, classes: Classes, clips: list[Clip]) -> None:
        self.corpus, self.classes = corpus, classes
        shapes = VoiceShapes(clips)
        self.voices = {
            language: Voices(
                [c for c in clips if c.language == language and c.segments], sounds, corpus.vowels, shapes
            )
            for language, sounds in corpus.sounds.items()
        }
        self.backgrounds = [v for clip in clips if clip.kind == "ambience" for v in clip.versions]
        self.events = [v for clip in clips if not clip.words for v in clip.versions]

    def draw(self) -> Batch:
        frames = len(ROW_LANGUAGES) * ROW_FRAMES
        inputs = np.zeros((frames, 2 * INPUTS_PER_HOP), np.float32)
        present = np.zeros((frames, 1), np.float32)
        hazes = np.zeros(frames, np.float32)
        targets = np.full((4, frames), IGNORED)
        spans, sequences = [], []
        for row, language in enumerate(ROW_LANGUAGES):
            start, end = row * ROW_FRAMES, (row + 1) * ROW_FRAMES - GAP_FRAMES
            while end - start > 24:
                utterance = self._utterance(language)
                lead, trail = (random.choice([0, 0, 0, 0, 4, 8, 12, 30]) for _ in range(2))
                length = (lead + len(utterance.hops) + trail + 1) // 2
                if start + length > end:
                    if end - start < 45:
                        break
                    continue
                span = slice(start, start + length)
                heard, snr_db = through_channel(utterance.hops, lead, 2 * length, self.backgrounds)
                inputs[span] = heard.reshape(length, -1)
                hazes[span] = haze(utterance.version.echo_share, min(snr_db, utterance.version.snr_db))
                present[span] = 1
                self._write_targets(targets[:, span], utterance.segments, lead, language)
                labels = [segment.label for segment in utterance.segments if segment.label]
                # Only the frame output learns to refuse tunes: this one would lose steady voices too.
                if labels and all(label.trust == 1 for label in labels):
                    spans.append((start, length))
                    sequences.append(
                        [1 + self.classes.sounds[language].index(label.sound) for label in labels]
                    )
                start += length + GAP_FRAMES
        frame, universal, wrong, stress = torch.from_numpy(targets)
        return Batch(
            torch.from_numpy(inputs),
            torch.from_numpy(present),
            frame,
            universal,
            wrong,
            stress,
            torch.from_numpy(hazes),
            spans,
            sequences,
        )

    def _utterance(self, language: str) -> Utterance:
        if random.random() < EVENT_CHANCE:
            event = random.choice(self.events)
            return Utterance(stretch_of(event, random.randint(40, 110)), [], event)
        return self.voices[language].draw()

    def _write_targets(self, targets: np.ndarray, segments: list[Segment], lead: int, language: str) -> None:
        frame, universal, wrong, stress = targets
        frame[:] = universal[:] = 0
        for index, (label, start, end, _) in enumerate(segments):
            if not label:
                continue
            name = quality(label.sound)
            own = self.classes.qualities[language].index(name)
            shared = self.classes.universal.index(self._universal_name(segments, index, name, language))
            edges = [round((lead + hop) / 2) for hop in (start, (start + end) / 2, end)]
            for half in (0, 1):
                frames = slice(edges[half], edges[half + 1])
                frame[frames] = half_class(own, half) if label.trust == 1 else IGNORED
                universal[frames] = half_class(shared, half) if label.trust == 1 else IGNORED
                if label.trust == -1:
                    wrong[frames] = half_class(own, half)
            if label.stress >= 0:
                stress[edges[0] : edges[2]] = label.stress

    def _universal_name(self, segments: list[Segment], index: int, name: str, language: str) -> str:
        """English and German p, t and k are aspirated before a vowel that is stressed or begins the word."""
        following = segments[index + 1].label if index + 1 < len(segments) else None
        if language not in ("en", "de") or f"{name}ʰ" not in ASPIRATED or not following:
            return name
        previous = segments[index - 1].label if index else None
        strong = not previous or (following.stress == 1 and previous.sound not in ("s", "ʃ"))
        return f"{name}ʰ" if strong and following.sound in self.corpus.vowels else name
