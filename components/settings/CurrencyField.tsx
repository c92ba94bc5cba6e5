import { t } from '@lingui/core/macro';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { useInputBoxStyle } from '@/hooks/useInputBoxStyle';
import { findCurrency } from '@/utils/homeCurrency';

import { getCurrencyName } from './currencyNames';
import { CurrencyPicker } from './CurrencyPicker';

interface CurrencyFieldProps {
  /** Empty until one is chosen. */
  currencyCode: string;
  error?: string;
  onChange: (currencyCode: string) => void;
}

export function CurrencyField({ currencyCode, error, onChange }: CurrencyFieldProps) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const boxStyle = useInputBoxStyle(Boolean(error));
  const currency = findCurrency(currencyCode);
  const currencyName = currency ? getCurrencyName(currency) : currencyCode || t`Choose a currency`;

  function pickCurrency(pickedCode: string) {
    setIsPickerOpen(false);
    onChange(pickedCode);
  }

  return (
    <Field label={t`My currency`} error={error}>
      <Touchable aria-label={t`My currency: ${currencyName}`} onPress={() => setIsPickerOpen(true)} style={boxStyle}>
        <Column isFlexible>
          <AppText isMuted={currencyCode === ''}>{currencyName}</AppText>
        </Column>
        <Icon glyph={ChevronDown} />
      </Touchable>
      {isPickerOpen && <CurrencyPicker onPick={pickCurrency} onClose={() => setIsPickerOpen(false)} />}
    </Field>
  );
}
