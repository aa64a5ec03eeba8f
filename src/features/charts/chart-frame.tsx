import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';

interface ChartFrameProps {
  minWidth: number;
  children: (width: number) => ReactElement;
}

/** Gives a chart the page's width. Only large text makes one wider than that, and then it scrolls. */
export function ChartFrame({ minWidth, children }: ChartFrameProps): ReactElement {
  const [available, setAvailable] = useState(0);
  const width = Math.max(available, minWidth);
  return (
    <View
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setAvailable(nativeEvent.layout.width)}
    >
      {available > 0 && (
        <ScrollView horizontal scrollEnabled={width > available}>
          <View style={{ width }}>{children(width)}</View>
        </ScrollView>
      )}
    </View>
  );
}
