"""The model's input layer. src/scoring/model/cepstra.ts is its twin, and a test holds the two equal."""

import numpy as np

from clips import MEL_BANDS, PERIODICITY, PITCH, Floats

COEFFICIENTS = 13
INPUTS_PER_HOP = COEFFICIENTS + 4

PEAK_DECAY = 0.005  # natural-log power a hop, about 2 dB a second
FLOOR_UNDER_PEAK = 3e-7
SILENCE_POWER = 1e-8
MAX_LEVEL_STEP = 3.0
MIDDLE_PITCH = float(np.log2(160))
MAX_PITCH_STEP = 0.25  # octaves a frame; more is an error of the detector

_ORDERS = np.arange(COEFFICIENTS)
# The cosine transform, scaled so that each coefficient varies about as much.
COSINES: Floats = (
    np.cos(np.pi * np.outer(np.arange(MEL_BANDS) + 0.5, _ORDERS) / MEL_BANDS) * (_ORDERS + 2) / 160
).astype(np.float32)


def cepstra(power: Floats, periodicity: Floats, pitch: Floats) -> Floats:
    """13 MFCC relative to the loudest sound so far, level change, periodicity, pitch and pitch change."""
    level = np.log(power.sum(axis=1) + SILENCE_POWER)
    decay = PEAK_DECAY * np.arange(len(level), dtype=np.float32)
    peak = (np.maximum.accumulate(level + decay) - decay)[:, None]
    bands = np.log(power + (np.exp(peak) * FLOOR_UNDER_PEAK + SILENCE_POWER)) - peak
    inputs = np.empty((len(level), INPUTS_PER_HOP), np.float32)
    inputs[:, :COEFFICIENTS] = bands @ COSINES
    inputs[:, 0] += 3.5
    inputs[0, COEFFICIENTS] = 0
    inputs[1:, COEFFICIENTS] = np.clip(level[1:] - level[:-1], -MAX_LEVEL_STEP, MAX_LEVEL_STEP)
    inputs[:, COEFFICIENTS + 1] = 4 * periodicity - 2.5
    voicing = np.clip((periodicity - 0.6) / 0.3, 0, 1)
    inputs[:, COEFFICIENTS + 2] = 2 * voicing * (pitch - MIDDLE_PITCH)
    step = pitch[2:] - pitch[:-2]
    inputs[:2, COEFFICIENTS + 3] = 0
    inputs[2:, COEFFICIENTS + 3] = 16 * voicing[2:] * voicing[:-2] * step * (np.abs(step) < MAX_PITCH_STEP)
    return inputs


def to_power(decibels: Floats) -> Floats:
    power: Floats = np.exp(decibels * np.float32(np.log(10) / 10))
    return power


def clean_inputs(hops: Floats) -> Floats:
    return cepstra(to_power(hops[:, :MEL_BANDS]), hops[:, PERIODICITY], hops[:, PITCH])
