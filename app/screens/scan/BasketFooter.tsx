import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button, type ButtonSpec } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { themedStyles } from '../../contexts/themeContext';
import { useFormat } from '../../contexts/wordingContext';
import { itemCount, unsentCount, useBasket } from '../../hooks/useBasket';
import { useOnline } from '../../hooks/useOnline';
import { useOpenTab } from '../../hooks/useOpenTab';
import { radius, size, space } from '../../utils/theme';

interface Props {
  totalCents: number;
  discountCents: number;
  /** Undefined when there is no camera to go back to. */
  typing?: boolean;
  finishing: boolean;
  /** Finish found no connection. A notice above says what was not sent, and the loyalty card is the way out. */
  stranded: boolean;
  onToggleTyping(): void;
  onFinish(): void;
}

export function BasketFooter({ totalCents, discountCents, typing, finishing, stranded, onToggleTyping, onFinish }: Props): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  const styles = useStyles();
  const openTab = useOpenTab();
  const online = useOnline();
  const empty = useBasket(state => itemCount(state) === 0);
  const keptOnPhone = useBasket(({ trip, unsaved }) => !online && !unsaved && trip !== undefined && unsentCount(trip) > 0);
  const main: ButtonSpec = stranded
    ? { label: t('scan.notices.showCard'), onPress: () => openTab('Home') }
    : { label: t('scan.basket.finish'), tone: 'success', disabled: empty, busy: finishing, onPress: onFinish };

  return (
    <View style={styles.footer}>
      {keptOnPhone && !stranded && (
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
        <Button {...main} style={styles.main} />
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
  main: { flex: 1 },
}));
