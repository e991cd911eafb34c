import { StyleSheet, View } from 'react-native';
import { TouchableRipple, useTheme } from 'react-native-paper';
import { MAX_CONTENT_WIDTH } from '../../config/theme';
import { ThemedIcon } from '../common/ThemedIcon';
import { Typography } from '../common/Typography';

export function BottomTabBar({ state, descriptors, navigation, insets }) {
  const { colors } = useTheme();

  function selectTab(route) {
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    navigation.navigate(route.name);
  }

  return (
    <View
      style={[
        styles.bar,
        { backgroundColor: colors.tabBar, paddingBottom: insets.bottom },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          return (
            <TouchableRipple
              key={route.key}
              borderless
              role="tab"
              aria-label={route.name}
              aria-selected={isSelected}
              onPress={() => selectTab(route)}
              style={styles.tab}
            >
              <View style={styles.tabContent}>
                <View
                  collapsable={false}
                  style={[
                    styles.circle,
                    isSelected && { backgroundColor: colors.primary },
                  ]}
                >
                  <ThemedIcon
                    icon={descriptors[route.key].options.icon}
                    color={isSelected ? 'onPrimary' : 'secondaryText'}
                    size={24}
                  />
                </View>
                <Typography
                  variant="labelSmall"
                  color={isSelected ? 'primary' : 'secondaryText'}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  maxFontSizeMultiplier={1.2}
                >
                  {route.name}
                </Typography>
              </View>
            </TouchableRipple>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopLeftRadius: 24, borderTopRightRadius: 24 },
  tabs: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    flexDirection: 'row',
  },
  tab: { flex: 1, borderRadius: 24 },
  tabContent: {
    alignItems: 'center',
    gap: 1,
    paddingTop: 8,
    paddingBottom: 10,
  },
  circle: {
    width: 40,
    height: 40,
    borderRadius: 20,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
