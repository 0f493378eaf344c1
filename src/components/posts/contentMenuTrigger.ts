import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/scales';

const styles = StyleSheet.create({
  // Keeps the full touch target without making the author's line taller.
  trigger: { marginVertical: -spacing.md, marginRight: -spacing.md },
});

/** The props of the overflow button of a post or a comment. */
export const CONTENT_MENU_TRIGGER = {
  icon: 'dots-horizontal',
  iconSize: 20,
  tone: 'muted',
  style: styles.trigger,
} as const;
