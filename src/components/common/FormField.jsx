import { memo, useContext, useRef } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { TextInput, useTheme } from 'react-native-paper';
import { FieldFocusContext } from '../layout/FormScrollView';
import { Caption } from './Caption';
import { ThemedIcon } from './ThemedIcon';

function getHelperLine({ error, warning, hint }) {
  if (error) {
    return { text: error, color: 'error', icon: 'alert-circle' };
  }
  if (warning) {
    return { text: warning, color: 'warning', icon: 'alert' };
  }
  return { text: hint, color: 'secondaryText' };
}

/** A text input of a react-hook-form, with its error, warning or hint below. */
export const FormField = memo(function FormFieldView({
  control,
  name,
  label,
  accessibilityLabel = label,
  unit,
  error,
  warning,
  hint,
  surfaceColor = 'background',
  ...inputProps
}) {
  const { colors } = useTheme();
  const { field } = useController({ control, name });
  const setFocusedField = useContext(FieldFocusContext);
  const containerRef = useRef(null);
  const helperLine = getHelperLine({ error, warning, hint });

  return (
    <View ref={containerRef} collapsable={false}>
      <TextInput
        ref={field.ref}
        mode="outlined"
        label={label}
        accessibilityLabel={accessibilityLabel}
        accessibilityHint={helperLine.text}
        value={field.value}
        error={Boolean(error)}
        onChangeText={field.onChange}
        onFocus={() => setFocusedField?.(containerRef.current)}
        onBlur={field.onBlur}
        right={unit && <TextInput.Affix text={unit} />}
        outlineStyle={styles.outline}
        style={{ backgroundColor: colors[surfaceColor] }}
        contentStyle={inputProps.multiline && styles.multiline}
        {...inputProps}
      />
      {helperLine.text ? (
        <View aria-live="polite" style={styles.helperLine}>
          {helperLine.icon && (
            <ThemedIcon
              icon={helperLine.icon}
              color={helperLine.color}
              size={16}
            />
          )}
          <Caption color={helperLine.color}>{helperLine.text}</Caption>
        </View>
      ) : null}
      {error && hint && field.value === '' ? (
        <Caption style={styles.helperLine}>{hint}</Caption>
      ) : null}
    </View>
  );
});

const styles = StyleSheet.create({
  outline: { borderRadius: 10 },
  multiline: { minHeight: 96 },
  helperLine: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 16,
    paddingTop: 4,
  },
});
