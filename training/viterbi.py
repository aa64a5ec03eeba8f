"""Forced alignment through a clip's words, with their variants and optional pauses."""

from dataclasses import dataclass

import numba
import numpy as np

from clips import Clip, Floats, Ints, Label, Segment, quality

STATES_PER_SOUND = 3
VARIANT_COST = 5.0
PAUSE_COST = 6.0


@dataclass
class Graph:
    classes: Ints
    # The junction between words that a state is entered from, or leaves to; -1 inside a word.
    entries: Ints
    exits: Ints
    costs: Floats
    owners: list[tuple[Label | None, int]]  # each sound or pause, with its word
    owner_of_state: Ints


def build_graph(clip: Clip, qualities: dict[str, int]) -> Graph:
    states: list[tuple[int, int, int, float, int]] = []
    owners: list[tuple[Label | None, int]] = []
    for junction in range(len(clip.words) + 1):
        states.append((0, junction, junction, PAUSE_COST * (0 < junction < len(clip.words)), len(owners)))
        owners.append((None, junction))
    for word, variants in enumerate(clip.words):
        for rank, variant in enumerate(variants):
            last = len(variant) * STATES_PER_SOUND - 1
            for step in range(last + 1):
                sound, part = divmod(step, STATES_PER_SOUND)
                if part == 0:
                    owners.append((variant[sound], word))
                state_class = 1 + qualities[quality(variant[sound].sound)] * STATES_PER_SOUND + part
                entry, leave = word if step == 0 else -1, word + 1 if step == last else -1
                states.append((state_class, entry, leave, VARIANT_COST * (rank > 0), len(owners) - 1))
    table = np.array(states)
    classes, entries, exits, _, owner_of_state = np.ascontiguousarray(table.astype(np.int64).T)
    return Graph(classes, entries, exits, table[:, 3].astype(np.float32), owners, owner_of_state)


def _best_path(scores: Floats, classes: Ints, entries: Ints, exits: Ints, costs: Floats) -> Ints:
    hops, states, junctions = len(scores), len(classes), exits.max() + 1
    back = np.zeros((hops, states), np.int32)
    best = np.full(states, -1e30)
    at_junction = np.full(junctions, -1e30)
    via = np.zeros(junctions, np.int32)
    at_junction[0] = 0
    for hop in range(hops):
        for state in range(states - 1, -1, -1):
            entry = entries[state]
            arriving = at_junction[entry] - costs[state] if entry >= 0 else best[state - 1]
            back[hop, state] = state
            if arriving > best[state]:
                best[state] = arriving
                back[hop, state] = via[entry] if entry >= 0 else state - 1
            best[state] += scores[hop, classes[state]]
        at_junction[:] = -1e30
        for state in range(states):
            if exits[state] >= 0 and best[state] > at_junction[exits[state]]:
                at_junction[exits[state]] = best[state]
                via[exits[state]] = state
    path = np.zeros(hops, np.int64)
    path[-1] = via[-1]
    for hop in range(hops - 1, 0, -1):
        path[hop - 1] = back[hop, path[hop]]
    return path


_compiled_best_path = numba.njit(cache=True)(_best_path)


def best_path(scores: Floats, graph: Graph) -> Ints:
    """The state at each hop."""
    path: Ints = _compiled_best_path(scores, graph.classes, graph.entries, graph.exits, graph.costs)
    return path


def segments_of(path: Ints, graph: Graph) -> list[Segment]:
    owner = graph.owner_of_state[path]
    edges = [0, *(np.flatnonzero(np.diff(owner)) + 1).tolist(), len(path)]
    return [
        Segment(graph.owners[owner[start]][0], start, end, graph.owners[owner[start]][1])
        for start, end in zip(edges, edges[1:], strict=False)
    ]
