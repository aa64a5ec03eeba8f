import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, LARGE_TEXT, Row, Stack, Text, useFontScale } from '@/ui';

import { asSentence, describeLips, describeMouth, placeNameOf } from './describe';
import { DrawingView } from './drawing-view';
import { drawFrontView } from './drawing/front-view';
import { drawSideView } from './drawing/side-view';
import { type Pose, poseBetween, type Segment } from './model/pose';
import { useMovement } from './use-movement';

interface MouthViewsProps {
  segment: Segment;
  /** Where a movement starts. It stays as a dashed outline. */
  from?: Pose;
  to: Pose;
  /** Says what the dashed and solid lines are. */
  legend?: ReactNode;
}

/** The side view, and the lips from the front. */
export function MouthViews({ segment, from, to, legend }: MouthViewsProps): ReactElement {
  const { progress, replay } = useMovement(from !== undefined);
  const pose = from ? poseBetween(from, to, progress) : to;
  const placeName = progress === 1 ? placeNameOf(segment) : undefined;
  const isStacked = useFontScale() > LARGE_TEXT;
  const Group = isStacked ? Stack : Row;
  const lips = asSentence([describeLips(segment)]);
  return (
    <Group gap={3} style={styles.views}>
      <View style={!isStacked && styles.side}>
        <DrawingView
          drawing={drawSideView(pose, { ghost: from, placeName })}
          label={`Side view of the mouth. ${describeMouth(segment)}`}
        />
      </View>
      <Stack gap={1} align="center" style={isStacked ? styles.below : styles.front}>
        <DrawingView drawing={drawFrontView(pose, from)} label={`Front view of the mouth. ${lips}`} />
        <View aria-hidden>
          <Text variant="gloss" align="center">
            {lips}
          </Text>
        </View>
        {legend}
        {replay && (
          <Button kind="plain" icon="retry" label="Again" spoken="Show the movement again" onPress={replay} />
        )}
      </Stack>
    </Group>
  );
}

const styles = StyleSheet.create({
  views: { width: '100%', maxWidth: 460, alignSelf: 'center' },
  side: { flex: 7 },
  front: { flex: 4 },
  below: { width: '70%', alignSelf: 'center' },
});
