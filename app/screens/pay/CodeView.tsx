import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { BarText } from '../../components/BarText';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { SwitchRow } from '../../components/SwitchRow';
import { themedStyles } from '../../contexts/themeContext';
import { useAccount } from '../../hooks/useAccount';
import { useWaitingActivations } from '../../hooks/useOffers';
import type { TillPayment } from '../../hooks/useTillPayment';
import { cardFor } from '../../utils/payChoice';
import { space } from '../../utils/theme';
import { ChoicePicker } from './ChoicePicker';
import { LoyaltyPanel } from './LoyaltyPanel';
import { TokenPanel } from './TokenPanel';

const TILL_TONES = { has_code: 'success', has_earlier_choice: 'saving', voided: 'neutral' } as const;
/** The code stays in view while the choices scroll, unless a small screen or large text would leave them too little room. */
const MOST_PINNED = 0.45;

export function CodeView({ payment }: { payment: TillPayment }): ReactElement {
  const { code, choice, means, till, loyaltyOnly } = payment;
  const { t } = useTranslation();
  const styles = useStyles();
  const number = useAccount()?.card?.number;
  const unsent = useWaitingActivations().count;
  const [codeHeight, setCodeHeight] = useState(0);
  const pinned = codeHeight <= useWindowDimensions().height * MOST_PINNED;
  const canPay = code.kind !== 'blocked' && code.kind !== 'offline';

  return (
    <Screen scroll={false}>
      <ScrollView tabIndex={0} stickyHeaderIndices={pinned ? [0] : []}>
        <View>
          <View style={styles.code}>
            <View testID="till-code" onLayout={event => setCodeHeight(event.nativeEvent.layout.height)}>
              <BarText>
                {code.kind === 'token' || code.kind === 'preparing' ? (
                  <TokenPanel {...code} choice={choice} means={means} onRenew={payment.showAgain} />
                ) : (
                  number && <LoyaltyPanel number={number} code={code} onShowAgain={payment.showAgain} />
                )}
              </BarText>
            </View>
            {till && <Banner style={styles.till} tone={TILL_TONES[till]} icon="point-of-sale" title={t(`pay.till.${till}`)} />}
          </View>
        </View>
        <View style={styles.choices}>
          {unsent > 0 && <Banner tone="saving" icon="cloud-upload" text={t('pay.code.unsent', { count: unsent })} />}
          {canPay && !loyaltyOnly && <ChoicePicker choice={choice} onChange={payment.setChoice} means={means} />}
          {canPay && (cardFor(means.cards) || code.kind === 'token' || loyaltyOnly) && (
            <Card>
              <SwitchRow
                title={t('pay.code.loyaltyOnly')}
                subtitle={t('pay.code.loyaltyOnlyHint')}
                value={loyaltyOnly}
                onChange={payment.setLoyaltyOnly}
              />
            </Card>
          )}
        </View>
      </ScrollView>
    </Screen>
  );
}

const useStyles = themedStyles(({ colors, shadow }) => ({
  // From edge to edge: the bars get the whole width, and no dark margin lies on a scanner's line.
  code: { backgroundColor: colors.surface, borderBottomWidth: StyleSheet.hairlineWidth, borderColor: colors.border, boxShadow: shadow },
  till: { borderRadius: 0, paddingHorizontal: space.md },
  choices: { gap: space.md, padding: space.md },
}));
