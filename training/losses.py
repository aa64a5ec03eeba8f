"""What the model is trained to do."""

import torch
from torch import nn
from torch.nn import functional

from batches import IGNORED, ROW_FRAMES, ROW_LANGUAGES, Batch, Batches
from classes import Classes
from model import EMBEDDING_SIZE, PhoneModel

COSINE_SCALE = 14.0
PRIOR_SHARE = 0.75


class Loss(nn.Module):
    """Each class's frequency is added to its logit here only, so the model itself favours no common sound."""

    def __init__(self, model: PhoneModel, classes: Classes, batches: Batches) -> None:
        super().__init__()
        self.model = model
        self.languages = torch.tensor([classes.languages.index(language) for language in ROW_LANGUAGES])
        frame, sequence = torch.full_like(model.frame.absent, 20), torch.full_like(model.sequence.absent, 5)
        universal = torch.full((len(model.prototypes),), 20.0)
        for batch in (batches.draw() for _ in range(80)):
            universal += counts(batch.universal_classes, len(universal))
            for row, language in enumerate(self.languages):
                frame[language] += counts(batch.frame_classes.view(-1, ROW_FRAMES)[row], frame.shape[1])
            for (start, _), labels in zip(batch.spans, batch.sequences, strict=True):
                sequence[self.languages[start // ROW_FRAMES]] += counts(
                    torch.tensor([0, *labels]), sequence.shape[1]
                )
        self.frame_prior, self.sequence_prior = (
            log_prior(table)[self.languages, None] for table in (frame, sequence)
        )
        self.universal_prior = log_prior(universal)

    def frame_losses(self, *tensors: torch.Tensor) -> tuple[torch.Tensor, torch.Tensor]:
        """The losses of fixed shape, which can be compiled, and the log probabilities for CTC."""
        inputs, present, frame_classes, universal_classes, wrong_classes, stress, haze = tensors
        hidden = self.model(inputs, present)
        rows = hidden.view(len(ROW_LANGUAGES), ROW_FRAMES, -1)
        frames = (self.model.frame(rows, self.languages) + self.frame_prior).flatten(0, 1).log_softmax(1)
        embedding, stress_logits, haze_heard = self.model.extras(hidden).split([EMBEDDING_SIZE, 1, 1], 1)
        cosines = functional.normalize(embedding) @ functional.normalize(self.model.prototypes).T
        unsaid = frames.gather(1, wrong_classes.clamp(min=0)[:, None])[:, 0].exp().clamp(max=0.999)
        stress_loss = functional.binary_cross_entropy_with_logits(
            stress_logits[:, 0], stress.clamp(min=0).float(), reduction="none"
        )
        losses = torch.stack(
            [
                functional.nll_loss(frames, frame_classes),
                0.4
                * functional.cross_entropy(COSINE_SCALE * cosines + self.universal_prior, universal_classes),
                -(torch.log1p(-unsaid) * (wrong_classes != IGNORED)).mean(),
                2.5 * (stress_loss * (stress != IGNORED)).mean(),
                ((haze_heard[:, 0] - haze) ** 2 * (frame_classes > 0)).mean(),
            ]
        )
        sequence = self.model.sequence(rows, self.languages) + self.sequence_prior
        return losses, sequence.flatten(0, 1).log_softmax(1)


def sequence_loss(log_probabilities: torch.Tensor, batch: Batch) -> torch.Tensor:
    starts, lengths = torch.tensor(batch.spans).T
    frames = (starts + torch.arange(int(lengths.max()))[:, None]).clamp(max=len(log_probabilities) - 1)
    labels = torch.tensor([label for sequence in batch.sequences for label in sequence])
    label_counts = torch.tensor([len(sequence) for sequence in batch.sequences])
    spans = log_probabilities.index_select(0, frames.flatten()).view(*frames.shape, -1)
    total = functional.ctc_loss(spans, labels, lengths, label_counts, reduction="sum", zero_infinity=True)
    return 0.7 * total / len(labels)


def counts(classes: torch.Tensor, size: int) -> torch.Tensor:
    return torch.bincount(classes[classes >= 0], minlength=size)


def log_prior(table: torch.Tensor) -> torch.Tensor:
    """Relative to the mean class. Silence and the blank keep their advantage."""
    prior = PRIOR_SHARE * (table / table[..., 1:].mean(-1, keepdim=True)).log()
    prior[..., 0] = 0
    return prior
