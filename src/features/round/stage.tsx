import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { announce, Icon, Row, space, Stack, Text } from '@/ui';

/** The middle of a question's page. It takes the spare height, so that the answers sit at the thumb. */
export function Stage({ children }: { children: ReactNode }): ReactElement {
  return (
    <Stack align="center" justify="center" gap={2} style={styles.stage}>
      {children}
    </Stack>
  );
}

const MARKS = {
  right: { icon: 'check', tone: 'good' },
  wrong: { icon: 'cross', tone: 'rubric' },
  unsure: { icon: 'tilde', tone: 'close' },
} as const;

interface PromptProps {
  /** The question, and then how it was answered. */
  text: string;
  mark?: keyof typeof MARKS;
  /** What a screen reader is told: by default `text`, and nothing for null. */
  announcement?: string | null;
}

/** The line that asks, and then judges. Each new one is announced. */
export function Prompt({ text, mark, announcement = text }: PromptProps): ReactElement {
  useEffect(() => {
    if (announcement) announce(announcement);
  }, [announcement]);
  const { icon, tone } = mark ? MARKS[mark] : { icon: undefined, tone: undefined };
  return (
    <Row gap={2} justify="center" style={styles.prompt}>
      {icon && <Icon name={icon} tone={tone} />}
      <Text variant="entry" tone={tone} heading={2} align="center" testID="prompt">
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, paddingVertical: space(3) },
  prompt: { maxWidth: '100%' },
});
