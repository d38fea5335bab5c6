import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useCallback, useEffect, useRef, useState, type ReactElement} from 'react';
import {StyleSheet, type ScrollViewProps} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';

import {findLine} from '../../../domain/draftLines';
import type {LocalLine, LocalQuotation} from '../../../domain/quotation';
import {useEditDraft} from '../../../features/cart/useEditDraft';
import {useRemoveLines} from '../../../features/cart/useRemoveLines';
import type {StepperRegistry} from '../useStepperRegistry';
import {CartLine} from './CartLine';
import {LineSheet} from './LineSheet';

/** Keeps the price break hint below a focused quantity visible above the keyboard. */
const KEYBOARD_OFFSET = 56;

type Props = StepperRegistry & {
  draft: LocalQuotation;
  header: ReactElement;
  footer: ReactElement;
};

function LineScrollView(props: ScrollViewProps) {
  return <KeyboardAwareScrollView bottomOffset={KEYBOARD_OFFSET} {...props} />;
}

function getLineKey(line: LocalLine): string {
  return line.skuId;
}

export function CartLineList({draft, header, footer, registerStepper, commitQuantities}: Props) {
  const {currency} = draft;
  const lineCount = draft.lines.length;
  const editDraft = useEditDraft(draft.id);
  const removeLines = useRemoveLines(draft.id);
  const listRef = useRef<FlashListRef<LocalLine>>(null);
  const previousLinesRef = useRef(draft.lines);
  const [openSkuId, setOpenSkuId] = useState<string | null>(null);
  const openLine = openSkuId === null ? undefined : findLine(draft, openSkuId);

  // A scan appends its line, which would otherwise be below the visible part of a long cart.
  useEffect(() => {
    const lastSkuId = draft.lines.at(-1)?.skuId;
    if (!previousLinesRef.current.some(line => line.skuId === lastSkuId)) {
      listRef.current?.scrollToEnd({animated: true});
    }
    previousLinesRef.current = draft.lines;
  }, [draft.lines]);

  const renderLine = useCallback(
    ({item, index}: {item: LocalLine; index: number}) => (
      <CartLine
        line={item}
        currency={currency}
        isFirst={index === 0}
        isLast={index === lineCount - 1}
        editDraft={editDraft}
        registerStepper={registerStepper}
        onOpen={setOpenSkuId}
        onRemove={removeLines}
      />
    ),
    [currency, editDraft, lineCount, registerStepper, removeLines],
  );

  return (
    <>
      <FlashList
        ref={listRef}
        data={draft.lines}
        keyExtractor={getLineKey}
        renderItem={renderLine}
        renderScrollComponent={LineScrollView}
        maintainVisibleContentPosition={{disabled: true}}
        keyboardShouldPersistTaps="handled"
        // keyboardDismissMode would also blur the hidden field that receives scans.
        onScrollBeginDrag={commitQuantities}
        contentContainerStyle={styles.content}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
      />
      {openLine && (
        <LineSheet
          line={openLine}
          currency={currency}
          editDraft={editDraft}
          onRemove={() => {
            setOpenSkuId(null);
            removeLines([openLine.skuId]);
          }}
          onClose={() => setOpenSkuId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({content: {paddingHorizontal: 16}});
