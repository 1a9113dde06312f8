import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { themedStyles } from '../../contexts/themeContext';
import { useFormat } from '../../contexts/wordingContext';
import { itemCount, unsentCount, useBasket } from '../../hooks/useBasket';
import { useOnline } from '../../hooks/useOnline';
import { radius, size, space } from '../../utils/theme';

interface Props {
  totalCents: number;
  discountCents: number;
  /** Undefined when there is no camera to go back to. */
  typing?: boolean;
  finishing: boolean;
  /** A notice above says why Finish failed, and what was not sent. */
  blocked: boolean;
  onToggleTyping(): void;
  onFinish(): void;
}

export function BasketFooter({ totalCents, discountCents, typing, finishing, blocked, onToggleTyping, onFinish }: Props): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  const styles = useStyles();
  const online = useOnline();
  const empty = useBasket(state => itemCount(state) === 0);
  const keptOnPhone = useBasket(({ trip, unsaved }) => !online && !unsaved && trip !== undefined && unsentCount(trip) > 0);

  return (
    <View style={styles.footer}>
      {keptOnPhone && !blocked && (
        <AppText variant="caption" tone="muted">
          {t('common.offline.queued')}
        </AppText>
      )}
      <View style={styles.totals}>
        <View style={styles.words}>
          <AppText variant="subheading">{t('scan.basket.total')}</AppText>
          {discountCents > 0 && (
            <AppText variant="label" tone="saving" style={styles.saved}>
              {t('scan.basket.saved', { amount: money(discountCents) })}
            </AppText>
          )}
        </View>
        <AppText variant="title" tone="primary" testID="basket-total" style={styles.total}>
          {money(totalCents)}
        </AppText>
      </View>
      <View style={styles.actions}>
        {typing !== undefined && (
          <IconButton
            variant="soft"
            icon={typing ? 'photo-camera' : 'dialpad'}
            label={t(typing ? 'scan.entry.useCamera' : 'scan.entry.type')}
            onPress={onToggleTyping}
            style={styles.toggle}
          />
        )}
        <Button tone="success" label={t('scan.basket.finish')} disabled={empty} busy={finishing} onPress={onFinish} style={styles.finish} />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  footer: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    backgroundColor: colors.surface,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
  totals: { flexDirection: 'row', alignItems: 'baseline', columnGap: space.sm },
  words: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  saved: { maxWidth: '100%' },
  total: { fontVariant: ['tabular-nums'] },
  actions: { flexDirection: 'row', gap: space.sm },
  toggle: { width: 56, height: 'auto', minHeight: size.control, borderRadius: radius.md },
  finish: { flex: 1 },
}));
