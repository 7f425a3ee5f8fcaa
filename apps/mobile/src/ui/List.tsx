import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Divider } from './Card';
import { Column } from './Stack';
import { RADIUS, SPACING, useTheme } from './theme';
import { useContentPadding } from './useContentPadding';
import { useRefreshControl } from './useRefreshControl';

interface ListProps<Item> {
  items: readonly Item[];
  getKey(item: Item): string;
  renderRow(item: Item): ReactNode;
  /** Consecutive items with the same group key share one card. */
  getGroupKey?(item: Item): string;
  renderGroupHeader?(groupKey: string): ReactNode;
  header?: ReactNode;
  footer?: ReactElement;
  /** Shown in place of the rows when there are none: an EmptyState or a QueryState. */
  empty: ReactElement;
  onRefresh?(): Promise<unknown>;
  onEndReached?(): void;
}

/** A virtualised list whose rows are drawn as cards. It is the scrolling part of its screen. */
export function List<Item>(props: ListProps<Item>): ReactNode {
  const { items, getGroupKey = () => '', header } = props;
  const { colors } = useTheme();
  const padding = useContentPadding();
  const refreshControl = useRefreshControl(props.onRefresh);

  function renderItem({ item, index }: { item: Item; index: number }): ReactElement {
    const groupKey = getGroupKey(item);
    const isInGroup = (other?: Item): boolean =>
      other !== undefined && getGroupKey(other) === groupKey;
    const isFirst = !isInGroup(items[index - 1]);
    const isLast = !isInGroup(items[index + 1]);
    return (
      <View>
        {isFirst && props.renderGroupHeader?.(groupKey)}
        <View
          style={[
            { backgroundColor: colors.surface },
            isFirst && styles.first,
            isLast && styles.last,
          ]}
        >
          {!isFirst && <Divider />}
          {props.renderRow(item)}
        </View>
      </View>
    );
  }

  // Not FlashList: version 2 throws from a row's onLayout when a search has shortened the list.
  return (
    <FlatList
      data={items}
      keyExtractor={props.getKey}
      renderItem={renderItem}
      ListHeaderComponent={header ? <Column style={styles.header}>{header}</Column> : undefined}
      ListFooterComponent={props.footer}
      ListEmptyComponent={props.empty}
      onEndReached={props.onEndReached}
      refreshControl={refreshControl}
      contentContainerStyle={padding}
      windowSize={7}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: SPACING.s },
  first: { borderTopLeftRadius: RADIUS.l, borderTopRightRadius: RADIUS.l },
  last: {
    borderBottomLeftRadius: RADIUS.l,
    borderBottomRightRadius: RADIUS.l,
    marginBottom: SPACING.s,
  },
});
