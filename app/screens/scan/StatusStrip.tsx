import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { themedStyles, useTheme } from '../../contexts/themeContext';
import { itemCount, useBasket, useUnsentScans } from '../../hooks/useBasket';
import { useOnline } from '../../hooks/useOnline';
import { useStoreById } from '../../hooks/useStores';
import { space } from '../../utils/theme';

const StoreName = memo(function StoreName({ id, name }: { id: string; name?: string }): ReactElement {
  const styles = useStyles();
  const store = useStoreById(id).data;
  return (
    <AppText variant="label" numberOfLines={1} style={styles.store}>
      {store?.name ?? name}
    </AppText>
  );
});

function Unsent(): ReactElement {
  const { t } = useTranslation();
  const count = useUnsentScans();
  return <Badge label={count > 0 ? t('scan.strip.unsent', { count }) : t('scan.strip.offline')} />;
}

export const StatusStrip = memo(function StatusStrip(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const store = useBasket(state => state.trip?.store);
  const count = useBasket(itemCount);
  const online = useOnline();
  const { largeText } = useTheme();
  return (
    <View style={styles.strip}>
      {store && (online || !largeText) && <StoreName {...store} />}
      {!online && (
        <View>
          <Unsent />
        </View>
      )}
      <AppText variant="small" tone="muted">
        {t('scan.items', { count })}
      </AppText>
    </View>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  strip: {
    minHeight: 40,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    backgroundColor: colors.surface,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  store: { flex: 1, minWidth: 60 },
}));
