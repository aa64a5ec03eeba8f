"""Gives speech another speaker's vocal tract and microphone (stochastic feature mapping, Cui et al. 2015).

A voice's shape is the linear map from its language's mean spectrum of each sound to its own. The map knows
no sounds, so the few French, German and Japanese voices can borrow the shapes of the many English ones.
"""

import random

import numpy as np

from clips import MEL_BANDS, Clip, Floats, quality

ORDERS = 12
BASIS: Floats = (
    np.cos(np.pi * np.outer(np.arange(MEL_BANDS) + 0.5, np.arange(1, ORDERS + 1)) / MEL_BANDS)
    * np.sqrt(2 / MEL_BANDS)
).astype(np.float32)
RANGE_DB = 60
MAX_SOUNDS_MEASURED = 3000
RIDGE = 600
# The constant beside each spectrum. It is large, so that the ridge leaves a voice's mean alone.
CONSTANT = 100
# Half of the difference in means is applied: the channel adds a microphone of its own.
MEAN_SHARE = 0.5

Voice = tuple[str, str]  # speaker and language


def envelopes(decibels: Floats) -> Floats:
    result: Floats = np.maximum(decibels, decibels.max() - RANGE_DB) @ BASIS
    return result


def measure_sounds(clips: list[Clip]) -> dict[Voice, dict[str, list[Floats]]]:
    """The envelope at the middle of each sound that each voice says."""
    voices: dict[Voice, dict[str, list[Floats]]] = {}
    for clip in clips:
        sounds = voices.setdefault((clip.speaker, clip.language), {})
        if sum(map(len, sounds.values())) > MAX_SOUNDS_MEASURED:
            continue
        hops = envelopes(clip.versions[0].decode()[:, :MEL_BANDS])
        for label, start, end, _ in clip.segments:
            edge = int(end - start) // 4
            if label and label.trust == 1 and edge:
                middle = hops[int(start) + edge : int(end) - edge]
                sounds.setdefault(quality(label.sound), []).append(middle.mean(axis=0))
    return {voice: sounds for voice, sounds in voices.items() if len(sounds) > 2}


def reliability(examples: list[Floats]) -> float:
    return len(examples) / (len(examples) + 6)


class VoiceShapes:
    def __init__(self, clips: list[Clip]) -> None:
        voices = measure_sounds([clip for clip in clips if clip.segments and clip.kind != "synthetic"])
        by_sound: dict[tuple[str, str], list[tuple[Floats, float]]] = {}
        for (_, language), sounds in voices.items():
            for name, examples in sounds.items():
                entry = np.mean(examples, axis=0), reliability(examples)
                by_sound.setdefault((language, name), []).append(entry)
        usual = {
            key: np.average([mean for mean, _ in entries], 0, [weight for _, weight in entries])
            for key, entries in by_sound.items()
        }
        self.centre = np.mean(list(usual.values()), axis=0)
        self.inverses: dict[Voice, Floats] = {}
        self.well_known: list[Floats] = []
        for (speaker, language), sounds in voices.items():
            weights = np.array([[reliability(examples)] for examples in sounds.values()])
            means = np.array([usual[language, name] for name in sounds])
            offsets = np.array([np.mean(examples, axis=0) for examples in sounds.values()]) - means
            inputs = np.c_[means - self.centre, np.full(len(means), CONSTANT)]
            shape = np.eye(ORDERS + 1, dtype=np.float32)
            shape[:, :ORDERS] += np.linalg.solve(
                inputs.T @ (weights * inputs) + RIDGE * np.eye(ORDERS + 1), inputs.T @ (weights * offsets)
            )
            self.inverses[speaker, language] = np.linalg.inv(shape).astype(np.float32)
            if weights.sum() > 10:
                self.well_known.append(shape)

    def reshape(self, hops: Floats, voice: Voice) -> None:
        """Moves `hops`, in place, some way from their own voice to a random one."""
        if voice not in self.inverses:
            return
        change = (self.inverses[voice] @ random.choice(self.well_known) - np.eye(ORDERS + 1))[:, :ORDERS]
        moves = (envelopes(hops[:, :MEL_BANDS]) - self.centre) @ change[:-1] + MEAN_SHARE * CONSTANT * change[
            -1
        ]
        hops[:, :MEL_BANDS] += random.uniform(0.4, 1) * moves @ BASIS.T
