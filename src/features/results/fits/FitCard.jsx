import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { MutedText } from '../../../components/MutedText';
import { SPACING } from '../../../components/theme/tokens';
import { useServices } from '../../device/ServicesContext';
import { formatNumber } from '../../measure/numberFormat';
import { Equation } from './Equation';
import { formatEquation } from './formatEquation';
import { MODELS } from './models';

const R_SQUARED_FORMAT = { notation: 'fixed', decimals: 4 };

export function FitCard({ fit }) {
  const { clipboard, notices } = useServices();
  const equation = formatEquation(fit);
  const rSquaredText = fit.r2 === null ? 'undefined' : formatNumber(fit.r2, R_SQUARED_FORMAT);
  const statistics = [
    ...equation.coefficients,
    { name: 'R²', text: rSquaredText },
    { name: 'Points', text: String(fit.n) },
  ];

  async function copyEquation() {
    if ((await clipboard.copyText(equation.text)) !== 'copied') {
      notices.showNotice("The equation couldn't be copied");
    } else if (!clipboard.isConfirmedBySystem) {
      notices.showNotice('Equation copied');
    }
  }

  return (
    <Card style={styles.card}>
      <View style={styles.equationRow}>
        <Equation text={equation.text} />
        <IconButton icon="content-copy" label="Copy equation" onPress={copyEquation} />
      </View>
      <View style={styles.statistics}>
        {statistics.map(({ name, text }) => (
          <View key={name} accessible>
            <MutedText>{name}</MutedText>
            <Text variant="number" testID={`fit-${name}`}>
              {text}
            </Text>
          </View>
        ))}
      </View>
      {fit.r2 === null && <MutedText>Every y is the same, so R² is undefined.</MutedText>}
      {rSquaredText.startsWith('-') && (
        <MutedText>
          A negative R² means that this curve fits worse than a flat line through the mean.
        </MutedText>
      )}
      {MODELS[fit.model].usesLogY && (
        <MutedText>Fitted to ln y. R² is in the original units.</MutedText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.sm },
  equationRow: { flexDirection: 'row', marginRight: -SPACING.sm },
  statistics: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xl, rowGap: SPACING.sm },
});
