"""What each of the model's outputs stands for."""

from dataclasses import dataclass

from clips import Corpus, quality

ASPIRATED = ("pʰ", "tʰ", "kʰ")


def half_class(index: int, half: int) -> int:
    """Class 0 is silence; each sound has one class for its first half and one for its second."""
    return 1 + 2 * index + half


@dataclass
class Classes:
    languages: list[str]
    # The sequence output: class 0 is CTC's blank, then each sound of the language.
    sounds: dict[str, list[str]]
    # The frame output: halves of each of the language's sounds, long and short alike.
    qualities: dict[str, list[str]]
    # The embedding's prototypes: halves of every language's sounds, so that foreign ones can be named.
    universal: list[str]

    @staticmethod
    def of(corpus: Corpus) -> "Classes":
        qualities = {
            language: list(dict.fromkeys(quality(sound) for sound in sounds))
            for language, sounds in corpus.sounds.items()
        }
        universal = list(
            dict.fromkeys([*(name for names in qualities.values() for name in names), *ASPIRATED])
        )
        return Classes(list(corpus.sounds), corpus.sounds, qualities, universal)

    def sequence_parts(self, language: str) -> list[list[str]]:
        return [["blank"], *(parts_of(sound, language) for sound in self.sounds[language])]

    def frame_parts(self, language: str) -> list[list[str]]:
        halves = [
            [f"{part}{half}" for part in parts_of(name, language)]
            for name in self.qualities[language]
            for half in "12"
        ]
        return [["silence"], *halves]


def parts_of(sound: str, language: str) -> list[str]:
    """The weight vectors that add up to a class's own, so that rare sounds borrow from their kin."""
    marks = [f"{language} {mark}" for mark in "ːʲ" if mark in sound]
    return [quality(sound).replace("ʲ", ""), f"{language} {quality(sound)}", f"{language} /{sound}/", *marks]
