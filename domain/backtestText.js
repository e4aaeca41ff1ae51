// The backtest's disclosures. They are static and bundled, so they show without a server.

export const PUBLISHED_ILLUSTRATION = {
  title: 'Published illustration',
  claim: '$10,000 invested in 2010 could have grown to',
  amount: '$118,402.77',
  footnote:
    "A published figure. It is not this asset's result and does not come from the calculation " +
    'shown here.',
};

export const HYPOTHETICAL_RESULTS =
  'All results here are hypothetical, were prepared with hindsight and are before taxes. ' +
  'Past performance does not predict future results.';

export const BACKTEST_METHOD = [
  {
    icon: 'swap-horizontal',
    title: 'Following the meter',
    text:
      'We start with $10,000 in cash. After a day that closes on Buy, everything is invested at ' +
      'the next open. After Sell, everything is sold at the next open. Hold changes nothing.',
  },
  {
    icon: 'anchor',
    title: 'Buy and hold',
    text: 'The same $10,000 is invested at the first open and never sold.',
  },
  {
    icon: 'receipt-text-outline',
    title: 'Costs',
    text:
      'Each buy pays 0.1% over the price and each sale gets 0.1% under it. Our 0.05% fee comes ' +
      'off every month. Cash earns nothing. Taxes are left out, and selling often can raise them.',
  },
  {
    icon: 'eye-off-outline',
    title: 'No looking ahead',
    text:
      "A day's score uses only prices up to that day, with weights learned before that year " +
      'began. The meter itself was designed later, with hindsight.',
  },
  {
    icon: 'filter-outline',
    title: 'Only survivors',
    text:
      "Today's assets are the ones that survived. Those that failed are missing, which makes " +
      'past results look better than investors really did.',
  },
];
