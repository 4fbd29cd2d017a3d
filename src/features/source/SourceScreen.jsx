import { useState } from 'react';
import { Text } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ContentScrollView } from '../../components/ContentScrollView';
import { EmptyState } from '../../components/EmptyState';
import { Spinner } from '../../components/Spinner';
import { useServices } from '../device/ServicesContext';
import { hasMarks } from '../workspace/project';
import { selectProject } from '../workspace/selectors';
import { ClearMarksDialog } from '../workspace/step/ClearMarksDialog';
import { WorkspaceStep } from '../workspace/step/WorkspaceStep';
import { visitStep } from '../workspace/workspaceSlice';
import { PhotoTips } from './PhotoTips';
import { SourceOption } from './SourceOption';
import { REFUSAL_MESSAGES } from './refusalMessages';
import { useImageSource } from './useImageSource';

const OPTIONS = [
  {
    source: 'library',
    denial: 'libraryDenied',
    icon: 'image-outline',
    label: 'Choose picture',
    description: 'A screenshot, scan or photo from your library',
  },
  {
    source: 'camera',
    denial: 'cameraDenied',
    icon: 'camera-outline',
    label: 'Take photo',
    description: 'A plot in a book, on a poster or on a screen',
  },
];

export function SourceScreen({ step }) {
  const dispatch = useDispatch();
  const { system } = useServices();
  const project = useSelector(selectProject);
  const { denials, failure, isImporting, chooseSource } = useImageSource();
  const [sourceToConfirm, setSourceToConfirm] = useState(null);
  const requestSource = project && hasMarks(project) ? setSourceToConfirm : chooseSource;

  function renderOption({ source, denial, ...optionProps }) {
    return denials.includes(denial) ? (
      <Banner
        key={source}
        action={{ label: 'Open Settings', onPress: system.openSettings }}
        {...REFUSAL_MESSAGES[denial]}
      />
    ) : (
      <SourceOption key={source} onPress={() => requestSource(source)} {...optionProps} />
    );
  }

  if (isImporting) {
    return (
      <WorkspaceStep step={step} isValid={false}>
        <EmptyState
          icon="image-outline"
          title="Importing the picture…"
          message="A large one takes a few seconds."
        >
          <Spinner label="Importing the picture" size="large" />
        </EmptyState>
      </WorkspaceStep>
    );
  }

  return (
    <WorkspaceStep
      step={step}
      footer={project && <Button label="Next" onPress={() => dispatch(visitStep(step + 1))} />}
    >
      <ContentScrollView>
        <Text variant="heading" role="heading">
          {project ? 'Replace the picture, or keep it with Next' : 'Start with a picture of a plot'}
        </Text>
        {failure && <Banner tone="error" {...REFUSAL_MESSAGES[failure]} />}
        {OPTIONS.map(renderOption)}
        <PhotoTips />
      </ContentScrollView>
      {sourceToConfirm && (
        <ClearMarksDialog
          title="Replace the picture?"
          onCancel={() => setSourceToConfirm(null)}
          onClear={() => {
            setSourceToConfirm(null);
            chooseSource(sourceToConfirm);
          }}
        />
      )}
    </WorkspaceStep>
  );
}
