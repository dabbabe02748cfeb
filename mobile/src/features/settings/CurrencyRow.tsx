import { useState } from 'react';
import { ListRow } from '../../../components/ui/ListRow';
import { OptionsSheet } from '../../../components/ui/OptionsSheet';
import { useErrorToast } from '../../../components/ui/ToastProvider';
import { useAccount, useUpdateAccount } from '../../auth/useAccount';
import { CURRENCY_NAMES } from './currencies';

const CURRENCY_OPTIONS = Object.entries(CURRENCY_NAMES).map(([code, name]) => ({
  value: code,
  label: `${name} (${code})`,
}));

export function CurrencyRow() {
  const account = useAccount();
  const { mutateAsync: updateAccount, isPending, variables } = useUpdateAccount();
  const showErrorToast = useErrorToast();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const displayedCurrency = (isPending && variables.currency) || account.currency;
  return (
    <>
      <ListRow
        icon="cash-outline"
        title="Currency"
        subtitle="For prices and cost per wear"
        value={displayedCurrency}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionsSheet
        title="Currency"
        options={CURRENCY_OPTIONS}
        selectedValues={[displayedCurrency]}
        onChange={([currency]) => updateAccount({ currency }).catch(showErrorToast)}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
