import { StyleSheet } from 'react-native';
import { FormTextField } from '../../src/components/TextField.js';

export function FormTextArea(props) {
  return <FormTextField multiline rows={3} inputStyle={styles.input} {...props} />;
}

const styles = StyleSheet.create({ input: { paddingVertical: 14 } });
