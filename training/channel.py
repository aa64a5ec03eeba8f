"""Other vocal tracts, microphones and backgrounds, applied to mel spectra."""

import random

import numpy as np

from cepstra import cepstra, to_power
from clips import MEL_BANDS, PERIODICITY, PITCH, Floats, Version

BANDS = np.arange(MEL_BANDS, dtype=np.float32)
_MELS = np.linspace(1127 * np.log1p(60 / 700), 1127 * np.log1p(7600 / 700), MEL_BANDS + 2)[1:-1]
CENTRES_HZ = 700 * np.expm1(_MELS / 1127)
RIPPLES = np.cos(np.pi * np.outer(np.arange(1, 9), BANDS + 0.5) / MEL_BANDS)
RIPPLE_DB = np.array([4.0, 2.8, 2.0, 1.5, 1.2, 1.0, 0.8, 0.6])
# Undoes the front end's pre-emphasis, so that noise is set against the speech as the ear hears it.
UNEMPHASISED = (1 / np.abs(1 - 0.97 * np.exp(-2j * np.pi * CENTRES_HZ / 16000)) ** 2).astype(np.float32)
PITCH_BANDS = int(np.searchsorted(CENTRES_HZ, 1100))
WHITE_NOISE = (np.gradient(CENTRES_HZ) / UNEMPHASISED / 100).astype(np.float32)
WHISPER_CHANCE = 0.015

generator = np.random.default_rng()


def seed(number: int) -> None:
    random.seed(number)
    generator.bit_generator.state = np.random.default_rng(number).bit_generator.state


def warp(decibels: Floats) -> Floats:
    """Moves all formants together, and each a little by itself."""
    places = np.interp(CENTRES_HZ * np.exp(random.gauss(0, 0.05)), CENTRES_HZ, BANDS)
    places = np.clip(places + generator.normal(0, 0.2, 4) @ RIPPLES[1:5], 0, MEL_BANDS - 1)
    blend = np.maximum(0, 1 - np.abs(BANDS[:, None] - places.astype(np.float32)))
    warped: Floats = decibels @ blend
    return warped


def microphone() -> Floats:
    """A frequency response, in decibels."""
    response = (generator.normal(0, 1, len(RIPPLE_DB)) * RIPPLE_DB) @ RIPPLES + random.uniform(-15, 10)
    telephone = random.random() < 0.1
    if telephone or random.random() < 0.2:
        response -= 10 * np.log10(1 + (random.uniform(100, 400) / CENTRES_HZ) ** random.choice([4, 6]))
    if telephone or random.random() < 0.12:
        edge_hz = random.uniform(3300, 3800) if telephone else random.uniform(3500, 7000)
        response -= 10 * np.log10(
            1 + (CENTRES_HZ / edge_hz) ** (40 if telephone else random.choice([4, 8, 30]))
        )
    result: Floats = response.astype(np.float32)
    return result


def stretch_of(version: Version, hops: int) -> Floats:
    return version.decode((random.randrange(len(version.stored)) + np.arange(hops)) % len(version.stored))


def background(backgrounds: list[Version], total: int) -> tuple[Floats, Floats]:
    """A stretch of hops, and their power."""
    hops = stretch_of(random.choice(backgrounds), total)
    if random.random() < 0.15:
        hops[:, PERIODICITY] = generator.uniform(0.2, 0.5, total)
        return hops, WHITE_NOISE * to_power(generator.normal(0, 2, (total, MEL_BANDS)).astype(np.float32))
    return hops, to_power(hops[:, :MEL_BANDS] + (generator.normal(0, 3, 2) @ RIPPLES[:2]).astype(np.float32))


def through_channel(hops: Floats, lead: int, total: int, backgrounds: list[Version]) -> tuple[Floats, float]:
    """The model's inputs for `hops`, placed `lead` hops into a take of `total`, and their SNR in decibels."""
    decibels = warp(hops[:, :MEL_BANDS])
    level = decibels.max(axis=1, keepdims=True)
    decibels += (level - level.max()) * random.uniform(-0.2, 0.12)  # gain control, or a noise gate
    if random.random() < 0.1:  # noise reduction, or a codec that drops what is weak
        decibels += np.clip(decibels - level.max() + random.uniform(30, 50), -12, 0) * random.uniform(
            0.3, 1.2
        )
    power = np.zeros((total, MEL_BANDS), np.float32)
    periodicity, pitch = np.zeros((2, total), np.float32)
    speech = slice(lead, lead + len(hops))
    power[speech], periodicity[speech] = to_power(decibels), hops[:, PERIODICITY]
    # Pitch hints at the size of the vocal tract, but must not tell who is speaking.
    pitch[speech] = hops[:, PITCH] + random.gauss(0, 0.2)

    if random.random() < WHISPER_CHANCE:
        power *= (1 / (1 + (700 / CENTRES_HZ) ** 4)).astype(np.float32)
        periodicity = generator.uniform(0.25, 0.65, total).astype(np.float32)
    snr_db = random.uniform(11, 55) if random.random() < 0.7 else np.inf
    if snr_db < np.inf:
        other, noise = background(backgrounds, total)
        ratio = (power[speech] @ UNEMPHASISED).mean() / ((noise @ UNEMPHASISED).mean() + 1e-12)
        noise *= ratio * 10 ** (-snr_db / 10)
        low, low_noise = (part[:, :PITCH_BANDS] @ UNEMPHASISED[:PITCH_BANDS] for part in (power, noise))
        clear = low / (low + low_noise + 1e-20)
        periodicity = clear * periodicity + (1 - clear) * other[:, PERIODICITY]
        pitch = np.where(clear > 0.3, pitch, other[:, PITCH])
        power += noise
    return cepstra(power * to_power(microphone()), periodicity, pitch), snr_db


def haze(echo_share: float, snr_db: float) -> float:
    """How much a room and its noise hide the speech, from 0 to 1."""
    return float(min(1, np.sqrt(1.6 * echo_share + max(0, (35 - snr_db) / 33) ** 2)))
