import {FlashList} from '@shopify/flash-list';
import type {ComponentProps, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {RowGroupItem} from './RowGroup';
import {Sheet} from './Sheet';

const MAX_UNVIRTUALIZED_ROW_COUNT = 12;

type Props<Item> = Omit<ComponentProps<typeof Sheet>, 'children' | 'scrollable'> & {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
};

/** A sheet of grouped rows. A short list sets the sheet's height, and a long one is virtualized. */
export function ListSheet<Item>({items, getKey, renderRow, ...sheetProps}: Props<Item>) {
  const isShort = items.length <= MAX_UNVIRTUALIZED_ROW_COUNT;

  // The key also keeps a recycled row from inheriting the state of another item.
  function renderGroupItem(item: Item, index: number) {
    return (
      <RowGroupItem key={getKey(item)} isFirst={index === 0} isLast={index === items.length - 1}>
        {renderRow(item)}
      </RowGroupItem>
    );
  }

  return (
    <Sheet scrollable={isShort} {...sheetProps}>
      {isShort ? (
        <View>{items.map(renderGroupItem)}</View>
      ) : (
        <FlashList
          data={items}
          keyExtractor={getKey}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
          renderItem={({item, index}) => renderGroupItem(item, index)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({content: {paddingHorizontal: 16, paddingBottom: 16}});
