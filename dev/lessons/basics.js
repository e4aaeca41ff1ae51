export const BASICS_LESSONS = [
  {
    slug: 'what-you-own',
    title: 'Stocks, ETFs and index funds',
    summary: 'What you own when you invest, and why one fund can be safer than one company.',
    slides: [
      {
        heading: 'A stock is a piece of a company',
        rows: [
          ['Shares that exist', '1,000,000'],
          ['Shares you own', '10'],
          ['Your part', '0.001%'],
        ],
        caption: 'Own a share and you own part of the business, and part of its future profits.',
      },
      {
        heading: 'Two ways to make money',
        rows: [
          ['Price goes from $100 to $106', '+$6'],
          ['Dividend paid to you', '+$2'],
          ['Your return', '+8%'],
        ],
        caption: 'Neither is promised. Prices fall too, and a company can cut its dividend.',
      },
      {
        heading: 'An ETF is a basket',
        rows: [
          ['1 share of a stock', '1 company'],
          ['1 share of a broad ETF', 'Hundreds'],
        ],
        caption: 'An exchange-traded fund holds many investments, and you buy it like a stock.',
      },
      {
        heading: 'If one company fails',
        rows: [
          ['$1,000 in that one stock', '−$1,000'],
          ['$1,000 split over 100 stocks', '−$10'],
        ],
        caption:
          "Spreading out softens one company's trouble. It can't stop a whole market falling.",
      },
      {
        heading: 'An index fund follows a list',
        rows: [
          ['The S&P 500', 'About 500 firms'],
          ['A 0.03% fund fee on $1,000', '$0.30 a year'],
        ],
        caption: 'Nobody is paid to pick winners, so index funds tend to cost very little.',
      },
      {
        heading: 'You can buy part of a share',
        rows: [
          ['Share price', '$500'],
          ['You invest', '$5'],
          ['You own', '0.01 shares'],
        ],
        caption: 'A fraction rises and falls by the same percentage as a whole share.',
      },
    ],
  },
  {
    slug: 'market-and-limit-orders',
    title: 'Market and limit orders',
    summary: 'Follow one limit order from start to finish, and see where each dollar goes.',
    slides: [
      {
        heading: 'Two ways to place an order',
        rows: [
          ['Market order', 'You pick the time'],
          ['Limit order', 'You pick the price'],
        ],
        caption: 'Every order is a trade-off between getting it now and getting your price.',
      },
      {
        heading: 'A market order buys now',
        rows: [
          ['Last price', '$30.42'],
          ['You might pay', '$30.45'],
        ],
        caption: 'You get the going price, which can move a little before your order arrives.',
      },
      {
        heading: 'Stocks keep market hours',
        rows: [
          ['Stocks and ETFs', '9:30 AM to 4 PM ET'],
          ['Crypto tokens', 'All hours'],
        ],
        caption: 'While the market is closed, you can place a limit order to wait for the open.',
      },
      {
        heading: 'A limit order names your price',
        rows: [
          ['Buy with a $30 limit', '$30 or less'],
          ['Sell with a $30 limit', '$30 or more'],
        ],
        caption: 'If the price never reaches your limit, the order never fills.',
      },
      {
        heading: 'Buy 2 shares, limit $30',
        rows: [
          ['Your cash', '$100'],
          ['Held: 2 × $30', '−$60'],
          ['Available', '$40'],
        ],
        caption: "We hold the most the order can cost, so the same dollar can't be spent twice.",
      },
      {
        heading: 'Held cash is still yours',
        rows: [
          ['Earns interest', 'Yes'],
          ['Can be spent or withdrawn', 'Not while held'],
        ],
        caption: 'Nothing is charged until shares are actually bought.',
      },
      {
        heading: '1 share fills at $29',
        rows: [
          ['Paid for 1 share', '$29'],
          ['Still held for the other', '$30'],
          ['Available', '$41'],
        ],
        caption: 'An order can fill in parts. The $1 you saved comes straight back.',
      },
      {
        heading: 'You cancel the rest',
        rows: [
          ['Available before', '$41'],
          ['Hold released', '+$30'],
          ['Available', '$71'],
        ],
        caption: 'You keep the share you bought. The hold ends once the cancel is confirmed.',
      },
      {
        heading: 'How long an order waits',
        rows: [
          ['For the day', 'Until the close'],
          ['Until you cancel', 'Up to 90 days'],
        ],
        caption: 'When an order expires, any cash it still holds is released.',
      },
      {
        heading: 'Which one should you use?',
        rows: [
          ['Getting it done matters most', 'Market'],
          ['The price matters most', 'Limit'],
        ],
        caption: 'Either way, the review screen shows your worst price before you confirm.',
      },
    ],
  },
  {
    slug: 'compounding',
    title: 'How money compounds',
    summary: 'Why time does most of the work, and what steady deposits do for you.',
    slides: [
      {
        heading: 'Growth earns its own growth',
        rows: [
          ['$1,000 at 7%, year 1', '+$70.00'],
          ['$1,070 at 7%, year 2', '+$74.90'],
        ],
        caption: "The second year pays more because the first year's gain is invested too.",
      },
      {
        heading: '$1,000 left alone at 7%',
        rows: [
          ['After 10 years', '$1,967'],
          ['After 20 years', '$3,870'],
          ['After 30 years', '$7,612'],
        ],
        caption: '7% is only an example, before fees and taxes. Real returns jump around.',
      },
      {
        heading: 'The rule of 72',
        rows: [
          ['At 4% a year', '18 years'],
          ['At 8% a year', '9 years'],
        ],
        caption: 'Divide 72 by the yearly return to see roughly how long money takes to double.',
      },
      {
        heading: '$500 a month for 30 years at 7%',
        rows: [
          ['You put in', '$180,000'],
          ['Growth', '$404,726'],
          ['Before fees and taxes', '$584,726'],
        ],
        caption: 'Given enough time, growth can outweigh everything you deposited.',
      },
      {
        heading: 'Steady deposits even out prices',
        rows: [
          ['$100 at $20 a share', '5 shares'],
          ['$100 at $10 a share', '10 shares'],
          ['Your average cost', '$13.33'],
        ],
        caption: "The same amount buys more when prices are low. It doesn't prevent losses.",
      },
    ],
  },
  {
    slug: 'risk-and-insurance',
    title: 'Risk, and what insurance covers',
    summary: 'What a fall really costs, and which money belongs in cash.',
    slides: [
      {
        heading: 'Investments can lose value',
        rows: [
          ['You invest', '$1,000'],
          ['The market falls 30%', '−$300'],
          ['You have', '$700'],
        ],
        caption: 'Falls this large have happened many times. Expect to live through some.',
      },
      {
        heading: 'The way back is steeper',
        rows: [
          ['After a 10% fall, you need', '+11%'],
          ['After a 30% fall', '+43%'],
          ['After a 50% fall', '+100%'],
        ],
        caption: 'A recovery starts from a smaller amount, and it can take years.',
      },
      {
        heading: 'When will you need the money?',
        rows: [
          ['Soon, or in an emergency', 'Keep it in cash'],
          ['Not for many years', 'It can take risk'],
        ],
        caption: 'A cash cushion means you are never forced to sell at a bad moment.',
      },
      {
        heading: 'What FDIC insurance covers',
        rows: [
          ['An insured bank fails', 'Covered'],
          ['Per depositor, bank and category', '$250,000'],
        ],
        caption:
          'Truepenny is not a bank, and conditions apply. See What is protected, under Account.',
      },
      {
        heading: 'What it never covers',
        rows: [
          ['Stocks and ETFs', 'Not FDIC insured'],
          ['Crypto', 'Not FDIC insured'],
        ],
        caption: 'These are not deposits and may lose value. No insurance repays a market loss.',
      },
    ],
  },
];
