import { valibotResolver } from '@hookform/resolvers/valibot';
import { t } from '@lingui/core/macro';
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
import { useConfirmSave } from '@/hooks/useConfirmSave';
import { useServices } from '@/hooks/useServices';
import { useSettings } from '@/hooks/useSettings';
import { currencyInputSchema, typedRateSchema } from '@/models/store/inputSchemas';
import { checkRate } from '@/utils/homeCurrency';
import { i18n } from '@/utils/i18n';
import { suggestCurrencyCode } from '@/utils/languages';

import { CurrencyField } from './CurrencyField';
import { RatePreview, RateQuestion } from './RatePreview';

export function CurrencySection() {
  const { settings, updateSettings } = useSettings();
  const { languages } = useServices();
  const confirmSave = useConfirmSave();
  const [isAddingCurrency, setIsAddingCurrency] = useState(false);
  const isFormOpen = settings.homeCurrency === null ? isAddingCurrency : settings.showsHomeCurrency;
  // A rate is questioned once it is submitted or stored, and not while it is being typed.
  const [submittedRate, setSubmittedRate] = useState(settings.rateToYen);

  const { control, handleSubmit, setValue } = useForm({
    resolver: valibotResolver(currencyInputSchema),
    defaultValues: { homeCurrency: '', rateToYen: '' },
    // Follows an import or another tab.
    values: settings.homeCurrency
      ? { homeCurrency: settings.homeCurrency, rateToYen: String(settings.rateToYen ?? '') }
      : undefined,
  });
  const currency = useController({ control, name: 'homeCurrency' });
  const rate = useController({ control, name: 'rateToYen' });
  const currencyCode = currency.field.value;
  const parsedRate = v.safeParse(typedRateSchema, rate.field.value);
  const rateToYen = parsedRate.success && currencyCode !== '' ? parsedRate.output : undefined;
  const isSaved = currencyCode === settings.homeCurrency && rateToYen === settings.rateToYen;
  const isQuestioned = rateToYen === submittedRate && checkRate(currencyCode, rateToYen).kind !== 'plausible';

  function changeDisplay(showsHomeCurrency: boolean) {
    setIsAddingCurrency(showsHomeCurrency);
    if (settings.homeCurrency !== null) updateSettings({ showsHomeCurrency });
    if (currencyCode === '') setValue('homeCurrency', suggestCurrencyCode(i18n.locale, languages.listTags()) ?? '');
  }

  function changeCurrency(pickedCode: string) {
    // A rate that was typed for another currency would convert wrongly.
    if (currencyCode !== '' && pickedCode !== currencyCode) setValue('rateToYen', '');
    currency.field.onChange(pickedCode);
  }

  function changeRate(newRateToYen: number) {
    rate.field.onChange(String(newRateToYen));
  }

  function saveRate(newRateToYen: number) {
    changeRate(newRateToYen);
    setSubmittedRate(null);
    updateSettings({ homeCurrency: currencyCode, rateToYen: newRateToYen, showsHomeCurrency: true });
    void confirmSave(t`Currency saved`);
  }

  const submitForm = handleSubmit((values) => {
    Keyboard.dismiss();
    if (checkRate(values.homeCurrency, values.rateToYen).kind === 'plausible') saveRate(values.rateToYen);
    else setSubmittedRate(values.rateToYen);
  });

  return (
    <Section title={t`Currency`}>
      <Card>
        <ChoiceField
          label={t`Show totals in`}
          options={[false, true]}
          getLabel={(showsHomeCurrency) => (showsHomeCurrency ? t`Yen and my currency` : t`Yen only`)}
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
              label={currencyCode ? t`Yen for 1 ${currencyCode}` : t`Yen for 1 unit of your currency`}
              hint={t`Use your bank’s or card’s rate. You always pay in yen.`}
              error={describeInputError(rate.fieldState.error)}
              inputMode="decimal"
              enterKeyHint="done"
              value={rate.field.value}
              onChangeText={rate.field.onChange}
              onSubmitEditing={() => submitForm()}
            />
            {isQuestioned && <RateQuestion currencyCode={currencyCode} rateToYen={rateToYen} onSave={saveRate} />}
            {!isQuestioned && rateToYen !== undefined && (
              <RatePreview currencyCode={currencyCode} rateToYen={rateToYen} onChangeRate={changeRate} />
            )}
            {!isQuestioned && !isSaved && <Button label={t`Save currency`} onPress={() => submitForm()} />}
          </>
        )}
      </Card>
    </Section>
  );
}
