import { useState } from 'react';
import { Pressable, View, useWindowDimensions } from 'react-native';
import { Text } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';
import { MutedText } from '../../components/MutedText';
import { formatCount } from '../../components/formatCount';
import { createStylesHook } from '../../components/theme/createStylesHook';
import { FONTS, PRESSED_STYLE, SPACING, TOUCH_TARGET_DP } from '../../components/theme/tokens';
import { countPoints } from '../workspace/project';
import { selectDecimalMark, selectProject } from '../workspace/selectors';
import { updateSettings } from '../workspace/settingsSlice';
import { DecimalsStepper } from './DecimalsStepper';
import { FormatDialog } from './FormatDialog';
import { createFileName } from './createFileName';

const MIN_FILE_WIDTH_DP = 120;

/** The upper row of the export panel: the file, its format and its decimals. */
export function ExportSummary() {
  const styles = useStyles();
  const dispatch = useDispatch();
  const { fontScale } = useWindowDimensions();
  const project = useSelector(selectProject);
  const decimalMark = useSelector(selectDecimalMark);
  const [isFormatOpen, setIsFormatOpen] = useState(false);
  const closeFormat = () => setIsFormatOpen(false);
  const fileName = createFileName(project.name);
  const rowCountText = formatCount(countPoints(project.series), 'row');

  return (
    <View style={styles.row}>
      <Pressable
        role="button"
        aria-label="Format"
        accessibilityHint={`${fileName}, ${rowCountText}`}
        style={({ pressed }) => [
          styles.file,
          { flexBasis: MIN_FILE_WIDTH_DP * fontScale },
          pressed && PRESSED_STYLE,
        ]}
        onPress={() => setIsFormatOpen(true)}
      >
        <Text variant="button" numberOfLines={1} ellipsizeMode="middle">
          {fileName}
        </Text>
        <MutedText>
          {rowCountText} · <Text style={styles.link}>Format</Text>
        </MutedText>
      </Pressable>
      <DecimalsStepper />
      {isFormatOpen && (
        <FormatDialog
          title="File format"
          message="Choose the form that your spreadsheet reads. The file starts like this:"
          project={project}
          decimalMark={decimalMark}
          onChangeMark={mark => dispatch(updateSettings({ decimalMark: mark }))}
          onDismiss={closeFormat}
          actions={[{ label: 'Done', onPress: closeFormat }]}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  file: { flexGrow: 1, flexShrink: 1, justifyContent: 'center', minHeight: TOUCH_TARGET_DP },
  link: { color: colors.primary, fontFamily: FONTS.semiBold },
}));
