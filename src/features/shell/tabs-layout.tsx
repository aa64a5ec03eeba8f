import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Colours, COLUMN_WIDTH, Icon, type IconName, space, Text, Touchable, useStyles } from '@/ui';

const TABS: { route: string; label: string; icon: IconName }[] = [
  { route: 'index', label: 'Learn', icon: 'book' },
  { route: 'favourites', label: 'Favourites', icon: 'star' },
  { route: 'progress', label: 'Progress', icon: 'chart' },
  { route: 'settings', label: 'Settings', icon: 'sliders' },
];

export function TabsLayout(): ReactElement {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles(makeStyles);
  const open = state.routes[state.index].name;
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" aria-label="Sections" style={styles.tabs}>
        {TABS.map(({ route, label, icon }) => {
          const selected = route === open;
          const tone = selected ? 'rubric' : 'faded';
          return (
            <Touchable
              key={route}
              role="tab"
              label={label}
              selected={selected}
              onPress={() => navigation.navigate(route)}
              style={[styles.tab, selected && styles.selected]}
            >
              <Icon name={icon} tone={tone} />
              <Text variant="tab" tone={tone}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const makeStyles = (colours: Colours) =>
  StyleSheet.create({
    bar: { borderTopWidth: 1, borderColor: colours.rule, backgroundColor: colours.paper },
    tabs: { flexDirection: 'row', width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
    tab: {
      flex: 1,
      alignItems: 'center',
      gap: space(0.5),
      minHeight: 58,
      marginTop: -1,
      borderTopWidth: 2,
      borderColor: 'transparent',
    },
    selected: { borderColor: colours.rubric },
  });
