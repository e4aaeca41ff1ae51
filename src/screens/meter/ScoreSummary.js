import { StyleSheet } from 'react-native';
import { METER_LABELS } from '../../../domain/meter.js';
import { Column, Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { TONES } from '../../components/tones.js';
import { Gauge } from './Gauge.js';
import { LABEL_TONES, formatPoints } from './meterFormat.js';

export function ScoreSummary({ meterScore: { score, label }, action }) {
  return (
    <Row spread wrap>
      <Gauge score={score} />
      <Column align="flex-end" style={styles.figures}>
        <Text variant="caption" color="secondary" role="heading" aria-level={2}>
          AI meter, −100 to +100
        </Text>
        <Text variant="headline" color={TONES[LABEL_TONES[label]].color} numeric>
          {METER_LABELS[label]} {formatPoints(score)}
        </Text>
        {action}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ figures: { flexGrow: 1 } });
