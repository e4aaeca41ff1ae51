export const FACTOR_GROUPS = [
  {
    id: 'baseline',
    title: 'Starting point',
    text: 'Frequent selling has usually cost money, so the meter leans toward Buy. The other factors move it from here.',
  },
  { id: 'trend', title: 'Trend', text: 'Which way the price has been heading.' },
  { id: 'momentum', title: 'Momentum', text: 'How far it has come in recent months.' },
  {
    id: 'reversal',
    title: 'Short-term swings',
    text: 'Sharp moves often partly reverse, so a recent rise can count against it.',
  },
  { id: 'volatility', title: 'Volatility', text: 'How much the price jumps around.' },
  { id: 'volume', title: 'Trading volume', text: 'How much changes hands, and on which days.' },
  {
    id: 'relative_strength',
    title: 'Against the market',
    text: 'The market is the S&P 500 for stocks and funds, and Bitcoin for coins.',
  },
  { id: 'market_state', title: 'The market itself', text: 'How the wider market is doing.' },
];
