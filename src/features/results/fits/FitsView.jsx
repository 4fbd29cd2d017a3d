import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { SPACING } from '../../../components/theme/tokens';
import { ChartPage } from '../plot/ChartPage';
import { FitCard } from './FitCard';
import { MODELS } from './models';

/** `selection` is the result of `useFitSelection`. */
export function FitsView({ axes, seriesList, selection }) {
  const { series, modelName, fit, refusal, setSeriesId, setModelName } = selection;
  const chartSeries = useMemo(() => [series], [series]);
  const seriesChips = seriesList.map(({ id, label, color }) => ({ id, label, dotColor: color }));

  return (
    <ChartPage
      heightFraction={0.38}
      header={<ChipRow chips={seriesChips} selectedId={series.id} onSelect={setSeriesId} />}
      chartProps={{ axes, seriesList: chartSeries, fit }}
    >
      <View style={styles.models}>
        {Object.entries(MODELS).map(([name, { label }]) => (
          <Chip
            key={name}
            label={label}
            isSelected={name === modelName}
            style={styles.model}
            onPress={() => setModelName(name)}
          />
        ))}
      </View>
      {fit ? (
        <FitCard fit={fit} />
      ) : (
        <Banner title={refusal} message="Choose another model, or change the points." />
      )}
    </ChartPage>
  );
}

const styles = StyleSheet.create({
  models: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  model: { flexGrow: 1, minWidth: '30%', maxWidth: '100%', paddingHorizontal: SPACING.xs },
});
