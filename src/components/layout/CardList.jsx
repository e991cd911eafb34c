import { FlatList, StyleSheet } from 'react-native';
import { CARD_GAP } from '../../config/theme';
import { ContentColumn } from './ContentColumn';

/** A virtualized list of cards. Each of `items` has an `id`. */
export function CardList({
  header,
  items,
  renderCard,
  emptyState,
  onEndReached,
}) {
  return (
    <FlatList
      data={items}
      keyExtractor={item => item.id}
      renderItem={({ item }) => (
        <ContentColumn style={styles.item}>{renderCard(item)}</ContentColumn>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      onEndReached={onEndReached}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // Keeps the last card clear of a floating action and the home bar.
  content: { paddingBottom: 84 },
  item: { paddingBottom: CARD_GAP },
});
