import { StyleSheet } from 'react-native';
import { FormScrollView } from './FormScrollView';
import { CONTENT_COLUMN_STYLE, SPACING } from './theme/tokens';

/** A scrolling column of cards, centered on a wide screen. */
export function ContentScrollView({ children }) {
  return (
    <FormScrollView
      tabIndex={0}

      contentContainerStyle={styles.content}
    >
      {children}
    </FormScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN_STYLE, flexGrow: 1, gap: SPACING.md, paddingVertical: SPACING.md },
});
