import { useNavigation } from '@react-navigation/native';
import { memo, useLayoutEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog';
import { IconButton } from '../../components/IconButton';
import { useTheme } from '../../contexts/themeContext';
import { itemCount, useSelfScan } from '../../hooks/useBasket';

/** The header's way out of a basket, which is also how to change store. It asks first, unless there is nothing to lose. */
export const DiscardAction = memo(function DiscardAction(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { leave, store } = useSelfScan();
  const [asking, setAsking] = useState(false);

  useLayoutEffect(() => {
    const onPress = (): void => (itemCount(store.getState()) > 0 ? setAsking(true) : leave());
    navigation.setOptions({
      headerRight: () => (
        <IconButton icon="remove-shopping-cart" label={t('scan.basket.discard')} color={colors.onHeader} onPress={onPress} />
      ),
    });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, t, colors, leave, store]);

  return (
    <Dialog
      visible={asking}
      title={t('scan.basket.discardTitle')}
      text={t('scan.basket.discardText')}
      actions={[
        { label: t('scan.basket.keep'), onPress: () => setAsking(false) },
        { label: t('scan.basket.discard'), tone: 'danger', onPress: leave },
      ]}
      onClose={() => setAsking(false)}
    />
  );
});
