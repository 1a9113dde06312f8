import type { OfferOutcome, Totals, TotalsLine } from '@loyalty/core/api/totals';
import type { ScannedLine } from '@loyalty/core/basket/lines';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useCallback, useEffect, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { useBasket, useSelfScan } from '../../hooks/useBasket';
import { BasketRow } from './BasketRow';

interface Row {
  line: TotalsLine;
  scanned?: ScannedLine;
}

// FlashList would otherwise hold the old first row in place, and hide the new one above it.
const NO_ANCHOR = { disabled: true };
const keyOf = (row: Row): string => row.line.id;
const outcomesOn = (line: TotalsLine, outcomes: OfferOutcome[]): OfferOutcome[] => outcomes.filter(each => each.eans.includes(line.ean));

const UnpricedRows = memo(function UnpricedRows(): ReactElement[] | undefined {
  const { t } = useTranslation();
  const { dropUnpriced } = useSelfScan();
  const unpriced = useBasket(({ trip }) => (trip?.unpriced.length ? trip.unpriced : undefined));
  return unpriced
    ?.map(({ opId, code }) => (
      <ListRow
        key={opId}
        title={code}
        subtitle={t('scan.basket.unpriced')}
        trailing={
          <IconButton
            variant="soft"
            icon="delete-outline"
            label={t('scan.basket.remove', { label: code })}
            onPress={() => dropUnpriced(opId)}
          />
        }
      />
    ))
    .reverse();
});

function NoLines(): ReactElement | null {
  const { t } = useTranslation();
  const waiting = useBasket(state => Boolean(state.trip?.unpriced.length));
  return waiting ? null : <EmptyState icon="shopping-basket" title={t('scan.basket.empty')} hint={t('scan.basket.emptyHint')} />;
}

/** The latest scan is on top, right under the camera. Changing a quantity moves nothing. */
export function BasketList({ totals, onEdit }: { totals: Totals; onEdit(lineId: string): void }): ReactElement {
  const list = useRef<FlashListRef<Row>>(null);
  const lines = useBasket(state => state.lines);
  const scanOrder = useBasket(state => state.scanOrder);

  const rows = useMemo(() => {
    const scanned = new Map(lines.map(line => [line.id, line]));
    const places = new Map(scanOrder.map((id, place) => [id, place]));
    const placeOf = (row: Row): number => places.get(row.line.id) ?? -1;
    return totals.lines
      .map((line): Row => ({ line, scanned: scanned.get(line.id) }))
      .reverse()
      .sort((a, b) => placeOf(b) - placeOf(a));
  }, [totals, lines, scanOrder]);

  useEffect(() => {
    if (list.current?.getAbsoluteLastScrollOffset()) list.current.scrollToOffset({ offset: 0, animated: false });
  }, [scanOrder]);

  const renderRow = useCallback(
    ({ item: { line, scanned } }: { item: Row }) => (
      <BasketRow
        line={line}
        outcomes={outcomesOn(line, totals.offers)}
        isLabel={Boolean(scanned?.labelCode)}
        minAge={scanned?.minAge}
        onEdit={onEdit}
      />
    ),
    [totals, onEdit]
  );

  return (
    <FlashList
      ref={list}
      data={rows}
      renderItem={renderRow}
      keyExtractor={keyOf}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_ANCHOR}
      ListHeaderComponent={UnpricedRows}
      ListEmptyComponent={NoLines}
    />
  );
}
