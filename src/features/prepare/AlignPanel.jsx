import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { Spinner } from '../../components/Spinner';
import { SPACING } from '../../components/theme/tokens';
import { useAnnouncement } from '../../components/useAnnouncement';
import { RotationSlider } from './RotationSlider';
import { describeAlignment, formatAngle } from './describeAlignment';

export function AlignPanel({
  geometry,
  shownRotationDeg,
  searchOutcome,
  isLeveling,
  onPreviewRotation,
  onRotate,
  onTurn,
  onToggleLevel,
  onOpenCorners,
}) {
  const status = describeAlignment(geometry, searchOutcome);
  useAnnouncement(status);
  return (
    <>
      <View style={styles.row}>
        {searchOutcome === 'searching' && <Spinner label="Looking for the axes" />}
        <Text variant="label" style={styles.status}>
          {status}
        </Text>
        <Text variant="largeNumber">{formatAngle(shownRotationDeg)}</Text>
      </View>
      <RotationSlider
        rotationDeg={geometry.rotationDeg}
        onPreview={onPreviewRotation}
        onChange={onRotate}
      />
      <View style={styles.tools}>
        <IconButton
          variant="tonal"
          icon="rotate-left"
          label="Turn left 90°"
          onPress={() => onTurn(-1)}
        />
        <IconButton
          variant="tonal"
          icon="rotate-right"
          label="Turn right 90°"
          onPress={() => onTurn(1)}
        />
        <Chip
          label="Level by line"
          isSelected={isLeveling}
          style={styles.chip}
          onPress={onToggleLevel}
        />
        <Chip label="Corners" style={styles.chip} onPress={onOpenCorners} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  status: { flex: 1 },
  tools: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  chip: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
