import { StyleSheet } from 'react-native';
import { Searchbar, useTheme } from 'react-native-paper';
import { CONTROL_RADIUS, MIN_TOUCH_SIZE } from '../../config/theme';
import { formatCount } from '../../domain/formatValue';
import { useProfileImport } from '../../hooks/useProfileActions';
import { ActionButton, TEXT_BUTTON_INSET } from '../common/ActionButton';
import { Typography } from '../common/Typography';
import { ContentColumn } from '../layout/ContentColumn';
import { TabHeader } from '../layout/TabHeader';

const SORT_BUTTONS = {
  date: {
    label: 'Newest first',
    icon: 'sort-calendar-descending',
    nextOrder: 'name',
  },
  name: {
    label: 'By name',
    icon: 'sort-alphabetical-ascending',
    nextOrder: 'date',
  },
};

export function LibraryHeader({
  totalCount,
  matchCount,
  searchText,
  onSearch,
  sortOrder,
  onSort,
}) {
  const { colors } = useTheme();
  const { pickFile, isPicking } = useProfileImport();
  const { nextOrder, ...sortButton } = SORT_BUTTONS[sortOrder];
  return (
    <>
      <TabHeader
        title="Profiles"
        action={{
          label: 'Import',
          icon: 'file-import-outline',
          isBusy: isPicking,
          onPress: pickFile,
        }}
      >
        {totalCount > 0 && (
          <Searchbar
            placeholder="Search by name"
            accessibilityLabel="Search by name"
            value={searchText}
            onChangeText={onSearch}
            autoCorrect={false}
            iconColor={colors.headerSecondaryText}
            placeholderTextColor={colors.headerSecondaryText}
            selectionColor={colors.headerAccent}
            style={[styles.search, { backgroundColor: colors.headerTile }]}
            inputStyle={[styles.searchInput, { color: colors.onHeader }]}
          />
        )}
      </TabHeader>
      {matchCount > 0 && (
        <ContentColumn style={styles.summary}>
          <Typography color="secondaryText">
            {formatCount(matchCount, 'profile')}
          </Typography>
          <ActionButton
            variant="text"
            {...sortButton}
            onPress={() => onSort(nextOrder)}
            style={styles.sortButton}
          />
        </ContentColumn>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { borderRadius: CONTROL_RADIUS },
  searchInput: { minHeight: MIN_TOUCH_SIZE },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    rowGap: 0,
    marginTop: -12,
  },
  sortButton: { marginRight: -TEXT_BUTTON_INSET },
});
