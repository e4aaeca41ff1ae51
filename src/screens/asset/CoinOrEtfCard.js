import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { formatAssetLabel, isToken } from '../../../domain/assets.js';
import { BITCOIN_SYMBOL, compareCoinWithFund } from '../../../domain/bitcoinComparison.js';
import { TextButton } from '../../components/Button.js';
import { ChipGroup } from '../../components/ChipGroup.js';
import { Card, Column, Divider, Row } from '../../components/Layout.js';
import { Section } from '../../components/Section.js';
import { Text } from '../../components/Text.js';
import { ROUTES } from '../../navigation/routes.js';
import { useGetAssetsQuery } from '../../store/api/marketApi.js';
import { useGetProgrammeQuery } from '../../store/api/protectionApi.js';

function ColumnPair({ variant, coin, fund }) {
  return (
    <Row gap={12} align="flex-start">
      <Column fill>
        <Text variant={variant}>{coin}</Text>
      </Column>
      <Column fill>
        <Text variant={variant}>{fund}</Text>
      </Column>
    </Row>
  );
}

export function CoinOrEtfCard({ asset }) {
  const navigation = useNavigation();
  const { data: assets = [] } = useGetAssetsQuery();
  const { data: programme } = useGetProgrammeQuery();
  const funds = assets.filter((candidate) => candidate.class === 'crypto_etf');
  const [fundSymbol, setFundSymbol] = useState(asset.symbol);
  const fund = funds.find(({ symbol }) => symbol === fundSymbol) ?? funds[0];
  if (!fund) return null;

  const alternative = isToken(asset)
    ? { symbol: fund.symbol, label: `See ${formatAssetLabel(fund)}` }
    : { symbol: BITCOIN_SYMBOL, label: 'See Bitcoin, the coin' };

  return (
    <Card>
      <Section title="Coin or ETF?">
        <Text color="secondary">
          Both follow the price of Bitcoin. Our account fee applies to both.
        </Text>
        {isToken(asset) && (
          <ChipGroup
            label="Bitcoin ETF to compare"
            layout="scroll"
            options={funds.map((option) => ({
              value: option.symbol,
              label: formatAssetLabel(option),
            }))}
            value={fund.symbol}
            onChange={setFundSymbol}
          />
        )}
        <ColumnPair variant="strong" coin="Bitcoin (Coin)" fund={formatAssetLabel(fund)} />
        {compareCoinWithFund(fund, programme).map((row) => (
          <Column
            key={row.topic}
            gap={4}
            accessible
            role="group"
            aria-label={`${row.topic}. Coin: ${row.coin}. ETF: ${row.fund}`}
          >
            <Divider />
            <Text variant="caption" color="secondary">
              {row.topic}
            </Text>
            <ColumnPair variant="label" coin={row.coin} fund={row.fund} />
          </Column>
        ))}
        <TextButton
          label={alternative.label}
          onPress={() => navigation.push(ROUTES.asset, { symbol: alternative.symbol })}
        />
      </Section>
    </Card>
  );
}
