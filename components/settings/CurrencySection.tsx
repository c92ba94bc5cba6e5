import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import * as v from 'valibot';

import { describeInputError } from '@/components/trips/inputErrorText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { Section } from '@/components/ui/Section';
import { TextField } from '@/components/ui/TextField';
import { useSettings } from '@/hooks/useSettings';
import { useShowToast } from '@/hooks/useShowToast';
import { currencyInputSchema, typedRateSchema } from '@/models/store/inputSchemas';

import { CurrencyField } from './CurrencyField';
import { RatePreview } from './RatePreview';

export function CurrencySection() {
  const { settings, updateSettings } = useSettings();
  const showToast = useShowToast();
  const [isAddingCurrency, setIsAddingCurrency] = useState(false);
  const isFormOpen = isAddingCurrency || settings.homeCurrency !== null;

  const { control, handleSubmit, setValue } = useForm({
    resolver: valibotResolver(currencyInputSchema),
    defaultValues: { homeCurrency: '', rateToYen: '' },
    // Follows an import or another tab. Choosing "Yen only" leaves the fields filled in.
    values: settings.homeCurrency
      ? { homeCurrency: settings.homeCurrency, rateToYen: String(settings.rateToYen ?? '') }
      : undefined,
  });
  const currency = useController({ control, name: 'homeCurrency' });
  const rate = useController({ control, name: 'rateToYen' });
  const currencyCode = currency.field.value;
  const parsedRate = v.safeParse(typedRateSchema, rate.field.value);
  const rateToYen = parsedRate.success ? parsedRate.output : undefined;
  const isSaved = currencyCode === settings.homeCurrency && rateToYen === settings.rateToYen;

  function changeDisplay(showsHomeCurrency: boolean) {
    setIsAddingCurrency(showsHomeCurrency);
    if (!showsHomeCurrency) updateSettings({ homeCurrency: null, rateToYen: null });
  }

  function changeCurrency(pickedCode: string) {
    // A rate that was typed for another currency would convert wrongly.
    if (currencyCode !== '' && pickedCode !== currencyCode) setValue('rateToYen', '');
    currency.field.onChange(pickedCode);
  }

  const saveCurrency = handleSubmit((values) => {
    updateSettings(values);
    Keyboard.dismiss();
    showToast('Currency saved');
  });

  return (
    <Section title="Currency">
      <Card>
        <ChoiceField
          label="Show totals in"
          options={[false, true]}
          getLabel={(showsHomeCurrency) => (showsHomeCurrency ? 'Yen and my currency' : 'Yen only')}
          value={isFormOpen}
          onChange={changeDisplay}
        />
        {isFormOpen && (
          <>
            <CurrencyField
              currencyCode={currencyCode}
              error={describeInputError(currency.fieldState.error)}
              onChange={changeCurrency}
            />
            <TextField
              label={`Yen for 1 ${currencyCode || 'unit of your currency'}`}
              hint="Use your bank’s or card’s rate. You always pay in yen."
              error={describeInputError(rate.fieldState.error)}
              inputMode="decimal"
              enterKeyHint="done"
              value={rate.field.value}
              onChangeText={rate.field.onChange}
              onSubmitEditing={() => saveCurrency()}
            />
            {currencyCode !== '' && rateToYen !== undefined && (
              <RatePreview currencyCode={currencyCode} rateToYen={rateToYen} onChangeRateText={rate.field.onChange} />
            )}
            {!isSaved && <Button label="Save currency" onPress={() => saveCurrency()} />}
          </>
        )}
      </Card>
    </Section>
  );
}
