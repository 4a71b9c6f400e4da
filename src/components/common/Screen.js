import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { TitleBar } from './TitleBar';

/** A title bar, and below it `children`, which end above the keyboard. */
export function Screen({ title, subtitle, children }) {
  const styles = useStyles(createStyles);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <TitleBar title={title} subtitle={subtitle} />
      {children}
    </KeyboardAvoidingView>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.screenBackground },
  });
}
