import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useWording } from '../../components/totals/useWording';
import { useTheme } from '../../contexts/themeContext';
import type { OfferEntry } from '../../utils/offerEntries';
import { space } from '../../utils/theme';
import { OfferPicture } from './OfferPicture';
import { benefitText, datesText, limitsText } from './offerWording';

/** The picture, what the offer gives, its dates and its limits. */
export function OfferSummary({ offer, state, large = false }: Pick<OfferEntry, 'offer' | 'state'> & { large?: boolean }): ReactElement {
  const wording = useWording();
  const over = state === 'expired' || state === 'used';
  const terms = large ? 'small' : 'caption';
  // Beside the picture, very large text would have room for a word a line.
  const stacked = useTheme().largeText || large;
  return (
    <View style={[styles.summary, stacked && styles.stacked, large && styles.centred]}>
      <OfferPicture offer={offer} size={large ? 144 : 80} faded={over} />
      <View style={stacked ? styles.under : styles.beside}>
        <AppText variant={large ? 'display' : 'heading'} tone={over ? 'muted' : 'saving'} centered={large}>
          {benefitText(offer, wording)}
        </AppText>
        <AppText variant={large ? 'subheading' : 'body'} tone={over ? 'muted' : undefined} centered={large}>
          {offer.title}
        </AppText>
        <AppText variant={terms} tone="muted" centered={large}>
          {datesText(offer, state, wording)}
        </AppText>
        <AppText variant={terms} tone="muted" centered={large}>
          {limitsText(offer, wording)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm + space.xs },
  stacked: { flexDirection: 'column' },
  centred: { alignItems: 'center' },
  beside: { flex: 1, minWidth: 0, gap: 2 },
  under: { alignSelf: 'stretch', gap: space.xs },
});
