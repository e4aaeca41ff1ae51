import { StyleSheet, View } from 'react-native';
import { IconButton } from './Button.js';
import { Icon } from './Icon.js';
import { TextField } from './TextField.js';

export function SearchField({ label, value, onChangeText, ...props }) {
  return (
    <TextField
      label={label}
      isLabelHidden
      compact
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      enterKeyHint="search"
      maxLength={100}
      inputStyle={styles.input}
      leading={
        <View style={styles.icon}>
          <Icon name="magnify" color="secondary" />
        </View>
      }
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            size={18}
            color="secondary"
            onPress={() => onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({ icon: { paddingLeft: 12 }, input: { paddingHorizontal: 10 } });
