import { StyleSheet } from 'react-native';
import { FAB, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Spinner } from '../../components/Spinner';
import { SPACING } from '../../components/theme/tokens';
import { SaveFailureBanner } from '../workspace/SaveFailureBanner';
import { startNewProject } from '../workspace/workspaceSlice';
import { EmptyIllustration } from './EmptyIllustration';
import { ProjectList } from './ProjectList';
import { ProjectsHeader } from './ProjectsHeader';
import { useProjectList } from './useProjectList';

export function ProjectsScreen() {
  const dispatch = useDispatch();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const list = useProjectList();
  const newPlotProps = {
    icon: 'plus',
    label: 'New plot',
    onPress: () => dispatch(startNewProject()),
  };

  return (
    <Screen>
      <ProjectsHeader />
      <SaveFailureBanner />
      {!list.summaries && !list.hasLoadFailed && (
        <Spinner label="Loading your plots" style={styles.spinner} />
      )}
      {list.hasLoadFailed && (
        <EmptyState
          icon="alert-circle-outline"
          title="Your plots couldn't be listed"
          message="Nothing has been deleted."
        >
          <Button label="Try again" onPress={list.reloadList} />
        </EmptyState>
      )}
      {list.summaries?.length === 0 && (
        <EmptyState
          illustration={<EmptyIllustration />}
          title="No plots yet"
          message="Turn a photo or screenshot of a chart into numbers you can use."
        >
          <Button {...newPlotProps} />
        </EmptyState>
      )}
      {list.summaries?.length > 0 && (
        <>
          <ProjectList list={list} />
          <FAB
            color={colors.onPrimary}
            style={[
              styles.fab,
              { right: insets.right, bottom: insets.bottom, backgroundColor: colors.primary },
            ]}
            {...newPlotProps}
          />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
  fab: { position: 'absolute', margin: SPACING.lg },
});
