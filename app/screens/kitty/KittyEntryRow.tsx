import type { KittyEntry } from '@loyalty/core/api/kitty';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useFormat } from '../../contexts/wordingContext';

const LOOKS = {
  till_credit: { icon: 'storefront', tone: 'success' },
  cashback: { icon: 'shopping-bag', tone: 'saving' },
  spend: { icon: 'point-of-sale', tone: 'primary' },
  reversal: { icon: 'undo', tone: 'neutral' },
} as const;

export function KittyEntryRow({ entry: { type, label, status, amountCents, createdAt } }: { entry: KittyEntry }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const amount = (
    <View style={styles.amount}>
      <AppText
        variant="strong"
        tone={status !== 'confirmed' ? 'muted' : amountCents > 0 ? 'success' : undefined}
        style={status === 'cancelled' && styles.struck}
      >
        {(amountCents > 0 ? '+' : '') + format.money(amountCents)}
      </AppText>
      {status !== 'confirmed' && (
        <AppText variant="caption" tone="muted">
          {t(`kitty.status.${status}`)}
        </AppText>
      )}
    </View>
  );
  const when = format.instant(createdAt);
  return (
    <Card flush>
      <ListRow
        {...LOOKS[type]}
        last
        title={label || t('kitty.opening')}
        subtitle={label ? `${t(`kitty.type.${type}`)}\n${when}` : when}
        trailing={amount}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ amount: { alignItems: 'flex-end' }, struck: { textDecorationLine: 'line-through' } });
