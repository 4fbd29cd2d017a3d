import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';
import { IconButton } from '../../components/IconButton';
import { MutedText } from '../../components/MutedText';
import { SPACING } from '../../components/theme/tokens';
import { MAX_CHOSEN_DECIMALS } from '../measure/numberFormat';
import { selectColumnFormats } from '../workspace/selectors';
import { updateSettings } from '../workspace/settingsSlice';
import { setChosenDecimals } from '../workspace/workspaceSlice';

export function DecimalsStepper() {
  const dispatch = useDispatch();
  const decimals = useSelector(state => selectColumnFormats(state).x.decimals);

  function chooseDecimals(count) {
    const chosenCount = Math.min(count, MAX_CHOSEN_DECIMALS);
    dispatch(setChosenDecimals(chosenCount));
    dispatch(updateSettings({ lastDecimals: chosenCount }));
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        variant="tonal"
        icon="minus"
        label="Fewer decimals"
        disabled={decimals === 0}
        onPress={() => chooseDecimals(decimals - 1)}
      />
      <View accessible aria-live="polite" style={styles.count}>
        <Text variant="number">{decimals}</Text>
        <MutedText>decimals</MutedText>
      </View>
      <IconButton
        variant="tonal"
        icon="plus"
        label="More decimals"
        disabled={decimals >= MAX_CHOSEN_DECIMALS}
        onPress={() => chooseDecimals(decimals + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  count: { alignItems: 'center' },
});
