import { type ReactElement, useState } from 'react';

import { MICROPHONE_GUIDANCE, openSystemSettings } from '@/device';
import { RECORDING_ADVICE, type RecordingFailure } from '@/features/recording';
import { type Refusal, REFUSAL_ADVICE } from '@/scoring';
import { Notice } from '@/ui';

interface TakeAdviceProps {
  failure: RecordingFailure | null;
  refusal: Refusal | null;
}

/** Why the last press gave no score, and what to do about it. */
export function TakeAdvice({ failure, refusal }: TakeAdviceProps): ReactElement | null {
  if (failure === 'permission-denied') return <MicrophoneDenied />;
  if (failure) {
    return (
      <Notice
        urgent
        tone={failure === 'permission-granted' ? 'good' : 'rubric'}
        message={RECORDING_ADVICE[failure]}
      />
    );
  }
  return refusal && <Notice urgent tone="rubric" message={REFUSAL_ADVICE[refusal]} />;
}

function MicrophoneDenied(): ReactElement {
  // A web page cannot open the browser's settings, so there the button gives directions.
  const [needsDirections, setNeedsDirections] = useState(false);
  return (
    <Notice
      urgent
      tone="rubric"
      title="Microphone access is off"
      message={needsDirections ? MICROPHONE_GUIDANCE : RECORDING_ADVICE['permission-denied']}
      action={{
        label: 'Open settings',
        onPress: () => void openSystemSettings().then((opened) => setNeedsDirections(!opened)),
      }}
    />
  );
}
