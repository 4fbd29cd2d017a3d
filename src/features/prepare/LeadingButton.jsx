import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { SPACING } from '../../components/theme/tokens';

/** The minor action at the left of a step's footer, its text aligned with the panel's content. */
export function LeadingButton(props) {
  return <Button mode="text" style={styles.button} {...props} />;
}

const styles = StyleSheet.create({ button: { marginRight: 'auto', marginLeft: -SPACING.md } });
