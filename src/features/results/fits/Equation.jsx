import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { typesetEquation } from './typesetEquation';

export function Equation({ text }) {
  return (
    <View
      accessible
      role="img"
      aria-label={text}
      testID="equation"
      style={[styles.line, styles.equation]}
    >
      {typesetEquation(text).map((runs, termIndex) => (
        <View key={termIndex} style={styles.line}>
          {runs.map((run, runIndex) => (
            <Text key={runIndex} variant={run.isRaised ? 'label' : 'equation'}>
              {run.text}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  equation: { flex: 1, alignSelf: 'center' },
  // Aligned at the top, the smaller text of an exponent sits above the baseline.
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', maxWidth: '100%' },
});
