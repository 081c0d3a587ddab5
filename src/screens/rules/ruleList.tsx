import {useNavigation} from '@react-navigation/native';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  AppButton,
  Banner,
  EmptyState,
  SectionLabel,
  useColumnStyle,
} from 'components';
import {MAX_RULE_COUNT, type RuleEntry} from 'domain/rules';
import {useAppDispatch, useAppSelector} from 'hooks';
import {ReconnectingBanner} from 'screens/shared/connectionStates';
import {selectIsKitReachable} from 'store/connectionSlice';
import {
  selectIsKitFull,
  selectLastSave,
  selectLastSavedId,
  selectRuleEntries,
  selectRulesReadFailure,
} from 'store/rulesSlice';
import {refreshRules} from 'store/ruleThunks';
import {strings} from 'strings';
import {layout} from 'theme';
import {ProjectGrid} from './projectGrid';
import {RuleCard} from './ruleCard';
import {UnsupportedRuleCard} from './unsupportedRuleCard';
import {MAX_CONTENT_WIDTH, useColumnCount} from './useColumnCount';

const MIN_CARD_WIDTH = 340;
/** About one card beyond each edge of the viewport, which is half of FlashList's default. */
const DRAW_DISTANCE = 125;
/** Each cell has this padding, so that two neighbours leave one gap. */
const CELL_PADDING = layout.gap / 2;

/** Stays above the list, so that it is visible at any scroll position. */
function ListNotice() {
  const dispatch = useAppDispatch();
  const {paddingHorizontal} = useColumnStyle(MAX_CONTENT_WIDTH);
  const isReachable = useAppSelector(selectIsKitReachable);
  const failure = useAppSelector(selectRulesReadFailure);
  if (isReachable && !failure) {
    return null;
  }
  return (
    <View style={[styles.notice, {paddingHorizontal}]}>
      <ReconnectingBanner message={strings.rules.readOnly} />
      {isReachable && failure && (
        <Banner
          tone="warning"
          icon="alert-outline"
          action={{
            title: strings.common.retry,
            onPress: () => dispatch(refreshRules()),
          }}>
          {strings.rules.describeStaleList(strings.describeFailure(failure))}
        </Banner>
      )}
    </View>
  );
}

function ListHeader() {
  const navigation = useNavigation();
  const ruleCount = useAppSelector(state => selectRuleEntries(state)?.length);
  const isFull = useAppSelector(selectIsKitFull);
  const isReachable = useAppSelector(selectIsKitReachable);
  if (!ruleCount) {
    return (
      <EmptyState
        icon="lightning-bolt"
        title={strings.rules.emptyTitle}
        message={strings.rules.empty}>
        <AppButton
          testID="rule-create-button"
          icon="plus"
          title={strings.rules.create}
          disabled={!isReachable}
          onPress={() => navigation.navigate('RuleEditor')}
        />
      </EmptyState>
    );
  }
  return (
    <View style={styles.header}>
      {isFull && (
        <Banner tone="info" icon="information-outline">
          {strings.rules.describeLimit(MAX_RULE_COUNT)}
        </Banner>
      )}
      <SectionLabel>
        {strings.rules.formatCount(ruleCount, MAX_RULE_COUNT)}
      </SectionLabel>
    </View>
  );
}

function ListFooter() {
  const canCreate = useAppSelector(
    state => selectIsKitReachable(state) && !selectIsKitFull(state),
  );
  return (
    canCreate && (
      <View style={styles.cell}>
        <ProjectGrid />
      </View>
    )
  );
}

function getEntryKey({id}: RuleEntry, index: number): string {
  return id === null ? `index-${index}` : `id-${id}`;
}

function renderEntry({item}: {item: RuleEntry}) {
  return (
    <View style={[styles.cell, styles.item]}>
      {item.rule ? (
        <RuleCard entry={item} rule={item.rule} />
      ) : (
        <UnsupportedRuleCard entry={item} />
      )}
    </View>
  );
}

export function RuleList({entries}: {entries: RuleEntry[]}) {
  const listRef = useRef<FlashListRef<RuleEntry>>(null);
  const columnCount = useColumnCount(MIN_CARD_WIDTH);
  const columnStyle = useColumnStyle(MAX_CONTENT_WIDTH);

  const lastSave = useAppSelector(selectLastSave);
  const savedId = useAppSelector(selectLastSavedId);
  const savedIndex = entries.findIndex(({rule}) => rule?.id === savedId);
  const handledSaveRef = useRef<typeof lastSave>(null);

  function scrollToSavedRule() {
    const list = listRef.current;
    const isPending = savedIndex >= 0 && handledSaveRef.current !== lastSave;
    // A covered screen can have no size until after it has regained focus.
    if (isPending && list && list.getWindowSize().height > 0) {
      handledSaveRef.current = lastSave;
      list.scrollToIndex({index: savedIndex, viewPosition: 0.5});
    }
  }
  useEffect(scrollToSavedRule, [lastSave, savedIndex]);

  return (
    <>
      <ListNotice />
      <FlashList
        ref={listRef}
        data={entries}
        numColumns={columnCount}
        drawDistance={DRAW_DISTANCE}
        keyExtractor={getEntryKey}
        renderItem={renderEntry}
        ListHeaderComponent={ListHeader}
        ListFooterComponent={ListFooter}
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={{
          paddingBottom: columnStyle.paddingBottom,
          paddingHorizontal: columnStyle.paddingHorizontal - CELL_PADDING,
        }}
        onCommitLayoutEffect={scrollToSavedRule}
      />
    </>
  );
}

const styles = StyleSheet.create({
  notice: {paddingTop: layout.gap, paddingBottom: CELL_PADDING},
  header: {gap: 4, padding: CELL_PADDING, paddingTop: layout.gap},
  cell: {padding: CELL_PADDING},
  item: {flexGrow: 1},
});
