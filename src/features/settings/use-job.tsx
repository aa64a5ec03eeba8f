import { type ReactElement, useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { OnProgress } from '@/storage';
import { ProgressBar, Row, space, Stack, Text, useTheme } from '@/ui';

/** A quicker job is over before its progress could be read. */
const QUIET_MS = 250;

interface RunningJob {
  label: string;
  /** Null for work that is a single step. */
  share: number | null;
}

export interface Job {
  busy: boolean;
  /** To be placed beside the control that starts the job. */
  progress: ReactElement | null;
  run: <T>(label: string, work: (onProgress: OnProgress) => PromiseLike<T>) => Promise<T>;
}

/** Runs storage work that may take long, and shows how far it has come. */
export function useJob(): Job {
  const [job, setJob] = useState<RunningJob | null>(null);
  return {
    busy: job !== null,
    progress: job && <JobProgress {...job} />,
    async run(label, work) {
      setJob({ label, share: null });
      try {
        return await work((share) => setJob({ label, share }));
      } finally {
        setJob(null);
      }
    },
  };
}

function JobProgress({ label, share }: RunningJob): ReactElement | null {
  const { faded } = useTheme();
  const [shown, setShown] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setShown(true), QUIET_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!shown) return null;
  return (
    <Stack gap={2} style={styles.progress}>
      <Row justify="space-between">
        <Text variant="small">{label}…</Text>
        {share === null ? (
          <ActivityIndicator aria-label={label} color={faded} />
        ) : (
          <Text variant="small">{Math.round(share * 100)} %</Text>
        )}
      </Row>
      {share !== null && <ProgressBar label={label} value={share} />}
    </Stack>
  );
}

const styles = StyleSheet.create({ progress: { paddingVertical: space(3) } });
