import { useNavigation } from '@react-navigation/native';
import { describeInsight } from '../../../domain/insights.js';
import { Icon } from '../../components/Icon.js';
import { Column, Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { useBalanceFormat } from '../../hooks/useBalanceFormat.js';
import { openSubject } from '../../navigation/openSubject.js';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/metrics.js';
import { createThemedStyles } from '../../theme/theme.js';

const ICONS = {
  concentration: 'chart-donut',
  sell_rating: 'gauge-low',
  old_order: 'timer-sand',
  interest: 'piggy-bank-outline',
};

export function InsightCard({ insight }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatBalance } = useBalanceFormat();
  const isAboutSector = insight.kind === 'concentration' && !insight.symbol;

  const card = (
    <Row gap={10} style={styles.card}>
      <Icon name={ICONS[insight.kind]} size={18} color="accent" />
      <Column fill>
        <Text>{describeInsight(insight, formatBalance)}</Text>
      </Column>
      {!isAboutSector && <Icon name="chevron-right" size={18} color="accent" />}
    </Row>
  );
  if (isAboutSector) return card;
  return <Touchable onPress={() => openSubject(navigation, insight)}>{card}</Touchable>;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.card,
    backgroundColor: colors.accentTint,
  },
}));
