import { useState } from 'react';
import { Pressable, View, useWindowDimensions } from 'react-native';
import { Text } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';
import { MutedText } from '../../components/MutedText';
import { formatCount } from '../../components/formatCount';
import { createStylesHook } from '../../components/theme/createStylesHook';
import {
  FONTS,
  PRESSED_STYLE,
  SPACING,
  TEXT_STYLES,
  TOUCH_TARGET_DP,
} from '../../components/theme/tokens';
import { countPoints } from '../workspace/project';
import { selectDecimalMark, selectProject } from '../workspace/selectors';
import { updateSettings } from '../workspace/settingsSlice';
import { DecimalsStepper } from './DecimalsStepper';
import { FormatDialog } from './FormatDialog';
import { createFileName } from './createFileName';

const MIN_FILE_WIDTH_DP = 128;

// How far the touch target of "Format" extends above and below its line of text.
const LINK_OVERFLOW_DP = (TOUCH_TARGET_DP - TEXT_STYLES.caption.lineHeight) / 2;

/** The upper row of the export panel: the file, its format and its decimals. */
export function ExportSummary() {
  const styles = useStyles();
  const dispatch = useDispatch();
  const { fontScale } = useWindowDimensions();
  const project = useSelector(selectProject);
  const decimalMark = useSelector(selectDecimalMark);
  const [isFormatOpen, setIsFormatOpen] = useState(false);
  const closeFormat = () => setIsFormatOpen(false);

  return (
    <View style={styles.row}>
      <View style={[styles.file, { flexBasis: MIN_FILE_WIDTH_DP * fontScale }]}>
        <Text variant="button" numberOfLines={2}>
          {createFileName(project.name)}
        </Text>
        <View style={styles.details}>
          <MutedText>{formatCount(countPoints(project.series), 'row')} ·</MutedText>
          <Pressable
            role="button"
            aria-label="Format"
            style={({ pressed }) => [styles.link, pressed && PRESSED_STYLE]}
            onPress={() => setIsFormatOpen(true)}
          >
            <Text variant="caption" style={styles.linkText}>
              Format
            </Text>
          </Pressable>
        </View>
      </View>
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
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', columnGap: SPACING.sm },
  file: { flexGrow: 1, flexShrink: 1, paddingBottom: LINK_OVERFLOW_DP },
  details: { flexDirection: 'row', alignItems: 'center' },
  link: {
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_DP,
    marginVertical: -LINK_OVERFLOW_DP,
    paddingHorizontal: SPACING.xs,
  },
  linkText: { color: colors.primary, fontFamily: FONTS.semiBold },
}));
