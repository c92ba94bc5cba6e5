import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';

import type { Currency, CurrencyCode } from '@/constants/currencies';

const CURRENCY_NAMES: Record<CurrencyCode, MessageDescriptor> = {
  USD: msg`US dollar`,
  EUR: msg`Euro`,
  GBP: msg`British pound`,
  AUD: msg`Australian dollar`,
  CAD: msg`Canadian dollar`,
  ARS: msg`Argentine peso`,
  BRL: msg`Brazilian real`,
  CLP: msg`Chilean peso`,
  CNY: msg`Chinese yuan`,
  COP: msg`Colombian peso`,
  CZK: msg`Czech koruna`,
  DKK: msg`Danish krone`,
  HKD: msg`Hong Kong dollar`,
  HUF: msg`Hungarian forint`,
  INR: msg`Indian rupee`,
  IDR: msg`Indonesian rupiah`,
  ILS: msg`Israeli shekel`,
  MOP: msg`Macau pataca`,
  MYR: msg`Malaysian ringgit`,
  MXN: msg`Mexican peso`,
  NZD: msg`New Zealand dollar`,
  NOK: msg`Norwegian krone`,
  PHP: msg`Philippine peso`,
  PLN: msg`Polish zloty`,
  RON: msg`Romanian leu`,
  RUB: msg`Russian rouble`,
  SAR: msg`Saudi riyal`,
  SGD: msg`Singapore dollar`,
  ZAR: msg`South African rand`,
  KRW: msg`South Korean won`,
  SEK: msg`Swedish krona`,
  CHF: msg`Swiss franc`,
  TWD: msg`Taiwan dollar`,
  THB: msg`Thai baht`,
  TRY: msg`Turkish lira`,
  AED: msg`UAE dirham`,
  VND: msg`Vietnamese dong`,
};

export function getCurrencyName({ code }: Currency): string {
  return t(CURRENCY_NAMES[code]);
}
