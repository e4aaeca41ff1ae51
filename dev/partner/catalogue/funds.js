// Each row is [symbol, name, starting price, listing date or null if before 2000, yearly fee in %].
export const ETFS_BY_SECTOR = {
  'Broad Market': [
    ['QQQ', 'Invesco QQQ Trust', '617.35', null, '0.18'],
    ['VTI', 'Vanguard Total Stock Market ETF', '337.92', '2001-05-31', '0.03'],
    ['IWM', 'iShares Russell 2000 ETF', '251.06', '2000-05-26', '0.19'],
    ['DIA', 'SPDR Dow Jones Industrial Average ETF', '484.71', null, '0.16'],
    ['SCHD', 'Schwab U.S. Dividend Equity ETF', '27.88', '2011-10-20', '0.06'],
  ],
  International: [
    ['EFA', 'iShares MSCI EAFE ETF', '96.43', '2001-08-27', '0.32'],
    ['EEM', 'iShares MSCI Emerging Markets ETF', '55.27', '2003-04-14', '0.72'],
  ],
  Bonds: [
    ['BND', 'Vanguard Total Bond Market ETF', '74.19', '2007-04-10', '0.03'],
    ['AGG', 'iShares Core U.S. Aggregate Bond ETF', '99.85', '2003-09-29', '0.03'],
    ['TLT', 'iShares 20+ Year Treasury Bond ETF', '88.02', '2002-07-30', '0.15'],
  ],
  Commodities: [['GLD', 'SPDR Gold Shares', '398.54', '2004-11-18', '0.4']],
  'Information Technology': [['XLK', 'Technology Select Sector SPDR ETF', '145.61', null, '0.08']],
  Financials: [['XLF', 'Financial Select Sector SPDR ETF', '54.38', null, '0.08']],
  'Health Care': [['XLV', 'Health Care Select Sector SPDR ETF', '154.97', null, '0.08']],
  Energy: [['XLE', 'Energy Select Sector SPDR ETF', '45.73', null, '0.08']],
  'Real Estate': [['VNQ', 'Vanguard Real Estate ETF', '90.26', '2004-09-29', '0.13']],
};

export const INDEX_FUNDS = [
  ['VOO', 'Vanguard S&P 500 ETF', '628.47', '2010-09-09', '0.03'],
  ['SPY', 'SPDR S&P 500 ETF Trust', '683.39', null, '0.0945'],
  ['IVV', 'iShares Core S&P 500 ETF', '686.52', '2000-05-19', '0.03'],
];

export const BITCOIN_ETFS = [
  ['IBIT', 'iShares Bitcoin Trust ETF', '52.41', '2024-01-11', '0.25'],
  ['FBTC', 'Fidelity Wise Origin Bitcoin Fund', '80.46', '2024-01-11', '0.25'],
  ['BTC', 'Grayscale Bitcoin Mini Trust ETF', '40.87', '2024-07-31', '0.15'],
  ['GBTC', 'Grayscale Bitcoin Trust ETF', '72.15', '2015-05-11', '1.5'],
  ['ARKB', 'ARK 21Shares Bitcoin ETF', '30.66', '2024-01-11', '0.21'],
  ['BITB', 'Bitwise Bitcoin ETF', '50.19', '2024-01-11', '0.2'],
  ['HODL', 'VanEck Bitcoin ETF', '26.12', '2024-01-11', '0.2'],
  ['BRRR', 'CoinShares Bitcoin ETF', '26.05', '2024-01-11', '0.25'],
  ['BTCO', 'Invesco Galaxy Bitcoin ETF', '92.03', '2024-01-11', '0.25'],
  ['EZBC', 'Franklin Bitcoin ETF', '53.40', '2024-01-11', '0.19'],
];
