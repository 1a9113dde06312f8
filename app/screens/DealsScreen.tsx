import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../components/AppText';
import { Chip } from '../components/Chip';
import { ChipRow } from '../components/ChipRow';
import { Field } from '../components/Field';
import { OfflineNote } from '../components/OfflineNote';
import { PagedList } from '../components/PagedList';
import { Screen } from '../components/Screen';
import { SearchField } from '../components/SearchField';
import { useMerchants, useShopAtMerchant } from '../hooks/useDeals';
import { useOnline } from '../hooks/useOnline';
import { knownName } from '../utils/knownName';
import { typedEuros } from '../utils/typedEuros';
import { MerchantRow } from './deals/MerchantRow';

export function DealsScreen(): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [category, setCategory] = useState<string>();
  const [amount, setAmount] = useState('');
  const merchants = useMerchants(text, category);
  const shop = useShopAtMerchant();
  const online = useOnline();

  const orderCents = typedEuros(amount);
  const categoryNames = t('deals.categoryNames', { returnObjects: true });
  const header = (
    <>
      <AppText variant="small" tone="muted">
        {t('deals.howItWorks')}
      </AppText>
      <SearchField label={t('deals.search')} value={text} onChangeText={setText} />
      <ChipRow>
        <Chip label={t('deals.all')} selected={category === undefined} onPress={() => setCategory(undefined)} />
        {merchants.data?.pages[0]?.categories.map(name => (
          <Chip key={name} label={knownName(categoryNames, name)} selected={name === category} onPress={() => setCategory(name)} />
        ))}
      </ChipRow>
      <Field
        label={t('deals.amount')}
        value={amount}
        onChangeText={setAmount}
        inputMode="decimal"
        maxLength={10}
        error={amount !== '' && orderCents === undefined ? t('deals.amountProblem') : undefined}
      />
      {merchants.items.length > 0 && <OfflineNote text={t('deals.offline')} />}
    </>
  );

  return (
    <Screen scroll={false}>
      <PagedList
        query={merchants}
        header={header}
        keyOf={merchant => merchant.id}
        renderItem={merchant => (
          <MerchantRow
            merchant={merchant}
            categoryName={knownName(categoryNames, merchant.category)}
            orderCents={orderCents}
            shop={{ onPress: () => shop.mutate(merchant.id), busy: shop.isPending && shop.variables === merchant.id, disabled: !online }}
          />
        )}
        empty={{ icon: 'shopping-bag', title: t('deals.emptyTitle'), hint: t('deals.emptyHint') }}
      />
    </Screen>
  );
}
