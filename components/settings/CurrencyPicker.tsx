import { t } from '@lingui/core/macro';
import { useState } from 'react';
import * as v from 'valibot';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Overlay } from '@/components/ui/Overlay';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { currencyCodeSchema } from '@/models/store/inputSchemas';
import { searchCurrencies } from '@/utils/homeCurrency';

import { getCurrencyName } from './currencyNames';

interface CurrencyPickerProps {
  onPick: (currencyCode: string) => void;
  onClose: () => void;
}

export function CurrencyPicker({ onPick, onClose }: CurrencyPickerProps) {
  const [query, setQuery] = useState('');
  const currencies = searchCurrencies(query, getCurrencyName);
  const parsedCode = v.safeParse(currencyCodeSchema, query.trim().toUpperCase());
  const typedCode = parsedCode.success ? parsedCode.output : undefined;
  return (
    <Overlay label={t`My currency`} onClose={onClose}>
      <Screen title={t`My currency`} onClose={onClose}>
        <SearchField label={t`Search currencies`} placeholder={t`Name or code`} value={query} onChangeText={setQuery} />
        {currencies.length > 0 ? (
          <ListCard>
            {currencies.map((currency) => (
              <ListRow
                key={currency.code}
                title={getCurrencyName(currency)}
                trailing={<AppText isMuted>{currency.code}</AppText>}
                onPress={() => onPick(currency.code)}
              />
            ))}
          </ListCard>
        ) : (
          <>
            <AppText
              isMuted
            >{t`That currency is not listed. To use it, type its three-letter code, such as ISK.`}</AppText>
            {typedCode && <Button label={t`Use ${typedCode}`} onPress={() => onPick(typedCode)} />}
          </>
        )}
      </Screen>
    </Overlay>
  );
}
