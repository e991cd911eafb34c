import { useEffect } from 'react';
import {
  FlatList,
  Keyboard,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Modal, Portal, TouchableRipple, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, SCREEN_PADDING } from '../../config/theme';
import { useSelectionHaptic } from '../../hooks/useSelectionHaptic';
import { CardContent } from './CardContent';
import { IconAction } from './IconAction';
import { IconTile } from './IconTile';
import { Typography } from './Typography';

const MAX_HEIGHT_FRACTION = 0.8;

/**
 * An open menu at the bottom edge, within reach of the thumb. An item is
 * `{title, subtitle, tile, onPress}`, where `tile` holds IconTile's props.
 */
export function MenuSheet({ title, items, onDismiss }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const triggerHaptic = useSelectionHaptic();
  const { width, height } = useWindowDimensions();
  // On iOS, Paper resolves a percentage against the content and not the window.
  const size = {
    width: Math.min(width, MAX_CONTENT_WIDTH),
    maxHeight: MAX_HEIGHT_FRACTION * height,
  };

  useEffect(() => {
    Keyboard.dismiss();
    triggerHaptic();
  }, [triggerHaptic]);

  function renderItem({ item }) {
    function selectItem() {
      onDismiss();
      item.onPress();
    }
    return (
      <TouchableRipple
        role="menuitem"
        aria-label={item.title}
        onPress={selectItem}
        style={styles.item}
      >
        <CardContent
          leading={<IconTile {...item.tile} />}
          title={item.title}
          subtitle={item.subtitle}
        />
      </TouchableRipple>
    );
  }

  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel="Dismiss menu"
        style={styles.modal}
        contentContainerStyle={[
          styles.sheet,
          size,
          { backgroundColor: colors.sheet, paddingBottom: insets.bottom + 8 },
        ]}
      >
        <View style={styles.titleRow}>
          <Typography variant="titleMedium" role="heading" numberOfLines={2}>
            {title}
          </Typography>
          <IconAction
            icon="close"
            label="Close"
            color="secondaryText"
            onPress={onDismiss}
          />
        </View>
        <FlatList
          role="menu"
          data={items}
          keyExtractor={item => item.title}
          renderItem={renderItem}
        />
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  modal: { justifyContent: 'flex-end', marginBottom: 0 },
  sheet: {
    alignSelf: 'center',
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: 12,
    paddingLeft: SCREEN_PADDING,
    paddingRight: 8,
  },
  item: { paddingHorizontal: 4 },
});
