import { ScrollView } from 'react-native';
import { Dialog as PaperDialog, Portal } from 'react-native-paper';
import { Button } from './Button';
import { KeyboardAvoider } from './KeyboardAvoider';
import { MutedText } from './MutedText';
import { createStylesHook } from './theme/createStylesHook';
import { RADIUS, SPACING, TOUCH_TARGET_DP } from './theme/tokens';

const MAX_WIDTH_DP = 440;

/** Shown for as long as it is mounted. Each of `actions` holds the props of a `Button`. */
export function Dialog({ title, message, actions, dismissable, onDismiss, children }) {
  const styles = useStyles();
  return (
    <Portal>
      <KeyboardAvoider>
        <PaperDialog
          visible
          dismissable={dismissable}
          dismissableBackButton
          onDismiss={onDismiss}
          style={styles.dialog}
          testID="dialog"
        >
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            style={styles.scrollView}
            contentContainerStyle={styles.content}
          >
            <PaperDialog.Title style={styles.title}>{title}</PaperDialog.Title>
            {message && <MutedText variant="body">{message}</MutedText>}
            {children}
          </ScrollView>
          <PaperDialog.Actions style={styles.actions}>
            {actions.map(action => (
              <Button key={action.label} mode="text" style={styles.action} {...action} />
            ))}
          </PaperDialog.Actions>
        </PaperDialog>
      </KeyboardAvoider>
    </Portal>
  );
}

const useStyles = createStylesHook(colors => ({
  dialog: {
    alignSelf: 'center',
    width: '90%',
    maxWidth: MAX_WIDTH_DP,
    maxHeight: '94%',
    marginVertical: 0,
    marginHorizontal: 0,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADIUS.card,
  },
  scrollView: { flexGrow: 0, marginTop: 0 },
  content: { gap: SPACING.md, padding: SPACING.xl, paddingBottom: SPACING.sm },
  title: { marginTop: 0, marginBottom: 0, marginHorizontal: 0 },
  actions: {
    flexWrap: 'wrap',
    flexGrow: 0,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  action: { minWidth: TOUCH_TARGET_DP + SPACING.lg },
}));
