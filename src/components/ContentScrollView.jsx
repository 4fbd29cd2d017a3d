import { ScrollView, StyleSheet } from 'react-native';
import { CONTENT_COLUMN_STYLE, SPACING } from './theme/tokens';

/** A scrolling column of cards, centered on a wide screen. */
export function ContentScrollView({ children }) {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN_STYLE, flexGrow: 1, gap: SPACING.md, paddingVertical: SPACING.md },
});
