import type { Store } from '@loyalty/core/api/stores';
import { WEEKDAYS } from '@loyalty/core/openingHours';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { spanWords } from '../../components/stores/storeWords';
import { useStoreWeekday } from '../../hooks/useStores';
import { space } from '../../utils/theme';

export function WeekHoursTable({ store }: { store: Store }): ReactElement {
  const { t } = useTranslation();
  const today = useStoreWeekday(store);

  return (
    <Card>
      {WEEKDAYS.map(day => {
        const variant = day === today ? 'strong' : 'body';
        const spans = store.hours[day] ?? [];
        return (
          <View key={day} accessible style={styles.row}>
            <AppText variant={variant} style={styles.day}>
              {t(`stores.days.${day}`)}
            </AppText>
            <AppText variant={variant} tone={spans.length > 0 ? undefined : 'muted'} style={styles.spans}>
              {spans.map(spanWords).join('\n') || t('stores.hours.closed')}
            </AppText>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  day: { textTransform: 'capitalize' },
  spans: { flexGrow: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
