"""Has Kokoro (Apache 2.0) say the corpus's words in many voices, some with a learner's mistake."""

import argparse
import json
import random
from pathlib import Path

import numpy as np
import onnxruntime
import soundfile
from huggingface_hub import hf_hub_download
from tqdm import tqdm

from clips import Label

MODEL = "onnx-community/Kokoro-82M-v1.0-ONNX"
RATE_HZ = 24_000
WORDS_PER_CLIP = 5
MISTAKE_CHANCE = 0.15
TIMBRE_SIZE = 128  # a voice is this many numbers of timbre, then as many of prosody

# Each language's share, the first letter of its native voices, and how often a native's own timbre is kept.
# Kokoro has no German voice, and one French one.
LANGUAGES = {"en": (22, "a", 1.0), "fr": (38, "f", 0.12), "ja": (40, "j", 0.5)}
SWAPS = {
    "en": "θ s,θ t,θ f,ð d,ð z,ð v,z s,v w,v b,ɹ l,n ŋ,ʃ tʃ,dʒ ʒ,p b,t d,k ɡ,ɪ i,æ ɛ,ʌ ɑ,ʊ u,eɪ ɛ",
    "fr": "y u,y i,ø o,ø e,œ ɔ,œ ɛ,ɑ̃ ɔ̃,ɛ̃ ɑ̃,ɑ̃ a,o u,ʁ l,z s,ʒ ʃ,v b,b p,d t,ɡ k",
    "ja": "ts s,z s,ɾ d,ɾ n,ç ɕ,ɯ o,e i,ɡ k,d t,b p,a aː,i iː,o oː,ɯ ɯː,e eː",
}
SPELLINGS = {
    "en": {"eɪ": "A", "aɪ": "I", "oʊ": "O", "aʊ": "W", "ɔɪ": "Y", "dʒ": "ʤ", "tʃ": "ʧ", "ɝ": "ɜɹ", "ɚ": "əɹ"},
    "fr": {},
    "ja": {"tɕ": "ʨ", "dʑ": "ʥ", "ts": "ʦ", "z": "ʣ", "w": "β"},
}
NASAL_BEFORE = {**dict.fromkeys("mpb", "m"), **dict.fromkeys("kɡ", "ŋ"), **dict.fromkeys("ntdɾz", "n")}


def with_mistakes(word: list[Label], language: str) -> list[Label]:
    pairs = [pair.split() for pair in SWAPS[language].split(",")]
    said = []
    for label in word:
        others = [b if a == label.sound else a for a, b in pairs if label.sound in (a, b)]
        swapped = others and random.random() < MISTAKE_CHANCE
        said.append(label._replace(sound=random.choice(others)) if swapped else label)
    return said


def japanese_allophone(sound: str, before: str, after: str) -> str:
    if sound == "ɴ":
        return NASAL_BEFORE.get(after[:1], sound)
    if after[:1] == "i" and sound in ("n", "k", "ɡ", "m", "b", "p", "ɾ"):
        return "ɲ" if sound == "n" else f"{sound}ʲ"
    fronting = before.rstrip("ː") in ("s", "ts", "z", "ɕ", "tɕ", "dʑ", "ɲ", "ç") or "ʲ" in before
    return sound.replace("ɯ", "ɨ") if fronting else sound


def spell(word: list[Label], language: str, vowels: set[str]) -> str:
    """The word in the notation that Kokoro was trained on."""
    sounds = ["", *(label.sound for label in word), ""]
    nuclei = [index for index, label in enumerate(word) if label.sound in vowels]
    text = ""
    for index, (sound, stress, _) in enumerate(word):
        if language == "ja":
            if sound not in vowels and sound.endswith("ː"):
                text, sound = f"{text}ʔ", sound[:-1]
            sound = japanese_allophone(sound, sounds[index], sounds[index + 2])
        elif stress == 1 or (nuclei[-1:] if language == "fr" else nuclei) == [index]:
            text += "ˈ"
        text += SPELLINGS[language].get(sound, sound)
    return text


def synthesise(folder: Path, voice_folder: Path, count: int) -> None:
    listing = json.loads((folder / "clips.json").read_text())
    words: dict[str, list[list[Label]]] = {}
    for clip in listing["clips"]:
        for usual, *_ in clip["words"] if clip["kind"] == "word" else []:
            if 2 < len(usual) < 8:
                words.setdefault(clip["language"], []).append([Label(*label) for label in usual])
    # af_nicole whispers.
    files = sorted(file for file in voice_folder.glob("*.bin") if file.stem != "af_nicole")
    voices = {file.stem: np.fromfile(file, np.float32).reshape(-1, 2 * TIMBRE_SIZE) for file in files}
    vocabulary = json.loads(Path(hf_hub_download(MODEL, "tokenizer.json")).read_text())["model"]["vocab"]
    session = onnxruntime.InferenceSession(hf_hub_download(MODEL, "onnx/model.onnx"))

    (folder / "kokoro").mkdir(exist_ok=True)
    for number in tqdm(range(count), desc="Kokoro"):
        audio, description = (folder / "kokoro" / f"{number}{suffix}" for suffix in (".wav", ".json"))
        if description.exists():
            continue
        random.seed(number)
        [language] = random.choices(list(LANGUAGES), [share for share, _, _ in LANGUAGES.values()])
        _, letter, own_timbre_chance = LANGUAGES[language]
        native = random.choice([name for name in voices if name[0] == letter])
        timbre = native if random.random() < own_timbre_chance else random.choice(list(voices))
        said = [with_mistakes(word, language) for word in random.sample(words[language], WORDS_PER_CLIP)]
        text = ", ".join(spell(word, language, set(listing["vowels"])) for word in said) + "."
        style = np.concatenate(
            [voices[timbre][len(text), :TIMBRE_SIZE], voices[native][len(text), TIMBRE_SIZE:]]
        )
        inputs = {
            "input_ids": np.array([[0, *(vocabulary[character] for character in text), 0]]),
            "style": style[None],
            "speed": np.array([random.uniform(0.9, 1.05)], np.float32),
        }
        soundfile.write(audio, session.run(None, inputs)[0].ravel(), RATE_HZ)
        clip = {"id": str(audio), "language": language, "speaker": f"kokoro-{timbre}", "kind": "kokoro"}
        description.write_text(json.dumps({**clip, "setAside": False, "words": [[word] for word in said]}))


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("folder", type=Path, help="holds clips.json")
    parser.add_argument("voices", type=Path, help="the voices folder of the npm package kokoro-js")
    parser.add_argument("--clips", type=int, required=True)
    arguments = parser.parse_args()
    synthesise(arguments.folder, arguments.voices, arguments.clips)
