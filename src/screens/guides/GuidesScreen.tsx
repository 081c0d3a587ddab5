import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useDeferredValue, useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  AppButton,
  EmptyState,
  IconButton,
  ScreenFrame,
  SectionLabel,
  TextField,
  useColumnStyle,
  useTwoColumns,
} from 'components';
import type {GuideId} from 'domain/cards';
import {getGuideGroup, searchGuides, type GuideGroup} from 'guides/catalog';
import {TabHeader} from 'screens/shared/tabHeader';
import {strings} from 'strings';
import {layout} from 'theme';
import {GuideRow} from './guideRow';

/** A heading or a row. As a string, an item that still matches is equal after a keystroke and does not render again. */
type ListItem = GuideGroup | GuideId;

const GROUPS = Object.keys(strings.guides.groups) as GuideGroup[];

function isGroup(item: ListItem): item is GuideGroup {
  return item in strings.guides.groups;
}

function listItems(query: string): ListItem[] {
  const matches = searchGuides(query);
  return GROUPS.flatMap(group => {
    const guideIds = matches.filter(id => getGuideGroup(id) === group);
    return guideIds.length > 0 ? [group, ...guideIds] : [];
  });
}

function renderItem({item}: {item: ListItem}) {
  return isGroup(item) ? (
    <SectionLabel style={styles.heading}>
      {strings.guides.groups[item]}
    </SectionLabel>
  ) : (
    <GuideRow guideId={item} />
  );
}

function GuideList({query, onClear}: {query: string; onClear(): void}) {
  const {hasTwoColumns, maxWidth} = useTwoColumns();
  const {paddingHorizontal, paddingBottom} = useColumnStyle(maxWidth);
  const columnCount = hasTwoColumns ? 2 : 1;
  const items = listItems(query);
  const listRef = useRef<FlashListRef<ListItem>>(null);
  useEffect(() => listRef.current?.scrollToTop(), [query]);
  return (
    <FlashList
      ref={listRef}
      maintainVisibleContentPosition={{disabled: true}}
      data={items}
      renderItem={renderItem}
      keyExtractor={item => item}
      // No two rows share a drawing, so recycling a row for another guide would only remount it.
      getItemType={item => item}
      numColumns={columnCount}
      overrideItemLayout={(itemLayout, item) => {
        itemLayout.span = isGroup(item) ? columnCount : 1;
      }}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // Each row has half of the gap as its margin.
      contentContainerStyle={{
        paddingHorizontal: paddingHorizontal - layout.gap / 2,
        paddingBottom,
      }}
      ListEmptyComponent={
        <EmptyState
          icon="magnify"
          title={strings.guides.noMatchTitle}
          message={strings.guides.noMatch}>
          <AppButton
            testID="show-all-guides-button"
            title={strings.guides.showAll}
            onPress={onClear}
          />
        </EmptyState>
      }
    />
  );
}

function SearchableGuideList() {
  const [query, setQuery] = useState('');
  // The field shows a keystroke before the list follows it.
  const listQuery = useDeferredValue(query);
  const {paddingHorizontal} = useColumnStyle(useTwoColumns().maxWidth);
  return (
    <>
      {' '}
      <View style={[styles.searchRow, {paddingHorizontal}]}>
        <TextField
          testID="guide-search-input"
          label={strings.guides.searchLabel}
          isLabelHidden
          icon="magnify"
          placeholder={strings.guides.searchPlaceholder}
          value={query}
          onChangeText={setQuery}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          style={styles.searchField}
        />
        {query !== '' && (
          <IconButton
            testID="clear-search-button"
            icon="close"
            label={strings.guides.clearSearch}
            onPress={() => setQuery('')}
          />
        )}
      </View>
      <GuideList query={listQuery} onClear={() => setQuery('')} />
    </>
  );
}

export function GuidesScreen() {
  return (
    <ScreenFrame>
      <TabHeader title={strings.tabs.guides} />
      <SearchableGuideList />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  searchRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingTop: layout.gap,
    paddingBottom: 4,
  },
  searchField: {flex: 1},
  heading: {marginTop: 10, marginBottom: 4, marginHorizontal: 11},
});
