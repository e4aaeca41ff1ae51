// Regulatory wording. It is static and bundled, so it shows without a server.

export const FDIC_SHORT_FORM = {
  headline: 'Cash is FDIC insured up to $1,000,000 through partner banks.',
  conditions:
    "Truepenny is not a bank. Insurance covers only a bank's failure, and conditions apply. " +
    'Stocks, ETFs and crypto are not FDIC insured, are not deposits and may lose value.',
};

/** What 12 CFR 328.102(b)(5) requires of a non-bank that mentions deposit insurance. */
export const FDIC_STATEMENTS = {
  notABank: {
    title: 'Truepenny is not a bank',
    text:
      'Truepenny is not an FDIC-insured bank. FDIC insurance covers only the failure of an ' +
      'insured bank. It does not cover the failure of Truepenny or its broker partner.',
  },
  passThrough: {
    title: 'Conditions apply',
    text:
      'Your cash is insured through the banks that hold it. This pass-through coverage depends ' +
      'on certain conditions being met, such as records that show the money is yours.',
  },
  limit: {
    title: '$250,000 at each bank',
    text:
      'The limit is $250,000 for each depositor, at each insured bank, in each ownership ' +
      'category. Other money that you keep at the same bank in that category counts toward it.',
  },
  investments: {
    title: 'Investments are not insured',
    text: 'Stocks, ETFs and crypto are not FDIC insured, are not deposits and may lose value.',
  },
};

export const PARTNER_BANKS = {
  title: 'Partner banks',
  text: 'Your cash may be held at any of these FDIC-insured banks.',
};

export const PROVIDER_INSURANCE = {
  title: "Truepenny's own insurance",
  text: 'Truepenny also has its own insurance, which is not FDIC insurance.',
};

/** Shown only while the broker partner is a member. */
export const SIPC_PROTECTION = {
  title: 'SIPC, for missing securities',
  text:
    'Our broker partner is a member of SIPC. If it fails, SIPC covers securities missing from ' +
    'your account up to $500,000. SIPC is not FDIC insurance, and it never covers market losses ' +
    'or crypto tokens.',
};

export const COIN_OR_FUND_PROTECTION = {
  withSipc: {
    coin: 'Not FDIC insured. Not covered by SIPC.',
    fund: 'Not FDIC insured. SIPC covers missing shares up to $500,000, never market losses.',
  },
  withoutSipc: {
    coin: 'Not FDIC insured. Not held as a security.',
    fund: 'Not FDIC insured. Held as a security, with no coverage for losses.',
  },
};

export const ROTH_INCOME_NOTICE = {
  title: 'Roth IRAs have income limits',
  text:
    'If your income is above the IRS limit for your filing status, you may be allowed to ' +
    "contribute less, or nothing. Truepenny doesn't check this, and contributing too much is " +
    'taxed. See IRS Publication 590-A or ask a tax adviser.',
};

export const PROJECTION_NOTE =
  'A projection is an estimate, not a promise. It is before inflation and taxes, and it assumes ' +
  'that you invest all your IRA cash. Real returns vary and can be negative.';

export const GENERAL_DISCLOSURES = {
  risk: {
    title: 'You can lose money',
    text:
      'The value of any investment can fall. Crypto tokens and Bitcoin ETFs are especially ' +
      'volatile, and a token can lose all of its value.',
  },
  meter: {
    title: 'The meter is not financial advice',
    text:
      'It is a statistical model of past prices and volume. It knows nothing about you or your ' +
      'goals, and it can be wrong.',
  },
  backtests: {
    title: 'Backtests are hypothetical',
    text:
      'They are prepared with hindsight, before taxes, on assets that still exist today. No real ' +
      'money was invested. Past performance does not predict future results.',
  },
  projections: { title: 'Retirement projections', text: PROJECTION_NOTE },
  taxes: {
    title: 'Taxes',
    text:
      "Truepenny doesn't give tax advice. Gains, dividends, interest and the match may be " +
      'taxable, and an early IRA withdrawal may carry an extra 10% tax.',
  },
};

export const NOT_FDIC_INSURED = {
  crypto: 'Crypto is not FDIC insured, is not a deposit and may lose value.',
  crypto_etf: 'Bitcoin ETFs are not FDIC insured, are not deposits and may lose value.',
};

export const NOT_ADVICE = 'This is not financial advice.';
