import { Image } from 'expo-image';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { useServices } from '../../contexts/servicesContext';
import { radius } from '../../utils/theme';

/** `uri` is a path on the server, which needs the shopper's sign-in, or the address of a file on the phone. */
export function CardPhoto({ uri, retailer }: { uri: string; retailer: string }): ReactElement {
  const { t } = useTranslation();
  const { api } = useServices();
  const [failedUri, setFailedUri] = useState<string>();
  // On web, expo-image fetches again whenever the source is a new object.
  const source = useMemo(() => (uri.startsWith('/') ? { uri: api.urlOf(uri), headers: api.authHeaders() } : { uri }), [api, uri]);

  if (failedUri === uri) {
    const retry = { label: t('common.tryAgain'), onPress: () => setFailedUri(undefined) };
    return <Banner tone="neutral" icon="hide-image" text={t('wallet.photo.unavailable')} actions={[retry]} />;
  }
  return (
    <Image
      source={source}
      accessible
      accessibilityLabel={t('wallet.photo.of', { retailer })}
      contentFit="contain"
      // A copy on disk would outlive signing out.
      cachePolicy="memory"
      style={styles.photo}
      onError={() => setFailedUri(uri)}
    />
  );
}

const styles = StyleSheet.create({ photo: { width: '100%', aspectRatio: 3 / 2, borderRadius: radius.md } });
