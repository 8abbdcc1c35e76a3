import currencyCodes from 'currency-codes';

const DECIMALS = new Map(currencyCodes.data.map(({ code, digits }) => [code, digits]));

export const CURRENCIES = currencyCodes.data.map(({ code, currency, countries }) => ({
  code,
  name: currency,
  countries,
}));
export const isCurrency = (code) => DECIMALS.has(code);
export const currencyDecimals = (code) => DECIMALS.get(code);
