import type { BottomTabBarProps, BottomTabNavigationOptions } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { centeredColumn, useTheme } from '@/theme';

type WithOutline<Name> = Name extends `${infer FilledName}-outline` ? FilledName : never;

/** Returns the options of a tab whose icon is filled while it is selected. */
export function createTabOptions(
  title: string,
  icon: WithOutline<IconName>,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused, size }) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        size={size}
        tone={focused ? 'primary' : 'muted'}
      />
    ),
  };
}

/** The bottom tabs. The default bar has a fixed height and clips six labels at 320 points. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          backgroundColor: colors.surface,
          borderColor: colors.border,
        },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const options = descriptors[route.key]?.options;
          const focused = index === state.index;
          const color = focused ? colors.primary : colors.textMuted;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={focused}
              onPress={() => {
                navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
                if (!focused) navigation.navigate(route.name);
              }}
              style={styles.tab}
            >
              {options?.tabBarIcon?.({ focused, color, size: 24 })}
              <Text
                variant="caption"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.15}
                style={styles.label}
              >
                {options?.title}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabs: { ...centeredColumn, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 1, paddingTop: 7, paddingBottom: 5 },
  label: { fontSize: 11, fontWeight: '500' },
});
