export const ADVANCED_LESSONS = [
  {
    slug: 'traditional-or-roth',
    title: 'Traditional or Roth IRA?',
    summary: 'Pay the tax now or later, and the limits that apply to both.',
    slides: [
      {
        heading: 'The difference is when you pay tax',
        rows: [
          ['Traditional IRA', 'When you withdraw'],
          ['Roth IRA', 'Before you pay in'],
        ],
        caption: 'In both, gains are not taxed while the money stays in the account.',
      },
      {
        heading: '$1,000 of pay, which then triples',
        rows: [
          ['Traditional: 20% tax later', '$2,400'],
          ['Roth: 20% tax now', '$2,400'],
        ],
        caption: 'At the same tax rate, with a deductible contribution, the two come out even.',
      },
      {
        heading: 'So compare your tax rates',
        rows: [
          ['Lower in retirement', 'Favors Traditional'],
          ['Higher in retirement', 'Favors Roth'],
        ],
        caption: 'A high income can limit Roth contributions, and the Traditional deduction.',
      },
      {
        heading: 'One limit spans all your IRAs',
        rows: [
          ['2026, under 50', '$7,500'],
          ['2026, 50 or older', '$8,600'],
        ],
        caption:
          'That includes IRAs at other firms, and you generally need earned income to match.',
      },
      {
        heading: 'Taking money out before 59½',
        rows: [
          ['Income tax', 'May apply'],
          ['Extra 10% tax', 'May apply'],
        ],
        caption: 'Your own Roth contributions come out tax-free. Ask a tax adviser about the rest.',
      },
    ],
  },
  {
    slug: 'rebalancing',
    title: 'Rebalancing a portfolio',
    summary: 'How winners quietly raise your risk, and two ways to get back to your plan.',
    slides: [
      {
        heading: 'Start with a mix you chose',
        rows: [
          ['Stocks', '$6,000 (60%)'],
          ['Cash', '$4,000 (40%)'],
        ],
        caption: 'Your mix sets how hard a bad year can hit you.',
      },
      {
        heading: 'Then stocks rise by half',
        rows: [
          ['Stocks', '$9,000 (69%)'],
          ['Cash', '$4,000 (31%)'],
        ],
        caption: 'You made no decision, yet you now carry more risk than you planned.',
      },
      {
        heading: 'One fix: sell some',
        rows: [
          ['Stocks now', '$9,000'],
          ['60% of $13,000', '$7,800'],
          ['Sell', '$1,200'],
        ],
        caption:
          'In a personal account, selling at a gain can mean tax. Inside an IRA it does not.',
      },
      {
        heading: 'Another: add to what lagged',
        rows: [
          ['Stocks', '$9,000 (60%)'],
          ['Cash, after adding $2,000', '$6,000 (40%)'],
        ],
        caption: 'New deposits can restore the mix with nothing sold.',
      },
      {
        heading: 'Pick a rule ahead of time',
        rows: [
          ['By the calendar', 'Once a year'],
          ['By drift', '5 points off target'],
        ],
        caption: 'Rebalancing controls risk. It does not promise a higher return.',
      },
    ],
  },
  {
    slug: 'bitcoin-coin-or-etf',
    title: 'Bitcoin: the coin or an ETF?',
    summary: 'Two ways to follow one price, with different hours and costs.',
    slides: [
      {
        heading: 'Two ways to follow one price',
        rows: [
          ['The coin', 'You hold bitcoin'],
          ['A Bitcoin ETF', 'You hold fund shares'],
        ],
        caption: 'One ETF even uses the ticker BTC, so look for the Coin or ETF tag.',
      },
      {
        heading: 'They keep different hours',
        rows: [
          ['The coin', 'All hours, every day'],
          ['A Bitcoin ETF', 'Stock market hours'],
        ],
        caption: 'If bitcoin drops on Saturday, an ETF holder cannot sell until the market opens.',
      },
      {
        heading: 'A fund charges its own fee',
        rows: [
          ['$1,000 in the coin', 'No fund fee'],
          ['$1,000 in a 0.25% ETF', '$2.50 a year'],
          ['$1,000 in a 1.50% ETF', '$15.00 a year'],
        ],
        caption: "Truepenny's account fee of 0.05% a month applies to all of them.",
      },
      {
        heading: 'Neither is FDIC insured',
        rows: [
          ['A bank deposit', 'No'],
          ['Can lose value', 'Yes'],
        ],
        caption: 'Bitcoin has lost more than 70% of its value several times.',
      },
      {
        heading: 'If bitcoin falls 70%',
        rows: [
          ['5% of your money in it', 'You lose 3.5%'],
          ['50% of your money in it', 'You lose 35%'],
        ],
        caption: 'How much you hold matters far more than which form you choose.',
      },
    ],
  },
  {
    slug: 'meter-and-backtests',
    title: 'Reading the meter and a backtest',
    summary: 'What the score means, and the questions to ask of any past result.',
    slides: [
      {
        heading: 'The meter runs from −100 to +100',
        rows: [
          ['+30 or more', 'Buy'],
          ['In between', 'Hold'],
          ['−30 or less', 'Sell'],
        ],
        caption: 'It scores patterns in past prices and volume. It is not financial advice.',
      },
      {
        heading: 'A backtest replays the past',
        rows: [
          ['After a Buy', 'Buy at the next open'],
          ['After a Sell', 'Sell at the next open'],
        ],
        caption: 'No real money was invested. The result is hypothetical, and before taxes.',
      },
      {
        heading: 'Ask: compared with what?',
        rows: [
          ['Say a strategy made', '+150%'],
          ['And simply holding made', '+200%'],
        ],
        caption: 'A big gain can still lose to doing nothing. Our card shows both.',
      },
      {
        heading: 'Ask: how bad did it get?',
        rows: [
          ['From a peak of', '$20,000'],
          ['Down to', '$12,000'],
          ['Worst fall', '−40%'],
        ],
        caption: 'You only get the ending value if you would have stayed in through that.',
      },
      {
        heading: 'Ask: who is missing?',
        rows: [
          ['Companies that survived', 'Tested'],
          ['Companies that failed', 'Left out'],
        ],
        caption:
          'Testing only survivors flatters results. Past performance does not predict the future.',
      },
    ],
  },
];
