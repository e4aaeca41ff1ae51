// Regulatory wording. It is static and bundled, so it shows without a server.

export const FDIC_SHORT_FORM = {
  headline: 'Cash is FDIC insured up to $1,000,000 through partner banks.',
  conditions:
    "Truepenny is not a bank. Insurance covers only a bank's failure, and conditions apply. " +
    'Stocks, ETFs and crypto are not FDIC insured, are not deposits and may lose value.',
};

export const NOT_FDIC_INSURED = {
  crypto: 'Crypto is not FDIC insured, is not a deposit and may lose value.',
  crypto_etf: 'Bitcoin ETFs are not FDIC insured, are not deposits and may lose value.',
};

export const NOT_ADVICE = 'This is not financial advice.';
