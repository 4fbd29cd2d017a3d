import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { useServices } from '../device/ServicesContext';
import { countPoints } from '../workspace/project';
import { selectProject } from '../workspace/selectors';
import { selectSettings, updateSettings } from '../workspace/settingsSlice';
import { FormatDialog } from './FormatDialog';
import { useExportActions } from './useExportActions';

/** Copy and Share. Where the locale writes 1,5, the first use of either asks for the decimal mark. */
export function ExportButtons() {
  const dispatch = useDispatch();
  const { system } = useServices();
  const project = useSelector(selectProject);
  const { decimalMark } = useSelector(selectSettings);
  const { shareTable, copyTable, isSharing, isCopying } = useExportActions();
  // { runExport, chosenMark } while the question is open.
  const [question, setQuestion] = useState(null);
  const isEmpty = countPoints(project.series) === 0;

  function requestExport(runExport) {
    if (decimalMark === null && system.usesDecimalComma()) {
      setQuestion({ runExport, chosenMark: null });
    } else {
      runExport();
    }
  }

  function confirmMark() {
    dispatch(updateSettings({ decimalMark: question.chosenMark }));
    setQuestion(null);
    question.runExport();
  }

  return (
    <>
      <Button
        label="Copy"
        icon="content-copy"
        mode="outlined"
        disabled={isEmpty}
        isBusy={isCopying}
        style={styles.button}
        onPress={() => requestExport(copyTable)}
      />
      <Button
        label="Share"
        icon="share-variant"
        disabled={isEmpty}
        isBusy={isSharing}
        style={styles.button}
        onPress={() => requestExport(shareTable)}
      />
      {question && (
        <FormatDialog
          title="1.5 or 1,5?"
          message="Choose the form that your spreadsheet reads: the other can turn 1.234 into 1234. You can change it later under Format."
          project={project}
          decimalMark={question.chosenMark}
          onChangeMark={chosenMark => setQuestion({ ...question, chosenMark })}
          onDismiss={() => setQuestion(null)}
          actions={[
            { label: 'Cancel', onPress: () => setQuestion(null) },
            { label: 'Continue', disabled: !question.chosenMark, onPress: confirmMark },
          ]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
