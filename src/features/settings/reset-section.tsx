import { type ReactElement, useState } from 'react';

import { LANGUAGE_CODES, LANGUAGE_NAMES } from '@/scoring';
import { type LanguageFilter, storage } from '@/storage';
import { Dialog, dismissToast, Section, showToast } from '@/ui';

import { SettingsEntry } from './settings-entry';
import { useJob } from './use-job';
import { FAILURE_ADVICE } from './wording';

const SCOPES: LanguageFilter[] = [...LANGUAGE_CODES, 'all'];

const progressIn = (scope: LanguageFilter): string =>
  scope === 'all' ? 'all progress' : `${LANGUAGE_NAMES[scope]} progress`;

export function ResetSection(): ReactElement {
  const [step, setStep] = useState<LanguageFilter | 'choosing' | null>(null);
  const job = useJob();
  const cancel = (): void => setStep(null);

  async function reset(scope: LanguageFilter): Promise<void> {
    setStep(null);
    // An Undo that is still on offer would bring an attempt back.
    dismissToast();
    const result = await job.run('Resetting', () =>
      storage.reset(scope === 'all' ? LANGUAGE_CODES : [scope]),
    );
    showToast({
      message: result.isOk() ? `Cleared ${progressIn(scope)}` : FAILURE_ADVICE[result.error.kind],
    });
  }

  return (
    <Section title="Start again">
      <SettingsEntry
        title="Reset progress"
        detail="For one language, or for all"
        disabled={job.busy}
        onPress={() => setStep('choosing')}
      />
      {job.progress}
      {/* One dialog for both steps: iOS will not present a modal while another is leaving. */}
      <Dialog
        visible={step !== null}
        onCancel={cancel}
        {...(step === 'choosing' || step === null
          ? {
              title: 'Reset which language?',
              actions: SCOPES.map((scope) => ({
                label: scope === 'all' ? 'All languages' : LANGUAGE_NAMES[scope],
                kind: 'outline',
                onPress: () => setStep(scope),
              })),
            }
          : {
              title: `Reset ${progressIn(step)}?`,
              message: 'Attempts, drill results and recordings are deleted for good. Favourites stay.',
              actions: [{ label: 'Reset', kind: 'danger', onPress: () => void reset(step) }],
            })}
      />
    </Section>
  );
}
