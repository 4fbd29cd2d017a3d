import { StyleSheet } from 'react-native';
import { Dialog as PaperDialog } from 'react-native-paper';
import { Button } from './Button';
import { FormScrollView } from './FormScrollView';
import { ModalHost } from './ModalHost';
import { MutedText } from './MutedText';
import { SPACING, TOUCH_TARGET_DP } from './theme/tokens';

/** Shown for as long as it is mounted. Each of `actions` holds the props of a `Button`. */
export function Dialog({ title, message, actions, dismissable, onDismiss, children }) {
  const renderDialog = surfaceStyle => (
    <PaperDialog
      visible
      dismissable={dismissable}
      dismissableBackButton
      onDismiss={onDismiss}
      style={surfaceStyle}
      testID="dialog"
    >
      <FormScrollView
        tabIndex={0}

        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        <PaperDialog.Title style={styles.title}>{title}</PaperDialog.Title>
        {message && <MutedText variant="body">{message}</MutedText>}
        {children}
      </FormScrollView>
      <PaperDialog.Actions style={styles.actions}>
        {actions.map(action => (
          <Button key={action.label} mode="text" style={styles.action} {...action} />
        ))}
      </PaperDialog.Actions>
    </PaperDialog>
  );
  return <ModalHost renderModal={renderDialog} />;
}

const styles = StyleSheet.create({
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
});
