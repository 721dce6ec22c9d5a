import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Switch, Text, TextInput, View } from 'react-native';

// The menu uses none of the app's components, so it still works while the app is broken.

export function MenuSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
      <Text role="heading" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

export function MenuText({ children }: { children: ReactNode }) {
  return (
    <Text selectable style={styles.text}>
      {children}
    </Text>
  );
}

export function MenuButton({ label, onPress }: { label: string; onPress(): void }) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.control, styles.button, pressed && styles.pressed]}
    >
      <Text style={styles.text}>{label}</Text>
    </Pressable>
  );
}

type FieldProps<Value> = { label: string; value: Value; onChange(value: Value): void };

export function MenuSwitch({ label, value, onChange }: FieldProps<boolean>) {
  return (
    <View style={styles.row}>
      <Text style={styles.text}>{label}</Text>
      <Switch aria-label={label} value={value} onValueChange={onChange} />
    </View>
  );
}

export function MenuInput({ label, value, onChange }: FieldProps<string>) {
  return (
    <TextInput
      aria-label={label}
      placeholder={label}
      placeholderTextColor="#A1A1AA"
      autoCapitalize="none"
      value={value}
      onChangeText={onChange}
      style={[styles.control, styles.input, styles.text]}
    />
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  title: { color: '#E9C783', fontSize: 13, fontWeight: '600' },
  text: { color: '#F4F4F5', fontSize: 15 },
  control: { minHeight: 44, paddingHorizontal: 12, borderRadius: 8 },
  button: { justifyContent: 'center', backgroundColor: '#3F3F46' },
  pressed: { opacity: 0.6 },
  input: { borderWidth: 1, borderColor: '#71717A' },
  row: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
