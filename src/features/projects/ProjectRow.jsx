import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Card } from '../../components/Card';
import { MutedText } from '../../components/MutedText';
import { Spinner } from '../../components/Spinner';
import { createStylesHook } from '../../components/theme/createStylesHook';
import { PRESSED_STYLE, RADIUS, SPACING, TOUCH_TARGET_DP } from '../../components/theme/tokens';
import { STEP_TITLES } from '../workspace/steps';
import { ProjectMenu } from './ProjectMenu';
import { SwipeActions } from './SwipeActions';
import { Thumbnail } from './Thumbnail';
import { formatChangeDate } from './formatChangeDate';

/** Calls `onAction(type, summary)`, where `type` is 'open' or one of `PROJECT_ACTIONS`. */
export const ProjectRow = memo(function ProjectRow({ summary, isBusy, onAction }) {
  const styles = useStyles();
  const { name, furthestStep, seriesCount } = summary;
  const seriesText = seriesCount === 0 ? 'no series yet' : `${seriesCount} series`;
  const details = `${STEP_TITLES[furthestStep - 1]} · ${seriesText}`;
  const date = formatChangeDate(summary.updatedAt, new Date());
  const handleAction = type => onAction(type, summary);

  // The row is disabled once swiped, so that the release of the swipe does not open it.
  const renderRow = isSwiped => (
    <Card style={styles.card}>
      <Pressable
        role="button"
        disabled={isSwiped}
        aria-label={`${name}, ${details}, ${date}`}
        style={({ pressed }) => [styles.summary, pressed && PRESSED_STYLE]}
        onPress={() => handleAction('open')}
      >
        <Thumbnail imagePath={summary.thumbnailPath} />
        <View style={styles.texts}>
          <Text variant="heading" numberOfLines={2}>
            {name}
          </Text>
          <MutedText>{details}</MutedText>
          <View style={styles.track}>
            <View style={[styles.progress, { flex: furthestStep }]} />
            <View style={{ flex: STEP_TITLES.length - furthestStep }} />
          </View>
          <MutedText>{date}</MutedText>
        </View>
      </Pressable>
      <View style={styles.menu}>
        {isBusy ? (
          <Spinner label="Working" />
        ) : (
          <ProjectMenu projectName={name} onAction={handleAction} />
        )}
      </View>
    </Card>
  );

  return <SwipeActions renderRow={renderRow} onAction={handleAction} />;
});

const useStyles = createStylesHook(colors => ({
  card: { flexDirection: 'row', alignItems: 'center' },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    paddingRight: 0,
  },
  texts: { flex: 1 },
  track: {
    flexDirection: 'row',
    height: SPACING.xs,
    marginVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.divider,
  },
  progress: { borderRadius: RADIUS.pill, backgroundColor: colors.primary },
  menu: { width: TOUCH_TARGET_DP },
}));
